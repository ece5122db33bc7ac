import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useBottomInset } from './useBottomInset';

const INSETS = { top: 0, right: 0, bottom: 34, left: 0 };
const COVERED_HEIGHT = 334;

function renderBottomInset() {
  return renderHook(useBottomInset, {
    wrapper: ({ children }: React.PropsWithChildren) => (
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    ),
  });
}

/** Emits the platform's event. Android reports the height without the navigation bar. */
function emitKeyboardEvent(change: 'Show' | 'Hide') {
  const isIos = Platform.OS === 'ios';
  const height = isIos ? COVERED_HEIGHT : COVERED_HEIGHT - INSETS.bottom;
  act(() =>
    DeviceEventEmitter.emit(`keyboard${isIos ? 'Will' : 'Did'}${change}`, { endCoordinates: { height } }),
  );
}

describe('useBottomInset', () => {
  it('returns the safe area inset after the keyboard closes', () => {
    const { result } = renderBottomInset();
    emitKeyboardEvent('Show');

    emitKeyboardEvent('Hide');

    expect(result.current).toBe(INSETS.bottom);
  });

  it('counts the safe area inset once while the keyboard is open', () => {
    const { result } = renderBottomInset();

    emitKeyboardEvent('Show');

    expect(result.current).toBe(COVERED_HEIGHT);
  });
});
