import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useToast } from '../../contexts/ToastContext';
import { createI18n } from '../../localization/createI18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { ToastProvider } from './ToastProvider';

function ExampleScreen() {
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button label="Copy" onPress={() => showToast('Link copied')} />
      <Button label="Delete" onPress={() => showToast('Link deleted')} />
      <Button label="Open" onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} title="QR code" onClose={() => setIsSheetOpen(false)}>
        <Button label="Save image" onPress={() => showToast('Image saved')} />
      </Sheet>
    </>
  );
}

function renderExampleScreen() {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <I18nextProvider i18n={createI18n('en')}>
        <ToastProvider>
          <ExampleScreen />
        </ToastProvider>
      </I18nextProvider>
    </SafeAreaInsetsContext>,
  );
}

/** root-siblings applies each change in a timeout of 0 ms, which the second step runs. */
function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
  act(() => jest.advanceTimersByTime(0));
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  advanceTime(0);
}

describe('ToastProvider', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    renderExampleScreen();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('replaces the visible toast', () => {
    pressButton('Copy');
    pressButton('Delete');

    expect(screen.getByRole('alert', { name: 'Link deleted' })).toBeOnTheScreen();
    expect(screen.queryByText('Link copied')).not.toBeOnTheScreen();
  });

  it('announces the message', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    pressButton('Copy');

    expect(announce.mock.calls).toEqual([['Link copied']]);
  });

  it('hides the toast after 3 seconds', () => {
    pressButton('Copy');

    advanceTime(3_000);

    expect(screen.queryByText('Link copied')).not.toBeOnTheScreen();
  });

  it('gives a repeated message its full duration', () => {
    pressButton('Copy');
    advanceTime(2_000);

    pressButton('Copy');
    advanceTime(2_000);

    expect(screen.getByText('Link copied')).toBeOnTheScreen();
  });

  it('shows the toast inside an open sheet', () => {
    pressButton('Open');

    pressButton('Save image');

    expect(within(screen.getByLabelText('QR code')).getByText('Image saved')).toBeOnTheScreen();
  });

  it('keeps the toast when its sheet closes', () => {
    pressButton('Open');
    pressButton('Save image');

    pressButton('Dismiss');

    expect(screen.getByText('Image saved')).toBeOnTheScreen();
  });

  it('cancels its timeout on unmount', () => {
    pressButton('Copy');

    screen.unmount();
    advanceTime(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});
