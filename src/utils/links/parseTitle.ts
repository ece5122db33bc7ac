import { MAX_TITLE_BYTES } from '../../constants/limits';
import type { Result } from '../../types/errors';
import { cleanInput } from '../cleanInput';
import { getUtf8ByteCount } from '../getUtf8ByteCount';

export type TitleErrorCode = 'tooLong';

/** A blank input gives `null`, because the server stores an empty string as a title. */
export function parseTitle(input: string): Result<string | null, TitleErrorCode> {
  const title = cleanInput(input).replace(/[\t\n\r]+/g, ' ');
  if (getUtf8ByteCount(title) > MAX_TITLE_BYTES) return { ok: false, error: 'tooLong' };
  return { ok: true, value: title === '' ? null : title };
}
