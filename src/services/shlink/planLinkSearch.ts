import { LINK_PAGE_SIZE } from '../../constants/limits';
import type { LinkQuery } from '../../types/links';
import type { ServerProfile } from '../../types/servers';
import { hasServerFeature } from '../../utils/servers/serverFeatures';

/** Most rows of a locally filtered page are dropped, so it is larger. */
const LOCALLY_FILTERED_PAGE_SIZE = 250;

/** Shlink passes the term to SQL LIKE without escaping these characters. */
const LIKE_WILDCARD_PATTERN = /[%_]/;

export interface LinkSearch {
  query: LinkQuery;
  /** Whether the server also returns rows that do not contain the search term. */
  isFilteredLocally: boolean;
  pageSize: number;
}

/** Translates the user's query into one for which Shlink returns what the user means. */
export function planLinkSearch(query: LinkQuery, server: ServerProfile): LinkSearch {
  const { searchTerm } = query;
  const hasWildcard = LIKE_WILDCARD_PATTERN.test(searchTerm);

  // Without a domain parameter, a substring of the default domain matches all of that domain's links.
  const defaultDomain = server.domains.find(({ isDefault }) => isDefault);
  const defaultHost = (defaultDomain?.authority ?? server.baseUrl).toLowerCase();
  if (searchTerm === '' || query.domain !== null || !defaultHost.includes(searchTerm.toLowerCase())) {
    return createSearch(query, hasWildcard);
  }
  if (defaultDomain && server.domains.length === 1 && hasServerFeature(server.version, 'domainFilter')) {
    return createSearch({ ...query, domain: defaultDomain }, hasWildcard);
  }
  return createSearch(query, true);
}

function createSearch(query: LinkQuery, isFilteredLocally: boolean): LinkSearch {
  return {
    query,
    isFilteredLocally,
    pageSize: isFilteredLocally ? LOCALLY_FILTERED_PAGE_SIZE : LINK_PAGE_SIZE,
  };
}
