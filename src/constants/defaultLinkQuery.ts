import type { LinkQuery } from '../types/links';

export const DEFAULT_LINK_QUERY: LinkQuery = {
  searchTerm: '',
  tags: [],
  tagsMode: 'any',
  domain: null,
  hideExpired: false,
  hideLimitReached: false,
  sort: 'newest',
};
