import { useIsFocused } from '@react-navigation/native';

import { CANCELLED } from '../constants/results';
import type { AppThunk } from '../store/types';
import type { Result } from '../types/errors';
import { useRequest, type RequestState, type RequestThunkFactory } from './useRequest';

function skipRequest(): AppThunk<Promise<Result<never>>> {
  return () => Promise.resolve(CANCELLED);
}

/**
 * Like `useRequest`, but it aborts when the screen loses focus and runs again when it regains it.
 * With `null` it sends nothing. An inactive request reports `isLoading` and no error.
 */
export function useFocusedRequest<Value>(
  createThunk: RequestThunkFactory<Value> | null,
  input?: unknown,
): RequestState<Value> {
  const isFocused = useIsFocused();
  return useRequest<Value>(isFocused && createThunk ? createThunk : skipRequest, input);
}
