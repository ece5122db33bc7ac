import { UNKNOWN_CREATION_DATE } from '../../constants/unknownCreationDate';
import type { ShortLink, TagSummary } from '../../types/links';
import type { Visit, VisitTotals } from '../../types/visits';

// Links, visits and tags arrive by the thousand. A zod schema per record would block the JavaScript thread.

function readObject(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

function readString(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

function readCount(value: unknown): number | null {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 ? value : null;
}

function readDate(value: unknown): string | null {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value)) ? value : null;
}

/** Returns `null` for a record without a valid total. */
export function parseVisitTotals(record: unknown): VisitTotals | null {
  const total = readCount(readObject(record).total);
  const bot = readCount(readObject(record).bots) ?? 0;
  return total === null ? null : { total, human: Math.max(total - bot, 0), bot };
}

/** Returns `null` if one of the three fields that identify a link is invalid. The others have defaults. */
export function parseLink(record: unknown): ShortLink | null {
  const fields = readObject(record);
  const { shortCode, domain = null, shortUrl, title } = fields;
  if (typeof shortCode !== 'string' || typeof shortUrl !== 'string' || shortUrl === '') return null;
  if (domain !== null && (typeof domain !== 'string' || domain === '')) return null;

  const meta = readObject(fields.meta);
  const visits = parseVisitTotals(fields.visitsSummary);
  return {
    shortCode,
    domain,
    shortUrl,
    longUrl: readString(fields.longUrl),
    title: typeof title === 'string' && title.trim() !== '' ? title : null,
    // After Shlink removes a duplicate from a write's tags, it encodes the rest as an object with index keys.
    tags: Object.values(readObject(fields.tags)).filter(tag => typeof tag === 'string'),
    dateCreated: readDate(fields.dateCreated) ?? UNKNOWN_CREATION_DATE,
    forwardQuery: fields.forwardQuery !== false,
    crawlable: fields.crawlable === true,
    validSince: readDate(meta.validSince),
    validUntil: readDate(meta.validUntil),
    maxVisits: typeof meta.maxVisits === 'number' ? meta.maxVisits : null,
    totalVisits: visits?.total ?? 0,
    humanVisits: visits?.human ?? 0,
    botVisits: visits?.bot ?? 0,
  };
}

/** Returns `null` for a record without a valid date. */
export function parseVisit(record: unknown): Visit | null {
  const { date, potentialBot, referer, userAgent, visitLocation, visitedUrl } = readObject(record);
  const validDate = readDate(date);
  if (validDate === null) return null;

  return {
    date: validDate,
    isBot: potentialBot === true,
    referrer: readString(referer),
    userAgent: readString(userAgent),
    countryCode: readString(readObject(visitLocation).countryCode) || null,
    visitedUrl: readString(visitedUrl) || null,
  };
}

/** Returns `null` for a record without a name. */
export function parseTagSummary(record: unknown): TagSummary | null {
  const { tag, shortUrlsCount, visitsSummary } = readObject(record);
  if (typeof tag !== 'string') return null;

  return {
    tag,
    linkCount: readCount(shortUrlsCount) ?? 0,
    totalVisits: readCount(readObject(visitsSummary).total) ?? 0,
  };
}
