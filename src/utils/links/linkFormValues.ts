import type { LinkFields } from '../../types/links';
import type { TagEntry } from '../tags/parseTags';

/** The keys are Shlink's field names, so a rejected field in a response identifies its input. */
export interface LinkFormValues extends Omit<LinkFields, 'title' | 'tags' | 'maxVisits'> {
  customSlug: string;
  domain: string | null;
  title: string;
  tags: TagEntry;
  maxVisits: string;
}

/** The values that the server uses for the fields that a create request omits. */
export const DEFAULT_LINK_FIELDS: LinkFields = {
  longUrl: '',
  title: null,
  tags: [],
  validSince: null,
  validUntil: null,
  maxVisits: null,
  forwardQuery: true,
  crawlable: false,
};

/** `customSlug` and `domain` start empty, because only a new link can set them. */
export function getLinkFormValues(fields: LinkFields): LinkFormValues {
  return {
    longUrl: fields.longUrl,
    customSlug: '',
    domain: null,
    title: fields.title ?? '',
    tags: { tags: fields.tags, text: '' },
    validUntil: fields.validUntil,
    maxVisits: fields.maxVisits?.toString() ?? '',
    validSince: fields.validSince,
    forwardQuery: fields.forwardQuery,
    crawlable: fields.crawlable,
  };
}
