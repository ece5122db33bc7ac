import type { LinkingService } from '../../src/types/deviceServices';
import { createEmitter } from './createEmitter';

export interface FakeLinking extends LinkingService {
  initialUrl: string | null;
  openedUrls: string[];
  failsToOpen: boolean;
  emitUrl: (url: string) => void;
}

export function createFakeLinking(initialUrl: string | null = null): FakeLinking {
  const urlEvents = createEmitter<string>();

  const linking: FakeLinking = {
    initialUrl,
    openedUrls: [],
    failsToOpen: false,
    getInitialUrl: () => Promise.resolve(linking.initialUrl),
    subscribeToUrls: urlEvents.subscribe,
    emitUrl: urlEvents.emit,
    openUrl: url => {
      if (linking.failsToOpen) return Promise.reject(new Error(`No app can open url ${url}`));
      linking.openedUrls.push(url);
      return Promise.resolve();
    },
  };
  return linking;
}
