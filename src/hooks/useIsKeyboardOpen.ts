import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from './useBottomInset';

export function useIsKeyboardOpen(): boolean {
  return useBottomInset() > useSafeAreaInsets().bottom;
}
