import { MAX_API_KEY_LENGTH } from '../../constants/limits';
import type { Result } from '../../types/errors';
import { cleanAsciiInput } from '../cleanInput';
import { isValidHeaderValue } from './isValidHeaderValue';

export type ApiKeyErrorCode = 'required' | 'tooLong' | 'invalidCharacters';

export function parseApiKey(input: string): Result<string, ApiKeyErrorCode> {
  // `shlink api-key:generate` prints the key in double quotes, which are easily copied with it.
  const apiKey = cleanAsciiInput(input)
    .replace(/^"(.*)"$/, '$1')
    .trim();
  if (apiKey === '') return { ok: false, error: 'required' };
  if (apiKey.length > MAX_API_KEY_LENGTH) return { ok: false, error: 'tooLong' };
  if (!isValidHeaderValue(apiKey)) return { ok: false, error: 'invalidCharacters' };
  return { ok: true, value: apiKey };
}
