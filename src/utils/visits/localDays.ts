import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { subSeconds } from 'date-fns/subSeconds';

import type { DateRange } from '../../types/visits';

/** Returns the local calendar day as `yyyy-MM-dd`, which sorts chronologically. */
export function getLocalDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function shiftLocalDay(day: string, dayOffset: number): string {
  return getLocalDay(addDays(parseISO(day), dayOffset));
}

/** Returns the `dayCount` days that end with `lastDay`, oldest first. */
export function listLocalDays(lastDay: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => shiftLocalDay(lastDay, index + 1 - dayCount));
}

/**
 * Shlink treats `endDate` as inclusive, so the range ends one second before the next local midnight.
 * `endOfDay` would be an hour early in zones that repeat the hour before midnight.
 */
export function getLocalDayRange(firstDay: string, lastDay: string = firstDay): DateRange {
  const nextMidnight = startOfDay(addDays(parseISO(lastDay), 1));
  return { start: parseISO(firstDay), end: subSeconds(nextMidnight, 1) };
}

/** Returns the range of `dayCount` local days whose last day is `daysAgo` days before today. */
export function getRecentRange(now: Date, dayCount: number, daysAgo = 0): DateRange {
  const lastDay = shiftLocalDay(getLocalDay(now), -daysAgo);
  return getLocalDayRange(shiftLocalDay(lastDay, 1 - dayCount), lastDay);
}
