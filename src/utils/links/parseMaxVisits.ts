import { MAX_VISIT_LIMIT } from '../../constants/limits';
import type { Result } from '../../types/errors';
import { cleanAsciiInput } from '../cleanInput';

export type MaxVisitsErrorCode = 'notAnInteger' | 'outOfRange';

/** Groups of three digits with one repeated separator, which excludes a decimal such as `1.5`. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}([,.'’\s])\d{3}(?:\1\d{3})*$/;

/** The number pads of Arabic and Persian locales produce these. Both ranges start at a multiple of 16. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** A blank input gives `null`, which means no limit. */
export function parseMaxVisits(input: string): Result<number | null, MaxVisitsErrorCode> {
  const text = cleanAsciiInput(input).replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16));
  if (text === '') return { ok: true, value: null };

  const digits = GROUPED_DIGITS.test(text) ? text.replace(/\D/g, '') : text;
  if (!/^-?\d+$/.test(digits)) return { ok: false, error: 'notAnInteger' };

  const maxVisits = Number(digits);
  if (maxVisits < 1 || maxVisits > MAX_VISIT_LIMIT) return { ok: false, error: 'outOfRange' };
  return { ok: true, value: maxVisits };
}
