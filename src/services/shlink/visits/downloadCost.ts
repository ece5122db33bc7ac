import { VISIT_PAGE_SIZE, VISIT_REQUEST_CONCURRENCY } from '../../../constants/statistics';
import { REQUEST_TIMEOUT_MS } from '../../../constants/timeouts';
import { getLocalDayRange } from '../../../utils/visits/localDays';
import { countVisits, type VisitSource } from './countVisits';

/** Downloading this many visits takes as long as counting one day, at 80 ms and 20 Mbit/s uncompressed. */
const BREAK_EVEN_VISITS_PER_DAY = 180;

const REQUESTS_PER_COUNTED_DAY = 2;

/** A download uses far more data than counting, so it must save a noticeable time. */
const MIN_SAVED_MS = 250;

/** About 20 MB without compression. A fast connection can still be a metered one. */
const MAX_DOWNLOAD_PAGE_COUNT = 40;

/** Leaves a margin for a connection that slows down. */
const MAX_CONCURRENT_PAGES_MS = (REQUEST_TIMEOUT_MS * 2) / 3;

interface RemainingWork {
  /** The pages that downloading would request. */
  pageCount: number;
  /** The days that counting would request. */
  dayCount: number;
}

interface RequestDurations {
  pageMs: number;
  countMs: number;
}

interface LoadPlan {
  shouldDownload: boolean;
  /** The day totals that were requested for the decision. Counting does not request them again. */
  totalsByDay: ReadonlyMap<string, number>;
}

/** Concurrent requests overlap their latency but share the bandwidth, so transfer times add up. */
function estimateDurationMs(requestCount: number, latencyMs: number, transferMs: number): number {
  return Math.ceil(requestCount / VISIT_REQUEST_CONCURRENCY) * latencyMs + requestCount * transferMs;
}

function arePagesWithinTimeout(pageCount: number, latencyMs: number, transferMs: number): boolean {
  const concurrentCount = Math.min(pageCount, VISIT_REQUEST_CONCURRENCY);
  return estimateDurationMs(concurrentCount, latencyMs, transferMs) <= MAX_CONCURRENT_PAGES_MS;
}

export function isDownloadPreferable(work: RemainingWork, { pageMs, countMs }: RequestDurations): boolean {
  const transferMs = Math.max(pageMs - countMs, 0);
  const downloadingMs = estimateDurationMs(work.pageCount, countMs, transferMs);
  const countingMs = estimateDurationMs(work.dayCount * REQUESTS_PER_COUNTED_DAY, countMs, 0);
  return (
    work.pageCount <= MAX_DOWNLOAD_PAGE_COUNT &&
    countingMs - downloadingMs >= MIN_SAVED_MS &&
    arePagesWithinTimeout(work.pageCount, countMs, transferMs)
  );
}

/**
 * Decides between downloading `remainingCount` visits and counting `days`. Compression, latency and
 * database time move the break-even point, so above the usual one it times the first counts and compares.
 */
export async function planRemainingLoad(
  source: VisitSource,
  { remainingCount, days, pageMs }: { remainingCount: number; days: string[]; pageMs: number },
): Promise<LoadPlan> {
  const pageCount = Math.ceil(remainingCount / VISIT_PAGE_SIZE);
  // The additional page stands for the round trips that counting takes however few days it has.
  const breakEvenCount = days.length * BREAK_EVEN_VISITS_PER_DAY + VISIT_PAGE_SIZE;
  if (remainingCount <= breakEvenCount && arePagesWithinTimeout(pageCount, 0, pageMs)) {
    return { shouldDownload: true, totalsByDay: new Map() };
  }

  const startMs = Date.now();
  const counts = await Promise.all(
    days.slice(0, VISIT_REQUEST_CONCURRENCY).map(async day => {
      const total = await countVisits(source, getLocalDayRange(day));
      return { day, total, durationMs: Date.now() - startMs };
    }),
  );
  // The others may include opening a connection, which would overstate the cost of counting.
  const countMs = Math.min(pageMs, ...counts.map(({ durationMs }) => durationMs));
  return {
    shouldDownload: isDownloadPreferable({ pageCount, dayCount: days.length }, { pageMs, countMs }),
    totalsByDay: new Map(counts.map(({ day, total }) => [day, total])),
  };
}
