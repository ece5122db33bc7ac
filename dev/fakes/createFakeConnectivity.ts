import type { ConnectivityService } from '../../src/types/deviceServices';
import { createEmitter } from './createEmitter';

export interface FakeConnectivity extends ConnectivityService {
  /** Changes only what the app is told. Requests still reach the server. */
  setConnected: (isConnected: boolean) => void;
}

export function createFakeConnectivity(isInitiallyConnected = true): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let currentState = isInitiallyConnected;

  return {
    subscribe: listener => {
      listener(currentState);
      return changes.subscribe(listener);
    },
    setConnected: isConnected => {
      currentState = isConnected;
      changes.emit(isConnected);
    },
  };
}
