import { useCallback, useEffect, useMemo, useState } from 'react';

import { selectSyncCount } from '../store/sessionSlice';
import type { AppThunk } from '../store/types';
import type { Result, ShlinkError } from '../types/errors';
import { useAppDispatch, useAppSelector } from './useAppStore';

export type RequestThunkFactory<Value> = (signal: AbortSignal) => AppThunk<Promise<Result<Value>>>;

export interface RequestState<Value> {
  /** The latest successful response. It stays during a reload and after a failed one. */
  data: Value | undefined;
  /** `null` while loading. */
  error: ShlinkError | null;
  isLoading: boolean;
  reload: () => void;
}

interface Attempt<Value> {
  createThunk: RequestThunkFactory<Value>;
}

interface Outcome<Value> {
  attempt: Attempt<Value>;
  data: Value | undefined;
  error: ShlinkError | null;
}

/**
 * Runs a request on mount, on every sync and when `createThunk` or `input` changes, so both must be memoized.
 * Starting a request aborts the previous one, and so does unmounting.
 */
export function useRequest<Value>(
  createThunk: RequestThunkFactory<Value>,
  input?: unknown,
): RequestState<Value> {
  const dispatch = useAppDispatch();
  const syncCount = useAppSelector(selectSyncCount);
  const [reloadCount, setReloadCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value>>();
  const attempt = useMemo(
    () => ({ createThunk, input, syncCount, reloadCount }),
    [createThunk, input, syncCount, reloadCount],
  );

  useEffect(() => {
    const abortController = new AbortController();
    void dispatch(attempt.createThunk(abortController.signal)).then(result => {
      if (result.ok) {
        setOutcome({ attempt, data: result.value, error: null });
      } else if (result.error.kind !== 'cancelled') {
        setOutcome(previous => ({ attempt, data: getRetainedData(previous, attempt), error: result.error }));
      }
    });
    return () => abortController.abort();
  }, [attempt, dispatch]);

  const reload = useCallback(() => setReloadCount(count => count + 1), []);
  const isLoading = outcome?.attempt !== attempt;
  return {
    data: getRetainedData(outcome, attempt),
    error: isLoading ? null : outcome.error,
    isLoading,
    reload,
  };
}

/** The data of another request, such as the previous link's, is not retained. */
function getRetainedData<Value>(
  outcome: Outcome<Value> | undefined,
  attempt: Attempt<Value>,
): Value | undefined {
  return outcome?.attempt.createThunk === attempt.createThunk ? outcome.data : undefined;
}
