import type { Result } from '../../types/errors';
import type { RedirectCondition, RedirectRule } from '../../types/redirectRules';
import { parseLongUrl, type LongUrlErrorCode } from '../urls/parseLongUrl';
import { parseRedirectCondition, type ConditionErrors } from './parseRedirectCondition';

export interface RuleErrors {
  longUrl?: LongUrlErrorCode;
  isConditionMissing: boolean;
  /** One entry per condition. */
  conditions: ConditionErrors[];
}

/** The values of `savedRule` pass unchanged, because the server accepts more than the form does. */
export function parseRuleDraft(
  draft: RedirectRule,
  savedRule?: RedirectRule,
): Result<RedirectRule, RuleErrors> {
  const longUrl: Result<string, LongUrlErrorCode> =
    draft.longUrl === savedRule?.longUrl ? { ok: true, value: draft.longUrl } : parseLongUrl(draft.longUrl);
  const results = draft.conditions.map((condition): Result<RedirectCondition, ConditionErrors> =>
    savedRule?.conditions.includes(condition)
      ? { ok: true, value: condition }
      : parseRedirectCondition(condition),
  );
  const isConditionMissing = results.length === 0;

  if (longUrl.ok && !isConditionMissing && results.every(result => result.ok)) {
    return { ok: true, value: { longUrl: longUrl.value, conditions: results.map(result => result.value) } };
  }
  return {
    ok: false,
    error: {
      longUrl: longUrl.ok ? undefined : longUrl.error,
      isConditionMissing,
      conditions: results.map(result => (result.ok ? {} : result.error)),
    },
  };
}
