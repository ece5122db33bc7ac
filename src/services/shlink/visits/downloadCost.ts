import { VISIT_PAGE_SIZE, VISIT_REQUEST_CONCURRENCY } from '../../../constants/statistics';
import type { VisitSample } from '../../../types/statistics';
import { countVisits, type VisitSource } from './countVisits';

/** Downloading this many visits takes as long as counting one day, at 80 ms and 20 Mbit/s uncompressed. */
const BREAK_EVEN_VISITS_PER_DAY = 180;

/** About 7 MB uncompressed. It bounds the memory and the mobile data that one chart can take. */
const MAX_DOWNLOADED_VISIT_COUNT = 15 * VISIT_PAGE_SIZE;

const REQUESTS_PER_COUNTED_DAY = 2;

export interface RemainingWork {
  /** The pages that downloading would request. */
  pageCount: number;
  /** The days that counting would request. */
  dayCount: number;
}

export interface RequestDurations {
  pageMs: number;
  countMs: number;
}

/** Concurrent requests overlap their latency but share the bandwidth, so transfer times add up. */
export function isDownloadFaster(work: RemainingWork, { pageMs, countMs }: RequestDurations): boolean {
  const getLatencyMs = (requestCount: number): number =>
    Math.ceil(requestCount / VISIT_REQUEST_CONCURRENCY) * countMs;
  const transferMs = work.pageCount * Math.max(pageMs - countMs, 0);
  return getLatencyMs(work.pageCount) + transferMs < getLatencyMs(work.dayCount * REQUESTS_PER_COUNTED_DAY);
}

/**
 * Decides between downloading the rest of `firstPage` and counting `dayCount` days. Compression, latency
 * and database time move the break-even point, so above the usual one it times a count and compares.
 */
export async function shouldDownloadRest(
  source: VisitSource,
  firstPage: VisitSample,
  { dayCount, pageMs }: { dayCount: number; pageMs: number },
): Promise<boolean> {
  const remainingCount = firstPage.totalCount - firstPage.visits.length;
  if (remainingCount <= 0 || firstPage.totalCount > MAX_DOWNLOADED_VISIT_COUNT) {
    return false;
  }
  // The additional page stands for the round trips that counting takes however few days it has.
  if (remainingCount <= dayCount * BREAK_EVEN_VISITS_PER_DAY + VISIT_PAGE_SIZE) {
    return true;
  }
  const countStartMs = Date.now();
  await countVisits(source, firstPage.range);
  const pageCount = Math.ceil(remainingCount / VISIT_PAGE_SIZE);
  return isDownloadFaster({ pageCount, dayCount }, { pageMs, countMs: Date.now() - countStartMs });
}
