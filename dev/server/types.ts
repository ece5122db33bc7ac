import type { FailureMode } from './constants';

export type KeyRole = 'AUTHORED_SHORT_URLS' | 'DOMAIN_SPECIFIC' | 'NO_ORPHAN_VISITS';

/** `repetitive` has 9 locations and 11 user agents. `varied` has the long tails of public traffic. */
export type VisitorPopulation = 'repetitive' | 'varied';

/** The settings that can change while the server runs. */
export interface ServerSettings {
  /** Reported by the health endpoint. It also selects the features and defects. */
  version: string;
  apiKey: string;
  /** Roles restrict tag operations and orphan visits. They hide no links. */
  keyRoles: KeyRole[];
  defaultDomain: string;
  deletionThreshold: number | null;
  multiSegmentSlugs: boolean;
  /** An API request without these headers is redirected to a sign-in page, as an access proxy does. */
  requiredHeaders: Record<string, string>;
  isDatabaseDown: boolean;
  utcOffsetMinutes: number;
  getNow: () => Date;
  /** Stands in for fetching the page. `null` means that the page has no title. */
  resolveTitle: (longUrl: string) => string | null;
  latencyMs: number;
  /** Shared by all connections. */
  bandwidthBitsPerSecond: number | null;
  gzip: boolean;
  visitorPopulation: VisitorPopulation;
}

export interface ServerOptions extends Partial<ServerSettings> {
  port?: number;
  basePath?: string;
  /** Makes the listening address the default domain, so that short URLs open in a browser. */
  useOwnAddressAsDomain?: boolean;
}

export type DateInput = Date | string;
export type LinkRef = string | { shortCode: string; domain?: string | null };

export interface FakeRedirectCondition {
  type: string;
  matchKey?: string | null;
  matchValue?: string | null;
}

export interface FakeRedirectRule {
  longUrl: string;
  conditions: FakeRedirectCondition[];
}

export interface FakeLink {
  shortCode: string;
  /** `null` is the default domain. */
  domain: string | null;
  longUrl: string;
  title: string | null;
  tags: string[];
  dateCreated: Date;
  validSince: Date | null;
  validUntil: Date | null;
  maxVisits: number | null;
  crawlable: boolean;
  forwardQuery: boolean;
  redirectRules: FakeRedirectRule[];
}

export interface LinkFields extends Partial<Omit<FakeLink, 'dateCreated' | 'validSince' | 'validUntil'>> {
  dateCreated?: DateInput;
  validSince?: DateInput | null;
  validUntil?: DateInput | null;
}

export interface LinkInput extends LinkFields {
  /** Includes `botVisitCount`. */
  visitCount?: number;
  botVisitCount?: number;
}

export interface VisitsSummary {
  total: number;
  nonBots: number;
  bots: number;
}

export type OrphanVisitType = 'invalid_short_url' | 'base_url' | 'regular_404';

/** An omitted field gets a realistic value that varies between visits. */
export interface VisitDetails {
  referer?: string;
  userAgent?: string;
  /** `null` gives a visit without a location. */
  countryCode?: string | null;
  visitedUrl?: string | null;
  redirectUrl?: string;
}

export interface VisitInput extends VisitDetails {
  count?: number;
  date?: DateInput;
  /** Spreads the visits evenly, the first at `start` and the last at `end`. */
  range?: { start: DateInput; end: DateInput };
  isBot?: boolean;
}

export interface OrphanVisitInput extends VisitInput {
  type?: OrphanVisitType;
}

/** A name that ends in `[]` has an array value. */
export type Query = Record<string, string | string[] | undefined>;

export interface LoggedRequest {
  method: string;
  /** Percent-encoded, without the base path and the `/rest/v3` prefix. */
  path: string;
  query: Query;
  headers: Record<string, string | string[] | undefined>;
  /** Parsed JSON, the text if it is not JSON, or `undefined` if there is no body. */
  body: unknown;
  /** `null` until the response starts. */
  status: number | null;
  /** Bytes written to the socket: headers and the body after compression. */
  responseBytes: number;
  /** The connection closed before the response was complete. */
  aborted: boolean;
}

/** An omitted field matches every API request. */
export interface RequestMatcher {
  method?: string;
  path?: string | RegExp;
  query?: Record<string, string>;
}

export interface Failure extends RequestMatcher {
  status?: number;
  mode?: FailureMode;
  /** The suffix of the problem type. The default is the type that Shlink usually sends with `status`. */
  type?: string;
  extras?: Record<string, unknown>;
  /** Applies the request before failing it. */
  afterCommit?: boolean;
}

export interface Hold extends RequestMatcher {
  /** Postpones handling the request. By default it is handled on arrival and only the response is late. */
  beforeCommit?: boolean;
}

export interface Delay extends Hold {
  delayMs: number;
}
