import { getRandomFraction } from '../random';
import type { VisitInput } from '../types';

export const DAY_MS = 86_400_000;
const HISTORY_DAY_COUNT = 120;

/** Sunday first. */
const WEEKDAY_WEIGHTS = [0.62, 1.02, 1.16, 1.2, 1.1, 0.94, 0.58];
const DAILY_GROWTH = 1.006;
const SPIKE_DAYS_AGO = 14;
const SPIKE_WEIGHT = 2.1;

interface VisitHistory {
  count: number;
  start: Date;
  end: Date;
  now: Date;
  seed: number;
}

/** Splits `count` visits over UTC days, with a weekly pattern, slow growth, noise and one spike. */
export function addDailyVisits(history: VisitHistory, addVisits: (input: VisitInput) => void): void {
  const { count, start, end, now, seed } = history;
  const today = Math.floor(now.getTime() / DAY_MS);
  const firstDay = Math.max(Math.floor(start.getTime() / DAY_MS), today - HISTORY_DAY_COUNT + 1);
  const dayCount = Math.floor(end.getTime() / DAY_MS) - firstDay + 1;

  const days = Array.from({ length: dayCount }, (_, index) => {
    const day = firstDay + index;
    const daysAgo = today - day;
    const startMs = Math.max(day * DAY_MS, start.getTime());
    const durationMs = Math.min((day + 1) * DAY_MS - 1, end.getTime()) - startMs;
    const weight =
      ((WEEKDAY_WEIGHTS[new Date(startMs).getUTCDay()] ?? 1) *
        (daysAgo === SPIKE_DAYS_AGO ? SPIKE_WEIGHT : 1) *
        (0.85 + 0.3 * getRandomFraction(seed, daysAgo)) *
        durationMs) /
      DAILY_GROWTH ** daysAgo;
    return { startMs, durationMs, weight };
  });
  const totalWeight = days.reduce((sum, day) => sum + day.weight, 0);

  // Rounding the running total, not each day, makes the days add up to exactly `count`.
  let cumulativeWeight = 0;
  let addedCount = 0;
  days.forEach(({ startMs, durationMs, weight }, index) => {
    cumulativeWeight += weight;
    const visitCount = Math.round((count * cumulativeWeight) / totalWeight) - addedCount;
    if (visitCount > 0) {
      const marginMs = (durationMs / (visitCount + 1)) * getRandomFraction(seed + 1, index);
      const range = { start: new Date(startMs + marginMs), end: new Date(startMs + durationMs - marginMs) };
      addVisits({ count: visitCount, range });
      addedCount += visitCount;
    }
  });
}
