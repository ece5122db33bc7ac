import type { AppStore } from '../createAppStore';
import { selectStartupStatus } from '../sessionSlice';
import { flushStoredState } from '../storageThunks';
import { refreshWidgetSnapshot } from './widgetThunks';

/** Android's periodic headless task. The system can end the process as soon as it resolves. */
export async function runWidgetTask(store: AppStore): Promise<void> {
  try {
    await waitForStartup(store);
    await store.dispatch(refreshWidgetSnapshot());
    await store.dispatch(flushStoredState());
  } catch {
    // React Native never reports a rejected task as finished, so the worker would wait for its timeout.
  }
}

function waitForStartup(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(resolveIfStarted);
    resolveIfStarted();

    function resolveIfStarted(): void {
      if (selectStartupStatus(store.getState()) !== 'loading') {
        unsubscribe();
        resolve();
      }
    }
  });
}
