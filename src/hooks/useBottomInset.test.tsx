import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { emitKeyboardEvent } from '../../tests/support/emitKeyboardEvent';
import { useBottomInset } from './useBottomInset';

const INSETS = { top: 0, right: 0, bottom: 34, left: 0 };
const COVERED_HEIGHT = 334;
// Android reports the height without the navigation bar.
const REPORTED_HEIGHT = Platform.OS === 'ios' ? COVERED_HEIGHT : COVERED_HEIGHT - INSETS.bottom;

function renderBottomInset() {
  return renderHook(useBottomInset, {
    wrapper: ({ children }: React.PropsWithChildren) => (
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    ),
  });
}

describe('useBottomInset', () => {
  it('returns the safe area inset after the keyboard closes', () => {
    const { result } = renderBottomInset();
    emitKeyboardEvent('Show', REPORTED_HEIGHT);

    emitKeyboardEvent('Hide');

    expect(result.current).toBe(INSETS.bottom);
  });

  it('counts the safe area inset once while the keyboard is open', () => {
    const { result } = renderBottomInset();

    emitKeyboardEvent('Show', REPORTED_HEIGHT);

    expect(result.current).toBe(COVERED_HEIGHT);
  });
});
