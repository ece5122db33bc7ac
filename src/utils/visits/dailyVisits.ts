import type { DailyVisits } from '../../types/statistics';
import type { Visit } from '../../types/visits';
import { getLocalDay, shiftLocalDay } from './localDays';

export function getVisitDay(visit: Visit): string {
  return getLocalDay(new Date(visit.date));
}

/** Returns new entries in the order of `entries`. Visits on other days are ignored. */
export function addVisitsToDays(entries: DailyVisits[], visits: Visit[]): DailyVisits[] {
  const entriesByDay = new Map(entries.map(entry => [entry.day, { ...entry }]));
  for (const visit of visits) {
    const entry = entriesByDay.get(getVisitDay(visit));
    if (entry) {
      entry[visit.isBot ? 'bot' : 'human'] += 1;
    }
  }
  return [...entriesByDay.values()];
}

/** Returns one entry for each of `days`, in their order. */
export function groupVisitsByDay(visits: Visit[], days: string[]): DailyVisits[] {
  return addVisitsToDays(
    days.map(day => ({ day, human: 0, bot: 0 })),
    visits,
  );
}

export function sumDailyVisits(entries: DailyVisits[]): number {
  return entries.reduce((sum, { human, bot }) => sum + human + bot, 0);
}

export function sortByDay(entries: DailyVisits[]): DailyVisits[] {
  return [...entries].sort((first, second) => (first.day < second.day ? -1 : 1));
}

/** Returns the entries after the last gap in the calendar, oldest first. */
export function getLatestConsecutiveDays(entries: DailyVisits[]): DailyVisits[] {
  const sortedEntries = sortByDay(entries);
  const followsGap = sortedEntries.map(
    ({ day }, index) => sortedEntries[index - 1]?.day !== shiftLocalDay(day, -1),
  );
  return sortedEntries.slice(followsGap.lastIndexOf(true));
}

/** Returns the earliest day with the most visits, or `null` if no day has any. */
export function getBusiestDay(entries: DailyVisits[]): DailyVisits | null {
  const peak = Math.max(...entries.map(entry => sumDailyVisits([entry])));
  return entries.find(entry => peak > 0 && sumDailyVisits([entry]) === peak) ?? null;
}
