import { containsSearchTerm } from './filterTags';
import { normalizeTag } from './normalizeTags';
import type { TagEntry } from './parseTags';

const MAX_SUGGESTION_COUNT = 6;

/** An exact match comes first, then prefix matches, then other matches, each in the order of `serverTags`. */
export function suggestTags(serverTags: readonly string[], entry: TagEntry): string[] {
  const searchTerm = normalizeTag(entry.text);
  const matches = serverTags.filter(tag => containsSearchTerm(tag, searchTerm) && !entry.tags.includes(tag));
  const exactMatches = matches.filter(tag => tag === searchTerm);
  const prefixMatches = matches.filter(tag => tag.toLowerCase().startsWith(searchTerm));

  const rankedMatches = [exactMatches, prefixMatches, matches].flatMap(tags =>
    tags.slice(0, MAX_SUGGESTION_COUNT),
  );
  return [...new Set(rankedMatches)].slice(0, MAX_SUGGESTION_COUNT);
}
