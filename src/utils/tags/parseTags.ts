import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../../constants/limits';
import type { Result } from '../../types/errors';
import { mergeTags } from './normalizeTags';

export type TagsErrorCode = 'tooMany' | 'tooLong' | 'invalidCharacters';

/** The state of a tag field: its chips, and the text that is not yet a chip. */
export interface TagEntry {
  tags: string[];
  text: string;
}

/** `savedTags` are the tags that the link already has. The limits apply only when a tag is added to them. */
export function parseTags(
  entry: TagEntry,
  savedTags: readonly string[] = [],
): Result<string[], TagsErrorCode> {
  const tags = mergeTags(entry.tags, entry.text);
  const addedTags = tags.filter(tag => !savedTags.includes(tag));

  if (addedTags.some(tag => [...tag].length > MAX_TAG_LENGTH)) return { ok: false, error: 'tooLong' };
  // Shlink strips HTML tags, so it would store `a<b` as `a`.
  if (addedTags.some(tag => /[<>]/.test(tag))) return { ok: false, error: 'invalidCharacters' };
  if (addedTags.length > 0 && tags.length > MAX_TAG_COUNT) return { ok: false, error: 'tooMany' };
  return { ok: true, value: tags };
}
