import type { AppThunk } from './types';

export function retryFailedWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.retryFailedWrites();
}

export function flushStoredState(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}
