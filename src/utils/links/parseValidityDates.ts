import type { Result } from '../../types/errors';
import type { LinkFields } from '../../types/links';

export type ValidUntilErrorCode = 'notInFuture' | 'notAfterStart';
export type ValidSinceErrorCode = 'notBeforeEnd';

type ValidityPeriod = Pick<LinkFields, 'validSince' | 'validUntil'>;

function isEmptyPeriod({ validSince, validUntil }: ValidityPeriod): boolean {
  return validSince !== null && validUntil !== null && Date.parse(validSince) >= Date.parse(validUntil);
}

export function parseValidUntil(
  period: ValidityPeriod,
  now: Date,
): Result<string | null, ValidUntilErrorCode> {
  if (period.validUntil !== null && Date.parse(period.validUntil) <= now.getTime()) {
    return { ok: false, error: 'notInFuture' };
  }
  return isEmptyPeriod(period)
    ? { ok: false, error: 'notAfterStart' }
    : { ok: true, value: period.validUntil };
}

/** A start in the past is valid: the link works at once. */
export function parseValidSince(period: ValidityPeriod): Result<string | null, ValidSinceErrorCode> {
  return isEmptyPeriod(period)
    ? { ok: false, error: 'notBeforeEnd' }
    : { ok: true, value: period.validSince };
}
