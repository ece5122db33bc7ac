import type { TagSummary } from '../types/links';
import { normalizeTag } from './normalizeTags';

export function filterTags(tags: TagSummary[], searchText: string): TagSummary[] {
  const searchTerm = normalizeTag(searchText);
  // A tag that was renamed elsewhere can contain capitals and spaces.
  return searchTerm === ''
    ? tags
    : tags.filter(({ tag }) => tag.toLowerCase().replaceAll(' ', '-').includes(searchTerm));
}
