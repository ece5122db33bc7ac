import pMap from 'p-map';

import { VISIT_REQUEST_CONCURRENCY } from '../../../constants/statistics';
import type { DailyVisits } from '../../../types/statistics';
import { sortByDay, sumDailyVisits } from '../../../utils/dailyVisits';
import { getLocalDay, getRecentRange } from '../../../utils/localDays';
import {
  countFinishedDay,
  countToday,
  countTodayUnchecked,
  countVisits,
  type VisitSource,
} from './countVisits';

export interface CompletionRequest {
  now: Date;
  /** The days whose counts are exact already. */
  exactDays: DailyVisits[];
  /** The range's other days, today included, in request order and with the visits seen on them so far. */
  lowerBounds: DailyVisits[];
  /** The visits in the whole range when the load started. */
  totalCount: number;
  onProgress: (fraction: number) => void;
}

/** Counts `days` with no prior knowledge of them. */
export function countDailyVisits(source: VisitSource, days: string[], now: Date): Promise<DailyVisits[]> {
  return pMap(
    days,
    day => (day === getLocalDay(now) ? countToday(source, now) : countFinishedDay(source, day)),
    {
      concurrency: VISIT_REQUEST_CONCURRENCY,
    },
  );
}

/** Returns the exact counts of the whole range, oldest first. It stops counting once no visit is missing. */
export async function completeDailyVisits(
  source: VisitSource,
  { now, exactDays, lowerBounds, totalCount, onProgress }: CompletionRequest,
): Promise<DailyVisits[]> {
  const today = getLocalDay(now);
  const finishedRange = getRecentRange(now, exactDays.length + lowerBounds.length - 1, 1);
  let finishedRangeCount: Promise<number> | undefined;
  let seenCount = sumDailyVisits([...exactDays, ...lowerBounds].filter(({ day }) => day !== today));

  async function countDay(lowerBound: DailyVisits): Promise<DailyVisits> {
    if (lowerBound.day === today) {
      return countTodayUnchecked(source, now);
    }
    if ((await finishedRangeCount) === seenCount) {
      return lowerBound;
    }
    const entry = await countFinishedDay(source, lowerBound.day);
    const foundCount = sumDailyVisits([entry]) - sumDailyVisits([lowerBound]);
    seenCount += foundCount;
    if (foundCount === 0) {
      // The remaining days may add nothing either, which one count of all finished days can prove.
      finishedRangeCount ??= countVisits(source, finishedRange);
      await finishedRangeCount;
    }
    return entry;
  }

  const countedDays: DailyVisits[] = [];
  await pMap(
    lowerBounds,
    async lowerBound => {
      countedDays.push(await countDay(lowerBound));
      onProgress(countedDays.length / lowerBounds.length);
    },
    { concurrency: VISIT_REQUEST_CONCURRENCY },
  );

  const days = sortByDay([...exactDays, ...countedDays]);
  const hasNewVisits = sumDailyVisits(days) !== totalCount;
  return hasNewVisits ? [...days.slice(0, -1), await countToday(source, now)] : days;
}
