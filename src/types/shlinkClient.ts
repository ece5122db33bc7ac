import type {
  LinkChanges,
  LinkDraft,
  LinkIdentifier,
  LinkQuery,
  ServerDomain,
  ShortLink,
  TagSummary,
} from './links';
import type { RedirectRule } from './redirectRules';
import type { DateRange, Visit, VisitScope, VisitTotals } from './visits';

export interface PageRequest {
  /** Starts at 1. Shlink answers 500 for a page past `pageCount`. */
  page: number;
  pageSize: number;
}

export interface Page<Item> {
  items: Item[];
  page: number;
  pageCount: number;
  totalItemCount: number;
}

/** The query's fields are sent as given; an omitted field does not filter. */
export interface LinkPageRequest extends PageRequest, Partial<LinkQuery> {
  createdSince?: Date;
  /** Inclusive, like `createdSince`. */
  createdUntil?: Date;
}

export interface VisitPageRequest extends PageRequest {
  range: DateRange;
  excludeBots?: boolean;
}

/** Every method rejects with a `ShlinkRequestError` and never retries. */
export interface ShlinkClient {
  /** Returns a client whose requests are also aborted by `signal`. */
  withSignal: (signal: AbortSignal) => ShlinkClient;
  /** Sends the custom headers but not the API key. */
  getHealth: () => Promise<{ version: string }>;
  listDomains: () => Promise<ServerDomain[]>;

  listLinks: (request: LinkPageRequest) => Promise<Page<ShortLink>>;
  getLink: (link: LinkIdentifier) => Promise<ShortLink>;
  createLink: (draft: LinkDraft) => Promise<ShortLink>;
  /** Takes the current link, because its title must accompany a changed `longUrl`. */
  updateLink: (link: ShortLink, changes: LinkChanges) => Promise<ShortLink>;
  deleteLink: (link: LinkIdentifier) => Promise<void>;

  listTags: (request: PageRequest) => Promise<Page<TagSummary>>;
  renameTag: (oldName: string, newName: string) => Promise<void>;
  deleteTag: (tag: string) => Promise<void>;

  getRedirectRules: (link: LinkIdentifier) => Promise<RedirectRule[]>;
  /** Replaces all of the link's rules. */
  setRedirectRules: (link: LinkIdentifier, rules: RedirectRule[]) => Promise<RedirectRule[]>;

  /** The totals of the server's non-orphan visits. */
  getVisitTotals: () => Promise<VisitTotals>;
  listVisits: (scope: VisitScope, request: VisitPageRequest) => Promise<Page<Visit>>;
  /** Orphan visits of type `invalid_short_url`. Requires Shlink 4.0. */
  listMissingLinkVisits: (request: VisitPageRequest) => Promise<Page<Visit>>;
}
