import type { LinkChanges, LinkDraft, LinkSort, ServerDomain, ShortLink } from '../../types/links';
import type { LinkPageRequest, PageRequest, VisitPageRequest } from '../../types/shlinkClient';
import { formatApiDate } from '../../utils/formatApiDate';
import type { QueryParameters } from './requestUrl';
import { ShlinkRequestError } from './ShlinkRequestError';

const ORDER_BY_SORT: Record<LinkSort, string> = {
  newest: 'dateCreated-DESC',
  mostVisited: 'visits-DESC',
  alphabetical: 'shortCode-ASC',
};

function formatDateField(fieldName: string, value: Date | string): string {
  const date = new Date(value);
  if (Number.isNaN(date.getTime())) {
    throw new ShlinkRequestError({ kind: 'invalidData', fields: [fieldName] });
  }
  return formatApiDate(date);
}

/** Shlink stores a blank string as a value: an empty code, an empty title, or a date of now. */
function omitBlank(text: string | null | undefined): string | undefined {
  return text?.trim() ? text : undefined;
}

function formatOptionalDate(fieldName: string, value: string | null | undefined): string | undefined {
  const text = omitBlank(value);
  return text && formatDateField(fieldName, text);
}

function formatChangedDate(fieldName: string, value: string | null | undefined): string | null | undefined {
  return value === undefined ? undefined : (formatOptionalDate(fieldName, value) ?? null);
}

/** PHP treats `0` as empty, so Shlink would not filter. As a LIKE pattern, `0%` matches the same text. */
function formatSearchTerm(searchTerm: string | undefined): string | undefined {
  return searchTerm === '0' ? '0%' : omitBlank(searchTerm);
}

/** As a filter, the default domain's own host name matches no link. */
function getDomainFilter(domain: ServerDomain): string {
  return domain.isDefault ? 'DEFAULT' : domain.authority;
}

export function buildPageQuery({ page, pageSize }: PageRequest): QueryParameters {
  return { page, itemsPerPage: pageSize };
}

/** Shlink enables a boolean filter when its parameter is present, even as `false`. */
function omitFalse(isEnabled: boolean | undefined): true | undefined {
  return isEnabled ? true : undefined;
}

export function buildLinkPageQuery(request: LinkPageRequest): QueryParameters {
  return {
    ...buildPageQuery(request),
    searchTerm: formatSearchTerm(request.searchTerm),
    tags: request.tags,
    tagsMode: request.tags?.length ? request.tagsMode : undefined,
    domain: request.domain ? getDomainFilter(request.domain) : undefined,
    excludePastValidUntil: omitFalse(request.hideExpired),
    excludeMaxVisitsReached: omitFalse(request.hideLimitReached),
    startDate: request.createdSince && formatDateField('startDate', request.createdSince),
    endDate: request.createdUntil && formatDateField('endDate', request.createdUntil),
    orderBy: request.sort && ORDER_BY_SORT[request.sort],
  };
}

export function buildVisitPageQuery(request: VisitPageRequest): QueryParameters {
  return {
    ...buildPageQuery(request),
    startDate: formatDateField('startDate', request.range.start),
    endDate: formatDateField('endDate', request.range.end),
    excludeBots: omitFalse(request.excludeBots),
  };
}

/** JSON serialization drops the `undefined` fields. */
export function buildCreateBody(draft: LinkDraft): object {
  return {
    longUrl: draft.longUrl,
    customSlug: omitBlank(draft.customSlug),
    domain: omitBlank(draft.domain),
    title: omitBlank(draft.title),
    tags: draft.tags?.length ? draft.tags : undefined,
    validSince: formatOptionalDate('validSince', draft.validSince),
    validUntil: formatOptionalDate('validUntil', draft.validUntil),
    maxVisits: draft.maxVisits ?? undefined,
    forwardQuery: draft.forwardQuery,
    crawlable: draft.crawlable,
  };
}

/** Given `longUrl` without `title`, Shlink 5.1 resolves a title and clears the link's dates and limit. */
function getUpdatedTitle(link: ShortLink, changes: LinkChanges): string | null | undefined {
  if (changes.title !== undefined) return omitBlank(changes.title) ?? null;
  return changes.longUrl === undefined ? undefined : link.title;
}

/** An unchanged field is omitted, never `null`: up to Shlink 5.0, `null` resets the two booleans. */
export function buildUpdateBody(link: ShortLink, changes: LinkChanges): object {
  return {
    longUrl: changes.longUrl,
    title: getUpdatedTitle(link, changes),
    tags: changes.tags,
    validSince: formatChangedDate('validSince', changes.validSince),
    validUntil: formatChangedDate('validUntil', changes.validUntil),
    maxVisits: changes.maxVisits,
    forwardQuery: changes.forwardQuery,
    crawlable: changes.crawlable,
  };
}
