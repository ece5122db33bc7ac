import type { LinkQuery, LinkSort, ServerDomain, ShortLink } from '../../types/links';
import { isLinkAtLimit, isLinkExpired } from './getLinkState';

/** Whether `query` can exclude a link. The sort order cannot. */
export function isQueryFiltered(query: LinkQuery): boolean {
  return (
    query.searchTerm !== '' ||
    query.tags.length > 0 ||
    query.domain !== null ||
    query.hideExpired ||
    query.hideLimitReached
  );
}

/** Searches the fields that Shlink searches, without case. */
export function matchesSearchTerm(link: ShortLink, searchTerm: string): boolean {
  const term = searchTerm.toLowerCase();
  const fields = [link.shortCode, link.title, link.longUrl, link.domain, ...link.tags];
  return fields.some(field => field?.toLowerCase().includes(term));
}

export function matchesQuery(link: ShortLink, query: LinkQuery, nowMs: number): boolean {
  return (
    matchesTags(link, query) &&
    matchesDomain(link, query.domain) &&
    !(query.hideExpired && isLinkExpired(link, nowMs)) &&
    !(query.hideLimitReached && isLinkAtLimit(link)) &&
    matchesSearchTerm(link, query.searchTerm)
  );
}

export function compareLinks(first: ShortLink, second: ShortLink, sort: LinkSort): number {
  return compareSortKeys(getSortKey(first, sort), getSortKey(second, sort));
}

/** Computes each link's sort key once, not in every comparison. */
export function sortLinks(links: ShortLink[], sort: LinkSort): ShortLink[] {
  return links
    .map(link => ({ link, sortKey: getSortKey(link, sort) }))
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))
    .map(({ link }) => link);
}

/** The link with the lower key is listed first. */
function getSortKey(link: ShortLink, sort: LinkSort): number | string {
  switch (sort) {
    case 'newest':
      return -Date.parse(link.dateCreated);
    case 'mostVisited':
      return -link.totalVisits;
    case 'alphabetical':
      return link.shortCode.toLowerCase();
  }
}

function matchesTags(link: ShortLink, { tags, tagsMode }: LinkQuery): boolean {
  const hasTag = (tag: string): boolean => link.tags.includes(tag);
  return tags.length === 0 || (tagsMode === 'all' ? tags.every(hasTag) : tags.some(hasTag));
}

function matchesDomain(link: ShortLink, domain: ServerDomain | null): boolean {
  return domain === null || link.domain === (domain.isDefault ? null : domain.authority);
}

function compareSortKeys(first: number | string, second: number | string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
