import pMap from 'p-map';

import { VISIT_REQUEST_CONCURRENCY } from '../../../constants/statistics';
import type { DailyVisits } from '../../../types/statistics';
import { getLocalDay } from '../../../utils/visits/localDays';
import { countFinishedDay, countToday, type VisitSource } from './countVisits';

/** Counts `days` with no prior knowledge of them. */
export function countDailyVisits(source: VisitSource, days: string[], now: Date): Promise<DailyVisits[]> {
  return pMap(
    days,
    day => (day === getLocalDay(now) ? countToday(source, now) : countFinishedDay(source, day)),
    { concurrency: VISIT_REQUEST_CONCURRENCY },
  );
}
