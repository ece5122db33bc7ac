import type { ShortLink } from './links';
import type { DateRange, Visit, VisitScope } from './visits';

export type ChartDayCount = 7 | 30 | 90;

export type TopLink = Pick<
  ShortLink,
  'domain' | 'shortCode' | 'shortUrl' | 'longUrl' | 'title' | 'totalVisits'
>;

export interface DailyVisits {
  /** A local calendar day as `yyyy-MM-dd`. */
  day: string;
  human: number;
  bot: number;
}

/** One chart as the server reported it at `fetchedAt`. Its last day was still in progress then. */
export interface VisitSeries {
  scope: VisitScope;
  timeZone: string;
  days: DailyVisits[];
  /** The visits in the equally long period before `days`, or `null` if they are not known. */
  previousTotal: number | null;
  fetchedAt: string;
}

/** The most recently recorded `visits` of the `totalCount` in `range`. */
export interface VisitSample {
  range: DateRange;
  visits: Visit[];
  totalCount: number;
}

export type BreakdownDimension = 'referrer' | 'country' | 'device' | 'browser';

export type DeviceType = 'mobile' | 'tablet' | 'desktop' | 'tv' | 'bot';

/** Visit counts by value. The key `null` counts the visits that have no value. */
export type VisitCounts = ReadonlyMap<string | null, number>;

/** Aggregates the latest `sampledCount` of the `totalCount` visits in `range`. */
export interface VisitBreakdown {
  range: DateRange;
  counts: Record<BreakdownDimension, VisitCounts>;
  sampledCount: number;
  totalCount: number;
  fetchedAt: string;
}
