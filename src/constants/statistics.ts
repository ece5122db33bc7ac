import type { ChartDayCount, DeviceType } from '../types/statistics';

export const CHART_DAY_COUNTS: ChartDayCount[] = [7, 30, 90];
export const DEFAULT_CHART_DAY_COUNT: ChartDayCount = 30;

export const VISIT_PAGE_SIZE = 1_000;

/** Android's HTTP client queues further requests to one host. */
export const VISIT_REQUEST_CONCURRENCY = 5;

export const DEVICE_TYPES: DeviceType[] = ['mobile', 'tablet', 'desktop', 'tv', 'bot'];

export const MISSING_LINK_DAY_COUNT = 30;

export const TOP_LINK_COUNT = 10;
export const DISTRIBUTION_LINK_COUNT = 5;

/** A 90-day series takes about 5 kB, so the cache stays near a quarter of MAX_STORED_VALUE_BYTES. */
export const MAX_CACHED_SERIES_COUNT = 50;
