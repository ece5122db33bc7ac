import type { Result } from '../../types/errors';
import { normalizeTags } from './normalizeTags';
import { parseTags, type TagsErrorCode } from './parseTags';

export type TagNameErrorCode = 'required' | 'containsSeparator' | TagsErrorCode;

/** Shlink normalizes the tags of a link, but stores the new name of a renamed tag as given. */
export function parseTagName(text: string): Result<string, TagNameErrorCode> {
  const [name, ...otherNames] = normalizeTags(text);
  if (name === undefined) return { ok: false, error: 'required' };
  if (otherNames.length > 0) return { ok: false, error: 'containsSeparator' };

  const result = parseTags({ tags: [], text });
  return result.ok ? { ok: true, value: name } : result;
}
