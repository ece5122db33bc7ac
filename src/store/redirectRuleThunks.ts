import type { Result } from '../types/errors';
import type { LinkIdentifier } from '../types/links';
import type { RedirectRule } from '../types/redirectRules';
import { isSameRuleList } from '../utils/redirectRules/redirectRules';
import { runServerRequest } from './runServerRequest';
import type { AppThunk } from './types';

interface RuleSaveOutcome {
  /** The server's rules differ from `loadedRules`, so nothing was written. */
  hasConflict: boolean;
  currentRules: RedirectRule[];
}

/** A write replaces all rules and Shlink has no conditional request, so the rules are compared just before it. */
export function saveRedirectRules(
  link: LinkIdentifier,
  loadedRules: RedirectRule[],
  nextRules: RedirectRule[],
): AppThunk<Promise<Result<RuleSaveOutcome>>> {
  return runServerRequest(async client => {
    const currentRules = await client.getRedirectRules(link);
    // An earlier attempt can have been committed without a response.
    if (isSameRuleList(currentRules, nextRules)) {
      return { hasConflict: false, currentRules };
    }
    if (!isSameRuleList(currentRules, loadedRules)) {
      return { hasConflict: true, currentRules };
    }
    return { hasConflict: false, currentRules: await client.setRedirectRules(link, nextRules) };
  });
}
