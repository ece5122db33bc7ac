/** One short code can exist on several domains, so only the pair identifies a link. */
export interface LinkIdentifier {
  /** `null` is the server's default domain. */
  domain: string | null;
  shortCode: string;
}

/** The writable fields of a link. Dates are ISO 8601 strings. */
export interface LinkFields {
  longUrl: string;
  title: string | null;
  tags: string[];
  validSince: string | null;
  validUntil: string | null;
  maxVisits: number | null;
  forwardQuery: boolean;
  crawlable: boolean;
}

export interface ShortLink extends LinkIdentifier, LinkFields {
  shortUrl: string;
  dateCreated: string;
  totalVisits: number;
  humanVisits: number;
  botVisits: number;
}

/** The input of a create request. An omitted or `null` field takes the server's default. */
export interface LinkDraft extends Partial<LinkFields> {
  longUrl: string;
  customSlug?: string | null;
  domain?: string | null;
}

/** The input of an edit request. An omitted field is unchanged, and `null` clears one. */
export type LinkChanges = Partial<LinkFields>;

export type LinkState = 'active' | 'expired' | 'limitReached' | 'scheduled';

export type LinkSort = 'newest' | 'mostVisited' | 'alphabetical';

export type TagsMode = 'any' | 'all';

export interface LinkQuery {
  searchTerm: string;
  tags: string[];
  tagsMode: TagsMode;
  /** `null` matches every domain. */
  domain: ServerDomain | null;
  hideExpired: boolean;
  hideLimitReached: boolean;
  sort: LinkSort;
}

export interface ServerDomain {
  /** The host name, with the port if it has one. */
  authority: string;
  isDefault: boolean;
}

export interface TagSummary {
  tag: string;
  linkCount: number;
  totalVisits: number;
}
