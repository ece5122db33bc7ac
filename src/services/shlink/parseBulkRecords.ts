import type { TagSummary } from '../../types/links';
import type { Visit } from '../../types/visits';

// Visits and tags arrive by the thousand. A zod schema per record would block the JavaScript thread.

function readObject(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

function readString(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

function readCount(value: unknown): number {
  return typeof value === 'number' ? value : 0;
}

/** Returns `null` for a record without a valid date. */
export function parseVisit(record: unknown): Visit | null {
  const { date, potentialBot, referer, userAgent, visitLocation, visitedUrl } = readObject(record);
  if (typeof date !== 'string' || Number.isNaN(Date.parse(date))) return null;

  return {
    date,
    isBot: potentialBot === true,
    referrer: readString(referer),
    userAgent: readString(userAgent),
    countryName: readString(readObject(visitLocation).countryName) || null,
    visitedUrl: readString(visitedUrl) || null,
  };
}

/** Returns `null` for a record without a name. */
export function parseTagSummary(record: unknown): TagSummary | null {
  const { tag, shortUrlsCount, visitsSummary } = readObject(record);
  if (typeof tag !== 'string') return null;

  return {
    tag,
    linkCount: readCount(shortUrlsCount),
    totalVisits: readCount(readObject(visitsSummary).total),
  };
}
