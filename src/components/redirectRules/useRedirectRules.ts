import { useCallback, useState } from 'react';

import { useFocusedRequest } from '../../hooks/useFocusedRequest';
import type { RequestState, RequestThunkFactory } from '../../hooks/useRequest';
import { runServerRequest } from '../../store/runServerRequest';
import type { LinkIdentifier } from '../../types/links';
import type { RedirectRule } from '../../types/redirectRules';

interface RedirectRulesState extends Omit<RequestState<RedirectRule[]>, 'data'> {
  /** `null` until the first response. */
  rules: RedirectRule[] | null;
  setRules: (rules: RedirectRule[]) => void;
}

/** Reloads whenever the screen regains focus, and keeps the last rules meanwhile. */
export function useRedirectRules({ domain, shortCode }: LinkIdentifier): RedirectRulesState {
  const [rules, setRules] = useState<RedirectRule[] | null>(null);
  const loadRules = useCallback<RequestThunkFactory<RedirectRule[]>>(
    signal => async dispatch => {
      const result = await dispatch(
        runServerRequest(client => client.getRedirectRules({ domain, shortCode }), { signal }),
      );
      if (result.ok) {
        setRules(result.value);
      }
      return result;
    },
    [domain, shortCode],
  );
  const { error, isLoading, reload } = useFocusedRequest(loadRules);
  return { rules, setRules, error, isLoading, reload };
}
