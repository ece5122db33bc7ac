import type { TagSummary } from '../../types/links';
import { normalizeTag } from './normalizeTags';

/** `searchTerm` is normalized, but a tag that was renamed elsewhere can contain capitals and spaces. */
export function containsSearchTerm(tag: string, searchTerm: string): boolean {
  return tag.toLowerCase().replaceAll(' ', '-').includes(searchTerm);
}

export function filterTags(tags: TagSummary[], searchText: string): TagSummary[] {
  const searchTerm = normalizeTag(searchText);
  return searchTerm === '' ? tags : tags.filter(({ tag }) => containsSearchTerm(tag, searchTerm));
}
