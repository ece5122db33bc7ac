import { useCallback } from 'react';

import { runServerRequest, type ServerRequest } from '../store/runServerRequest';
import { useRequest, type RequestState } from './useRequest';

/** Loads data that one screen needs and no slice holds. `request` must be memoized or a module-level function. */
export function useServerRequest<Value>(
  request: ServerRequest<Value>,
  { isSlowQuery = false } = {},
): RequestState<Value> {
  return useRequest(
    useCallback(signal => runServerRequest(request, { signal, isSlowQuery }), [request, isSlowQuery]),
  );
}
