import { MAX_INCOMING_TEXT_LENGTH } from '../../constants/limits';
import type { Result } from '../../types/errors';
import { cleanInput } from '../cleanInput';
import { parseLongUrl } from './parseLongUrl';

type ExtractUrlErrorCode = 'notFound' | 'textTooLong' | 'urlTooLong';

/** CJK prose has no spaces, so its punctuation ends a URL, as do quotes and angle brackets. */
const URL_CANDIDATE = /(?:https?:\/\/|\bwww\.)[^\s<>"`“”„«»…、。〈-】〔-〛！（），：；？]+/gi;
const ADDRESS_WITH_PATH = /^[^\s/]+\/\S*$/;
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';
const TRAILING_PUNCTUATION = ".,;:!?'’*([{";

/** Keeps the brackets of `/wiki/Perch_(fish)` and drops those of `(https://example.com)`. */
function truncateAtUnbalancedBracket(candidate: string): string {
  let depth = 0;
  for (let index = 0; index < candidate.length; index += 1) {
    if (OPENING_BRACKETS.includes(candidate.charAt(index))) depth += 1;
    if (CLOSING_BRACKETS.includes(candidate.charAt(index))) depth -= 1;
    if (depth < 0) return candidate.slice(0, index);
  }
  return candidate;
}

/** A loop, because a regular expression anchored at the end takes quadratic time on repeated punctuation. */
function trimTrailingPunctuation(candidate: string): string {
  let endIndex = candidate.length;
  while (endIndex > 0 && TRAILING_PUNCTUATION.includes(candidate.charAt(endIndex - 1))) endIndex -= 1;
  return candidate.slice(0, endIndex);
}

/** Candidates with a scheme come first: in `www.example.com: https://example.com/a` the first is a title. */
function findCandidates(text: string): string[] {
  const matches = text.match(URL_CANDIDATE) ?? (ADDRESS_WITH_PATH.test(text) ? [text] : []);
  const candidates = matches.map(match => trimTrailingPunctuation(truncateAtUnbalancedBracket(match)));
  const startsWithWww = (candidate: string): boolean => /^www\./i.test(candidate);
  return [...candidates.filter(candidate => !startsWithWww(candidate)), ...candidates.filter(startsWithWww)];
}

/** Returns the first http(s) URL in shared or copied text. */
export function extractUrl(text: string): Result<string, ExtractUrlErrorCode> {
  if (text.length > MAX_INCOMING_TEXT_LENGTH) return { ok: false, error: 'textTooLong' };

  for (const candidate of findCandidates(cleanInput(text))) {
    const result = parseLongUrl(candidate);
    if (result.ok) return result;
    if (result.error === 'tooLong') return { ok: false, error: 'urlTooLong' };
  }
  return { ok: false, error: 'notFound' };
}
