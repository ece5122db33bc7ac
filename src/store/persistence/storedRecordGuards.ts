import type { ShortLink } from '../../types/links';
import type { DailyVisits } from '../../types/statistics';

// Every launch waits for up to 1,000 links and 4,500 days. A zod schema per record would delay the first rows.

type ValueCheck = (value: unknown) => boolean;

const isString: ValueCheck = value => typeof value === 'string';
const isStringOrNull: ValueCheck = value => value === null || typeof value === 'string';
const isBoolean: ValueCheck = value => typeof value === 'boolean';
const isCount: ValueCheck = value => Number.isInteger(value) && Number(value) >= 0;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** `Date.parse` alone accepts other formats, and turns February 31 into a day in March. */
function isCalendarDay(value: unknown): boolean {
  const timeMs = typeof value === 'string' ? Date.parse(value) : NaN;
  return !Number.isNaN(timeMs) && new Date(timeMs).toISOString().slice(0, 'yyyy-MM-dd'.length) === value;
}

/** `fieldChecks` must name every field of `Shape`, so a new field cannot be left unchecked. */
function createObjectCheck<Shape>(fieldChecks: Record<keyof Shape, ValueCheck>): ValueCheck {
  const fields = Object.entries<ValueCheck>(fieldChecks).map(([name, isValid]) => ({ name, isValid }));
  return value => isObject(value) && fields.every(({ name, isValid }) => isValid(value[name]));
}

const isLink = createObjectCheck<ShortLink>({
  domain: isStringOrNull,
  shortCode: isString,
  shortUrl: isString,
  longUrl: isString,
  title: isStringOrNull,
  tags: value => Array.isArray(value) && value.every(isString),
  dateCreated: isString,
  validSince: isStringOrNull,
  validUntil: isStringOrNull,
  maxVisits: value => value === null || typeof value === 'number',
  forwardQuery: isBoolean,
  crawlable: isBoolean,
  totalVisits: isCount,
  humanVisits: isCount,
  botVisits: isCount,
});

const isDailyVisits = createObjectCheck<DailyVisits>({
  day: isCalendarDay,
  human: isCount,
  bot: isCount,
});

export function isLinkRecord(value: unknown): boolean {
  return isObject(value) && !Array.isArray(value) && Object.values(value).every(isLink);
}

export function isDailyVisitsArray(value: unknown): boolean {
  return Array.isArray(value) && value.every(isDailyVisits);
}
