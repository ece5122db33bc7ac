import { toStoredDomain } from './api/apiRequest';
import type { ServerContext } from './ServerContext';
import type { LinkChanges, StoredLink } from './store/LinkStore';
import type {
  DateInput,
  FakeLink,
  FakeRedirectRule,
  LinkFields,
  LinkInput,
  LinkRef,
  OrphanVisitInput,
  VisitInput,
  VisitsSummary,
} from './types';

/** Direct access to the data, without validation or normalization. Returned links are copies. */
export interface DataMethods {
  addLink: (input?: LinkInput) => FakeLink;
  /** Adds `link-1` to `link-<count>`, oldest first. `getInput` receives the zero-based index. */
  addLinks: (count: number, getInput?: (index: number) => LinkInput) => FakeLink[];
  findLink: (link: LinkRef) => FakeLink | undefined;
  /** Oldest first. */
  listLinks: () => FakeLink[];
  updateLink: (link: LinkRef, fields: Omit<LinkFields, 'shortCode' | 'domain'>) => void;
  removeLink: (link: LinkRef) => void;
  setRedirectRules: (link: LinkRef, rules: FakeRedirectRule[]) => void;
  getVisitsSummary: (link: LinkRef) => VisitsSummary;
  addVisits: (link: LinkRef, input?: VisitInput) => void;
  addOrphanVisits: (input?: OrphanVisitInput) => void;
  addDomain: (domain: string) => void;
  addTags: (names: string[]) => void;
}

function copyLink(link: StoredLink): FakeLink {
  return {
    shortCode: link.shortCode,
    domain: link.domain,
    longUrl: link.longUrl,
    title: link.title,
    tags: [...link.tags],
    dateCreated: link.dateCreated,
    validSince: link.validSince,
    validUntil: link.validUntil,
    maxVisits: link.maxVisits,
    crawlable: link.crawlable,
    forwardQuery: link.forwardQuery,
    redirectRules: link.redirectRules,
  };
}

function toOptionalDate(date: DateInput | null | undefined): Date | null | undefined {
  return typeof date === 'string' ? new Date(date) : date;
}

function toLinkChanges({ dateCreated, validSince, validUntil, ...fields }: LinkFields): LinkChanges {
  return {
    ...fields,
    dateCreated: toOptionalDate(dateCreated) ?? undefined,
    validSince: toOptionalDate(validSince),
    validUntil: toOptionalDate(validUntil),
  };
}

export function createDataMethods(context: ServerContext): DataMethods {
  function findStoredLink(link: LinkRef): StoredLink | undefined {
    return typeof link === 'string'
      ? context.store.findLink(null, link)
      : context.store.findLink(toStoredDomain(link.domain, context), link.shortCode);
  }

  function getStoredLink(link: LinkRef): StoredLink {
    const storedLink = findStoredLink(link);
    if (!storedLink) {
      throw new Error(`link must exist, received ${JSON.stringify(link)}`);
    }
    return storedLink;
  }

  function addLink(input: LinkInput = {}): FakeLink {
    const { store, settings } = context;
    const { botVisitCount = 0, visitCount = botVisitCount, shortCode, domain, ...fields } = input;
    const now = settings.getNow();
    const storedDomain = toStoredDomain(domain, context);
    const code = shortCode ?? store.generateUnusedCode(storedDomain);
    const longUrl = `https://example.com/${code}`;
    const link = store.addLink({ domain: storedDomain, shortCode: code, longUrl, dateCreated: now });
    store.updateLink(link, toLinkChanges(fields));
    if (visitCount !== botVisitCount) {
      store.addVisits(link, { count: visitCount - botVisitCount }, now);
    }
    if (botVisitCount > 0) {
      store.addVisits(link, { count: botVisitCount, isBot: true }, now);
    }
    return copyLink(link);
  }

  return {
    addLink,
    addLinks: (count, getInput) =>
      Array.from({ length: count }, (_, index) => {
        const number = String(index + 1);
        return addLink({ shortCode: `link-${number}`, title: `Link ${number}`, ...getInput?.(index) });
      }),
    findLink: link => {
      const storedLink = findStoredLink(link);
      return storedLink && copyLink(storedLink);
    },
    listLinks: () => context.store.listLinks().map(copyLink),
    updateLink: (link, fields) => {
      context.store.updateLink(getStoredLink(link), toLinkChanges(fields));
    },
    removeLink: link => {
      context.store.removeLink(getStoredLink(link));
    },
    setRedirectRules: (link, redirectRules) => {
      context.store.updateLink(getStoredLink(link), { redirectRules });
    },
    getVisitsSummary: link => ({ ...getStoredLink(link).visitsSummary }),
    addVisits: (link, input = {}) => {
      context.store.addVisits(getStoredLink(link), input, context.settings.getNow());
    },
    addOrphanVisits: ({ type = 'invalid_short_url', ...input } = {}) => {
      context.store.addVisits(type, input, context.settings.getNow());
    },
    addDomain: domain => {
      context.store.addDomain(domain);
    },
    addTags: names => {
      context.store.addTags(names);
    },
  };
}
