import type { DateRange } from '../../../types/visits';
import { getLocalDayRange } from '../../../utils/visits/localDays';
import { countVisits, type VisitSource } from './countVisits';

/** Returns the total of a finished `day`, on which `minTotal` visits are known already. */
type CountDayTotal = (day: string, minTotal: number) => Promise<number>;

/**
 * Counts the days of `finishedRange`, in which `initialKnownCount` visits are known already. Once the known
 * visits add up to the total of the range, no day can have more, so the counter sends no further request.
 */
export function createDayTotalCounter(
  source: VisitSource,
  finishedRange: DateRange,
  initialKnownCount: number,
): CountDayTotal {
  let knownCount = initialKnownCount;
  let rangeTotalRequest: Promise<number> | undefined;

  return async (day, minTotal) => {
    const rangeTotal = await rangeTotalRequest;
    if (rangeTotal === knownCount) {
      return minTotal;
    }
    const total = await countVisits(source, getLocalDayRange(day));
    knownCount += total - minTotal;
    // A day that adds no visit suggests that none is missing, so the range's total is now worth a request.
    if (total === minTotal) {
      rangeTotalRequest ??= countVisits(source, finishedRange);
      await rangeTotalRequest;
    }
    return total;
  };
}
