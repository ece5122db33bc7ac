import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/**
 * Returns the height that the keyboard or the home bar covers at the bottom of the window.
 * Unlike `KeyboardAvoidingView`, it needs no offset for a header or an iOS modal's top gap.
 */
export function useBottomInset(): number {
  const safeAreaInset = useSafeAreaInsets().bottom;
  const [keyboardHeight, setKeyboardHeight] = useState(getKeyboardHeight);
  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    const showSubscription = Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', event => {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardHeight(event.endCoordinates.height);
    });
    const hideSubscription = Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', event => {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardHeight(0);
    });
    return () => {
      showSubscription.remove();
      hideSubscription.remove();
    };
  }, [isIos]);

  // The keyboard height includes the home bar on iOS and excludes the navigation bar on Android.
  return isIos ? Math.max(keyboardHeight, safeAreaInset) : keyboardHeight + safeAreaInset;
}
