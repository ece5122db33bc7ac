import { subSeconds } from 'date-fns/subSeconds';

import type { ShlinkClient } from '../../../types/shlinkClient';
import type { DailyVisits } from '../../../types/statistics';
import type { DateRange, VisitScope } from '../../../types/visits';
import { getLocalDay, getLocalDayRange, getRecentRange } from '../../../utils/visits/localDays';

/** The visits of one link, or of the whole server. Cancel a load through `client.withSignal`. */
export interface VisitSource {
  client: Pick<ShlinkClient, 'listVisits'>;
  scope: VisitScope;
}

/** Shlink has no count endpoint, but a page of one visit reports the size of the whole result. */
export async function countVisits(
  { client, scope }: VisitSource,
  range: DateRange,
  filter: { excludeBots?: boolean } = {},
): Promise<number> {
  const page = await client.listVisits(scope, { range, page: 1, pageSize: 1, ...filter });
  return page.totalItemCount;
}

export function countPreviousPeriod(source: VisitSource, dayCount: number, now: Date): Promise<number> {
  return countVisits(source, getRecentRange(now, dayCount, dayCount));
}

/** Splits `total`, the count of all visits in `range`, into humans and bots. */
export async function splitVisitTotal(
  source: VisitSource,
  day: string,
  total: number,
  range = getLocalDayRange(day),
): Promise<DailyVisits> {
  const human = total === 0 ? 0 : await countVisits(source, range, { excludeBots: true });
  // An import between the two requests can raise the second count above the first.
  return { day, human, bot: Math.max(total - human, 0) };
}

async function countHumansAndBots(source: VisitSource, day: string, range: DateRange): Promise<DailyVisits> {
  return splitVisitTotal(source, day, await countVisits(source, range), range);
}

export function countFinishedDay(source: VisitSource, day: string): Promise<DailyVisits> {
  return countHumansAndBots(source, day, getLocalDayRange(day));
}

/**
 * Bots are the difference of two counts, which is wrong if a visit arrives between them. A third count
 * detects that, and the day is then counted up to the last second before `now`, where none can arrive.
 */
export async function countToday(source: VisitSource, now: Date): Promise<DailyVisits> {
  const day = getLocalDay(now);
  const range = getLocalDayRange(day);
  const total = await countVisits(source, range);
  if (total === 0) {
    return { day, human: 0, bot: 0 };
  }
  const human = await countVisits(source, range, { excludeBots: true });
  if ((await countVisits(source, range)) === total) {
    return { day, human, bot: total - human };
  }
  return countHumansAndBots(source, day, { start: range.start, end: subSeconds(now, 1) });
}

/**
 * Saves the third request of `countToday`. The total is requested last, so a visit that falsifies the
 * result also raises its sum, which the caller must compare with an earlier count.
 */
export async function countTodayUnchecked(source: VisitSource, now: Date): Promise<DailyVisits> {
  const day = getLocalDay(now);
  const human = await countVisits(source, getLocalDayRange(day), { excludeBots: true });
  return { day, human, bot: (await countVisits(source, getLocalDayRange(day))) - human };
}
