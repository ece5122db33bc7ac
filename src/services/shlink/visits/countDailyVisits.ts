import pMap from 'p-map';

import { VISIT_REQUEST_CONCURRENCY } from '../../../constants/statistics';
import type { DailyVisits } from '../../../types/statistics';
import { sortByDay, sumDailyVisits } from '../../../utils/dailyVisits';
import { getLocalDay, getLocalDayRange, getRecentRange } from '../../../utils/localDays';
import {
  countFinishedDay,
  countToday,
  countTodayUnchecked,
  countVisits,
  splitVisitTotal,
  type VisitSource,
} from './countVisits';

interface CompletionRequest {
  now: Date;
  /** The days whose counts are exact already. */
  exactDays: DailyVisits[];
  /** The range's other days, today included, in request order and with the visits seen on them so far. */
  lowerBounds: DailyVisits[];
  /** The totals of those `lowerBounds` that have been counted already. */
  totalsByDay: ReadonlyMap<string, number>;
  /** The visits in the whole range when the load started. */
  totalCount: number;
  onProgress: (fraction: number) => void;
}

/** Counts `days` with no prior knowledge of them. */
export function countDailyVisits(source: VisitSource, days: string[], now: Date): Promise<DailyVisits[]> {
  return pMap(
    days,
    day => (day === getLocalDay(now) ? countToday(source, now) : countFinishedDay(source, day)),
    { concurrency: VISIT_REQUEST_CONCURRENCY },
  );
}

/** Returns the exact counts of the whole range, oldest first. It stops counting once no visit is missing. */
export async function completeDailyVisits(
  source: VisitSource,
  { now, exactDays, lowerBounds, totalsByDay, totalCount, onProgress }: CompletionRequest,
): Promise<DailyVisits[]> {
  const today = getLocalDay(now);
  const finishedRange = getRecentRange(now, exactDays.length + lowerBounds.length - 1, 1);
  let finishedRangeRequest: Promise<number> | undefined;
  let seenCount = [...exactDays, ...lowerBounds]
    .filter(({ day }) => day !== today)
    .reduce((sum, entry) => sum + (totalsByDay.get(entry.day) ?? sumDailyVisits([entry])), 0);

  async function countDayTotal(day: string, minTotal: number): Promise<number> {
    if ((await finishedRangeRequest) === seenCount) {
      return minTotal;
    }
    const total = await countVisits(source, getLocalDayRange(day));
    seenCount += total - minTotal;
    if (total === minTotal) {
      // The remaining days may add nothing either, which one count of all finished days can prove.
      finishedRangeRequest ??= countVisits(source, finishedRange);
      await finishedRangeRequest;
    }
    return total;
  }

  async function countDay(lowerBound: DailyVisits): Promise<DailyVisits> {
    const { day } = lowerBound;
    if (day === today) {
      return countTodayUnchecked(source, now);
    }
    const minTotal = sumDailyVisits([lowerBound]);
    const total = totalsByDay.get(day) ?? (await countDayTotal(day, minTotal));
    return total === minTotal ? lowerBound : splitVisitTotal(source, day, total);
  }

  // Days that need only one more request come last, where they fill the slots of the final round trip.
  const hasTotal = ({ day }: DailyVisits): boolean => totalsByDay.has(day);
  const queue = [...lowerBounds.filter(entry => !hasTotal(entry)), ...lowerBounds.filter(hasTotal)];
  const countedDays: DailyVisits[] = [];
  await pMap(
    queue,
    async lowerBound => {
      countedDays.push(await countDay(lowerBound));
      onProgress(countedDays.length / lowerBounds.length);
    },
    { concurrency: VISIT_REQUEST_CONCURRENCY },
  );

  const days = sortByDay([...exactDays, ...countedDays]);
  const addedCount = sumDailyVisits(days) - totalCount;
  if (addedCount < 0) {
    // Visits were deleted during the load, so any earlier count may be outdated.
    return countDailyVisits(
      source,
      days.map(({ day }) => day),
      now,
    );
  }
  return addedCount > 0 ? [...days.slice(0, -1), await countToday(source, now)] : days;
}
