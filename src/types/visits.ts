import type { LinkIdentifier } from './links';

export interface VisitTotals {
  total: number;
  human: number;
  bot: number;
}

export interface Visit {
  /** ISO 8601, with the server's offset. */
  date: string;
  isBot: boolean;
  referrer: string;
  userAgent: string;
  countryCode: string | null;
  visitedUrl: string | null;
}

/** One link's visits, or with `null` the non-orphan visits of the whole server. */
export type VisitScope = LinkIdentifier | null;

/** Both bounds are inclusive and have a resolution of one second. */
export interface DateRange {
  start: Date;
  end: Date;
}
