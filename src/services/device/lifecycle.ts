import { AppState, BackHandler, Platform } from 'react-native';

import type { LifecycleService, Unsubscribe } from '../../types/deviceServices';

/**
 * Only a return from the background counts. A system prompt makes an iOS app inactive and then active, and
 * a dialog takes an Android window's focus and then returns it.
 */
function subscribeToForeground(listener: () => void): Unsubscribe {
  let wasInBackground = AppState.currentState === 'background';

  function reportReturn(): void {
    if (!wasInBackground) return;
    wasInBackground = false;
    listener();
  }

  const stateSubscription = AppState.addEventListener('change', state => {
    if (state === 'background') wasInBackground = true;
    if (state === 'active' && Platform.OS === 'ios') reportReturn();
  });
  // Android becomes active before the window has focus, and the clipboard reads as empty until then.
  const focusSubscription =
    Platform.OS === 'android' ? AppState.addEventListener('focus', reportReturn) : null;

  return () => {
    stateSubscription.remove();
    focusSubscription?.remove();
  };
}

export const lifecycle: LifecycleService = {
  subscribeToForeground,
  closeShareSheet: () => BackHandler.exitApp(),
};
