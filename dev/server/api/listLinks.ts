import { createInvalidDataError, createJsonReply, type Reply } from '../http/replies';
import type { ServerContext } from '../ServerContext';
import type { StoredLink } from '../store/LinkStore';
import { toUnixSecond } from '../store/toUnixSecond';
import type { Query, ServerSettings } from '../types';
import { hasFeature } from '../versionFeatures';
import { getQueryList, getQueryValue, matchesDomainFilter, type ApiRequest } from './apiRequest';
import { parseLinkFilterDate } from './dates';
import { normalizeTags } from './normalizeInput';
import { createPage } from './pagination';
import { serializeLink } from './serializeLink';
import { createLikePattern, sortRows, type SortValue } from './sqlSemantics';

interface LinkFilter {
  searchTerm: string;
  tags: string[];
  requiresAllTags: boolean;
  domain: string | undefined;
  defaultDomain: string;
  startSecond: number;
  endSecond: number;
  excludesLimitReached: boolean;
  minimumValidUntilSecond: number | null;
}

const DEFAULT_PAGE_SIZE = 10;

const SORT_VALUE_GETTERS = new Map<string, (link: StoredLink) => SortValue>([
  ['longUrl', link => link.longUrl],
  ['shortCode', link => link.shortCode],
  ['dateCreated', link => link.dateCreated.getTime()],
  ['title', link => link.title ?? ''],
  ['visits', link => link.visitsSummary.total],
  ['nonBotVisits', link => link.visitsSummary.nonBots],
]);

function parseFilter(query: Query, settings: ServerSettings): LinkFilter {
  const invalidElements = Object.entries({
    page: /^[1-9]\d*$/,
    itemsPerPage: /^(-1|[1-9]\d*)$/,
    tagsMode: /^(any|all)$/,
  }).flatMap(([name, pattern]) => (name in query && !pattern.test(String(query[name])) ? [name] : []));
  if (invalidElements.length > 0) {
    throw createInvalidDataError(invalidElements);
  }

  const readSecond = (name: string): number | undefined => {
    const text = getQueryValue(query, name);
    const date = text === undefined ? null : parseLinkFilterDate(name, text, settings);
    return date ? toUnixSecond(date) : undefined;
  };
  const searchTerm = getQueryValue(query, 'searchTerm')?.trim() ?? '';
  return {
    // PHP treats the string `0` as empty.
    searchTerm: searchTerm === '0' ? '' : searchTerm,
    tags: normalizeTags(getQueryList(query, 'tags')),
    requiresAllTags: query.tagsMode === 'all',
    domain: hasFeature(settings, 'linkDomainFilter') ? getQueryValue(query, 'domain') : undefined,
    defaultDomain: settings.defaultDomain,
    startSecond: readSecond('startDate') ?? -Infinity,
    endSecond: readSecond('endDate') ?? Infinity,
    excludesLimitReached: query.excludeMaxVisitsReached === 'true',
    minimumValidUntilSecond: query.excludePastValidUntil === 'true' ? toUnixSecond(settings.getNow()) : null,
  };
}

function matchesTags(link: StoredLink, { tags, requiresAllTags }: LinkFilter): boolean {
  const hasTag = (tag: string): boolean => link.tags.includes(tag);
  return tags.length === 0 || (requiresAllTags ? tags.every(hasTag) : tags.some(hasTag));
}

function matchesSearch(link: StoredLink, filter: LinkFilter, pattern: RegExp): boolean {
  const { searchTerm, tags, requiresAllTags, domain, defaultDomain } = filter;
  const isDefaultDomainMatch =
    link.domain === null && domain === undefined && defaultDomain.includes(searchTerm.toLowerCase());
  if (searchTerm === '' || isDefaultDomainMatch) {
    return true;
  }
  const searchedTags = link.tags.filter(tag => tags.length === 0 || (!requiresAllTags && tags.includes(tag)));
  return [link.longUrl, link.shortCode, link.title, link.domain, ...searchedTags].some(
    text => text !== null && pattern.test(text),
  );
}

function matchesDatesAndLimits(link: StoredLink, filter: LinkFilter): boolean {
  const createdSecond = toUnixSecond(link.dateCreated);
  const isExcludedByLimit =
    filter.excludesLimitReached && link.visitsSummary.total >= (link.maxVisits ?? Infinity);
  const isExcludedByExpiry =
    link.validUntil !== null && toUnixSecond(link.validUntil) < (filter.minimumValidUntilSecond ?? -Infinity);
  return (
    createdSecond >= filter.startSecond &&
    createdSecond <= filter.endSecond &&
    !isExcludedByLimit &&
    !isExcludedByExpiry
  );
}

export function listLinks({ query }: ApiRequest, context: ServerContext): Reply {
  const { settings, store } = context;
  const filter = parseFilter(query, settings);
  const orderBy = getQueryValue(query, 'orderBy') ?? 'dateCreated-DESC';
  const [, fieldName = '', direction] = /^(\w+)(?:-(ASC|DESC))?$/.exec(orderBy) ?? [];
  const getSortValue = SORT_VALUE_GETTERS.get(fieldName);
  if (!getSortValue) {
    throw createInvalidDataError(['orderBy']);
  }

  const sortedLinks = store.getCachedResult(['sortedLinks', orderBy], () =>
    direction === 'DESC'
      ? sortRows(store.listLinks().reverse(), getSortValue, true)
      : sortRows(store.listLinks(), getSortValue, false),
  );
  const searchPattern = createLikePattern(filter.searchTerm);
  const links = store.getCachedResult(['filteredLinks', orderBy, filter], () =>
    sortedLinks.filter(
      link =>
        matchesDomainFilter(link, filter.domain) &&
        matchesTags(link, filter) &&
        matchesSearch(link, filter, searchPattern) &&
        matchesDatesAndLimits(link, filter),
    ),
  );
  return createJsonReply({
    shortUrls: createPage(links, query, DEFAULT_PAGE_SIZE, link => serializeLink(link, context)),
  });
}
