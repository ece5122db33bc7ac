import { waitFor } from '@testing-library/react-native';

import type { AppStore } from '../../src/store/createAppStore';
import { selectWidgetSnapshot } from '../../src/store/widgets/sharedDocumentSelectors';
import type { TestApp } from './createTestStore';

/** The first page of the list starts this refresh. Waiting for it keeps its requests out of a later step. */
export async function waitForFirstWidgetRefresh(store: AppStore) {
  await waitFor(() => expect(selectWidgetSnapshot(store.getState())).not.toBeNull(), { interval: 5 });
}

export function flushSharedDocuments({ store }: TestApp): Promise<void> {
  return store.dispatch((_dispatch, _getState, { sharedDocuments }) => sharedDocuments.flush());
}
