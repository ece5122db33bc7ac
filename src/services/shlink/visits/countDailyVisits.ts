import pMap from 'p-map';

import { VISIT_REQUEST_CONCURRENCY } from '../../../constants/statistics';
import type { DailyVisits } from '../../../types/statistics';
import { sortByDay, sumDailyVisits } from '../../../utils/dailyVisits';
import { getLocalDay } from '../../../utils/localDays';
import { countFinishedDay, countToday, type VisitSource } from './countVisits';

export interface CountRequest {
  now: Date;
  /** The days to count, in request order, each with the visits that are already known to be on it. */
  lowerBounds: DailyVisits[];
  /**
   * Resolves to the number of visits on the finished days that `lowerBounds` does not include. Once that
   * many are found, the remaining days equal their lower bounds and need no request.
   */
  countUnseenVisits?: () => Promise<number>;
  onProgress: (fraction: number) => void;
}

/** Returns the exact counts of the days in `lowerBounds`, oldest first. */
export async function countDailyVisits(source: VisitSource, request: CountRequest): Promise<DailyVisits[]> {
  const { now, lowerBounds, countUnseenVisits, onProgress } = request;
  const today = getLocalDay(now);
  const entries: DailyVisits[] = [];
  let unseenCount: number | undefined;
  let foundCount = 0;

  async function countDay(lowerBound: DailyVisits): Promise<DailyVisits> {
    if (lowerBound.day === today) {
      return countToday(source, now);
    }
    if (foundCount === unseenCount) {
      return lowerBound;
    }
    const entry = await countFinishedDay(source, lowerBound.day);
    foundCount += sumDailyVisits([entry]) - sumDailyVisits([lowerBound]);
    return entry;
  }

  const tasks = [
    async (): Promise<void> => {
      unseenCount = await countUnseenVisits?.();
    },
    ...lowerBounds.map(lowerBound => async (): Promise<void> => {
      entries.push(await countDay(lowerBound));
      onProgress(entries.length / lowerBounds.length);
    }),
  ];
  await pMap(tasks, runTask => runTask(), { concurrency: VISIT_REQUEST_CONCURRENCY });
  return sortByDay(entries);
}
