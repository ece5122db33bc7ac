import { addDays } from 'date-fns/addDays';

import { MAX_VISIT_LIMIT } from '../../constants/limits';
import type { ShortLink } from '../../types/links';
import { formatApiDate } from '../formatApiDate';

export const EXTENSION_DAY_COUNT = 7;

/** Counts from `now`: added to an old expiry date, the result could still be in the past. */
export function getExtendedExpiry(now: Date): string {
  return formatApiDate(addDays(now, EXTENSION_DAY_COUNT));
}

/** Allows as many further visits as the current limit did. Returns `null` if no valid limit exceeds the total. */
export function getRaisedLimit({
  maxVisits,
  totalVisits,
}: Pick<ShortLink, 'maxVisits' | 'totalVisits'>): number | null {
  const limit = Math.min(totalVisits + Math.max(maxVisits ?? 0, 1), MAX_VISIT_LIMIT);
  return limit > totalVisits ? limit : null;
}
