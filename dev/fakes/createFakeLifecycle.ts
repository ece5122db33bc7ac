import type { LifecycleService } from '../../src/types/deviceServices';
import { createEmitter } from './createEmitter';

export interface FakeLifecycle extends LifecycleService {
  closedShareSheetCount: number;
  emitForeground: () => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundEvents = createEmitter();

  const lifecycle: FakeLifecycle = {
    closedShareSheetCount: 0,
    subscribeToForeground: foregroundEvents.subscribe,
    emitForeground: () => foregroundEvents.emit(),
    closeShareSheet: () => {
      lifecycle.closedShareSheetCount += 1;
    },
  };
  return lifecycle;
}
