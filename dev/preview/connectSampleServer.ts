import type { AppStore } from '../../src/store/createAppStore';
import { saveServer } from '../../src/store/serverThunks';
import { selectStartupStatus } from '../../src/store/sessionSlice';
import { DEFAULT_VERSION, TEST_API_KEY } from '../server/constants';

export function waitForStartup(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (selectStartupStatus(store.getState()) === 'loading') return;
      unsubscribe();
      resolve();
    });
  });
}

/** Sends no request, so that the app can also start connected to a server that is failing. */
export async function connectSampleServer(store: AppStore, baseUrl: string): Promise<void> {
  await waitForStartup(store);
  await store.dispatch(
    saveServer(
      { name: 'Homelab', baseUrl, version: DEFAULT_VERSION },
      { apiKey: TEST_API_KEY, customHeaders: {} },
    ),
  );
}
