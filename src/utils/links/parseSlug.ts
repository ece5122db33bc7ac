import { MAX_SLUG_LENGTH } from '../../constants/limits';
import type { Result } from '../../types/errors';
import { cleanAsciiInput } from '../cleanInput';

export type SlugErrorCode = 'invalidCharacters' | 'tooLong' | 'reserved';

/** `GET /short-urls/shorten` is another REST route. A server in loose mode lowercases new slugs. */
const RESERVED_SLUG = /^shorten$/i;

/** A blank input gives `null`, for which the server generates a short code. */
export function parseSlug(input: string): Result<string | null, SlugErrorCode> {
  const slug = cleanAsciiInput(input).replace(/^\/|\/$/g, '');
  if (slug === '') return { ok: true, value: null };
  if (!/^[\w-]+$/.test(slug)) return { ok: false, error: 'invalidCharacters' };
  if (slug.length > MAX_SLUG_LENGTH) return { ok: false, error: 'tooLong' };
  if (RESERVED_SLUG.test(slug)) return { ok: false, error: 'reserved' };
  return { ok: true, value: slug };
}
