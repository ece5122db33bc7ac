import { loadServerTotals, loadTopLinks } from '../statsThunks';
import type { AppThunk } from '../types';

/** Resolves when the shared document middleware has written the snapshot. A failure keeps the previous one. */
export function refreshWidgetSnapshot(signal?: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sharedDocuments }) => {
    await Promise.all([dispatch(loadServerTotals(signal)), dispatch(loadTopLinks(signal))]);
    await sharedDocuments.flush();
  };
}
