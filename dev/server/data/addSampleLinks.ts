import type { DataMethods } from '../createDataMethods';
import type { LinkInput } from '../types';
import { addDailyVisits, DAY_MS } from './addDailyVisits';

export interface SampleLink extends Omit<LinkInput, 'dateCreated' | 'validSince' | 'validUntil'> {
  /** Relative to now, so negative in the past. */
  validSinceDays?: number;
  validUntilDays?: number;
}

const NEWEST_LINK_AGE_DAYS = 69;
const DAYS_BETWEEN_LINKS = 3;
const BOT_SHARE = 0.12;

/** Adds `links`, which are ordered newest first, each with a visit history. */
export function addSampleLinks(server: DataMethods, links: SampleLink[], now: Date): void {
  const getRelativeDate = (days: number): Date => new Date(now.getTime() + days * DAY_MS);

  links.forEach((sampleLink, index) => {
    const { visitCount = 0, botVisitCount, validSinceDays, validUntilDays, ...fields } = sampleLink;
    const link = server.addLink({
      ...fields,
      dateCreated: getRelativeDate(-NEWEST_LINK_AGE_DAYS - index * DAYS_BETWEEN_LINKS),
      validSince: validSinceDays === undefined ? null : getRelativeDate(validSinceDays),
      validUntil: validUntilDays === undefined ? null : getRelativeDate(validUntilDays),
    });

    const botCount = botVisitCount ?? Math.round(visitCount * BOT_SHARE);
    const period = { start: link.dateCreated, end: getRelativeDate(Math.min(validUntilDays ?? 0, 0)), now };
    for (const isBot of [false, true]) {
      const count = isBot ? botCount : visitCount - botCount;
      addDailyVisits({ ...period, count, seed: index * 4 + (isBot ? 2 : 0) }, input => {
        server.addVisits(link, { ...input, isBot });
      });
    }
  });
}
