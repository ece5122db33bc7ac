import { MAX_LONG_URL_LENGTH } from '../../constants/limits';
import type { Result } from '../../types/errors';
import { cleanInput } from '../cleanInput';
import { hasHttpScheme, hasScheme, parseHttpUrl, removeEnclosure } from './urlSyntax';

export type LongUrlErrorCode =
  'required' | 'invalid' | 'unsupportedScheme' | 'containsWhitespace' | 'tooLong';

/** A dotted name that ends in letters. An email address, an IP address or a single word does not match. */
const DOMAIN_NAME_PREFIX = /^[^\s/?#@:]+\.(?:[a-z\u00C0-\uFFFF]{2,}|xn--[a-z\d-]+)(?::\d+)?(?:[/?#]|$)/i;

function addMissingScheme(text: string): string {
  const address = text.replace(/^\/\//, '');
  return DOMAIN_NAME_PREFIX.test(address) ? `https://${address}` : text;
}

/** Returns the URL as typed, not as `URL` serializes it: re-encoding can invalidate a signed URL. */
export function parseLongUrl(input: string): Result<string, LongUrlErrorCode> {
  const text = removeEnclosure(cleanInput(input));
  if (text === '') return { ok: false, error: 'required' };
  // Checked before the patterns run, and again after a scheme is added.
  if (text.length > MAX_LONG_URL_LENGTH) return { ok: false, error: 'tooLong' };

  const longUrl = addMissingScheme(text);
  if (longUrl.length > MAX_LONG_URL_LENGTH) return { ok: false, error: 'tooLong' };
  if (!hasHttpScheme(longUrl)) {
    return { ok: false, error: hasScheme(longUrl) ? 'unsupportedScheme' : 'invalid' };
  }
  if (/\s/.test(longUrl)) return { ok: false, error: 'containsWhitespace' };
  if (parseHttpUrl(longUrl) === null) return { ok: false, error: 'invalid' };
  return { ok: true, value: longUrl };
}
