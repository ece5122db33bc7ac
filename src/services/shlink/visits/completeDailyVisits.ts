import pMap from 'p-map';

import { VISIT_REQUEST_CONCURRENCY } from '../../../constants/statistics';
import type { DailyVisits } from '../../../types/statistics';
import { sortByDay, sumDailyVisits } from '../../../utils/visits/dailyVisits';
import { getLocalDay, getRecentRange } from '../../../utils/visits/localDays';
import { countDailyVisits } from './countDailyVisits';
import { countToday, countTodayUnchecked, splitVisitTotal, type VisitSource } from './countVisits';
import { createDayTotalCounter } from './createDayTotalCounter';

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

/** Returns the exact counts of the whole range, oldest first. */
export async function completeDailyVisits(
  source: VisitSource,
  request: CompletionRequest,
): Promise<DailyVisits[]> {
  const { now, exactDays, totalCount } = request;
  const days = sortByDay([...exactDays, ...(await countInexactDays(source, request))]);

  const countedTotal = sumDailyVisits(days);
  if (countedTotal < totalCount) {
    // Visits were deleted during the load, so any earlier count may be outdated.
    const localDays = days.map(({ day }) => day);
    return countDailyVisits(source, localDays, now);
  }
  if (countedTotal > totalCount) {
    // A visit arrived during the load, possibly between the two requests of `countTodayUnchecked`.
    return [...days.slice(0, -1), await countToday(source, now)];
  }
  return days;
}

async function countInexactDays(
  source: VisitSource,
  { now, exactDays, lowerBounds, totalsByDay, onProgress }: CompletionRequest,
): Promise<DailyVisits[]> {
  const today = getLocalDay(now);
  const finishedDays = [...exactDays, ...lowerBounds].filter(({ day }) => day !== today);
  const knownCount = finishedDays.reduce(
    (sum, entry) => sum + (totalsByDay.get(entry.day) ?? sumDailyVisits([entry])),
    0,
  );
  const finishedRange = getRecentRange(now, finishedDays.length, 1);
  const countDayTotal = createDayTotalCounter(source, finishedRange, knownCount);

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
  return countedDays;
}
