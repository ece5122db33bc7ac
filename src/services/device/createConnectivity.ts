import { addEventListener, configure } from '@react-native-community/netinfo';

import type { ConnectivityService } from '../../types/deviceServices';

export function createConnectivity(): ConnectivityService {
  // The default reachability check requests a Google address every minute.
  configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state is `null`. It counts as connected, so that requests are still attempted.
    subscribe: listener => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
