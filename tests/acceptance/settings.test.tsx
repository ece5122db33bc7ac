import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, StatusBar } from 'react-native';

import { selectSettings } from '../../src/store/settingsSlice';
import { palettes } from '../../src/styles/palette';
import { OFFLINE_NOTICE } from '../support/linkList';
import { relaunchApp, renderConnectedApp } from '../support/renderApp';
import { openSettings } from '../support/servers';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

async function renderSettings(options = {}) {
  const app = await renderConnectedApp(server, options);
  await openSettings();
  return app;
}

describe.each([
  ['Copy after creating', 'autoCopy'],
  ['Detect links on clipboard', 'clipboardDetect'],
])('the switch "%s"', (label, settingName) => {
  it('is on by default', async () => {
    await renderSettings();

    // `toBeChecked` does not know Android's native switch.
    expect(screen.getByLabelText(label)).toHaveProp(Platform.select({ ios: 'value', android: 'on' }), true);
  });

  it('is toggled by a press on its label', async () => {
    const { store } = await renderSettings();

    fireEvent.press(screen.getByText(label));

    expect(selectSettings(store.getState())[settingName]).toBe(false);
  });

  it('passes its label to the native control', async () => {
    await renderSettings();

    expect(screen.getByLabelText(label)).toHaveProp('accessibilityLabel', label);
  });

  it('stays off after a relaunch', async () => {
    const app = await renderSettings();

    fireEvent(screen.getByLabelText(label), 'valueChange', false);
    const { store } = await relaunchApp(app);

    expect(selectSettings(store.getState())[settingName]).toBe(false);
  });
});

describe('the appearance', () => {
  it.each([
    ['Dark', 'light', 'dark'],
    ['Light', 'dark', 'light'],
  ])('"%s" overrides a %s phone', async (label, phoneScheme, expectedScheme) => {
    await renderSettings({ colorScheme: phoneScheme });

    fireEvent.press(screen.getByText(label));

    expect(screen.getByText('Nothing is tracked')).toHaveStyle({ color: palettes[expectedScheme].text });
  });

  it('follows the phone by default', async () => {
    const { services } = await renderSettings();

    act(() => services.appearance.setSystemColorScheme('dark'));

    expect(screen.getByText('Nothing is tracked')).toHaveStyle({ color: palettes.dark.text });
  });

  it('applies to the status bar', async () => {
    await renderSettings();

    fireEvent.press(screen.getByText('Dark'));

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it('applies to native dialogs, also after a relaunch', async () => {
    const app = await renderSettings();

    fireEvent.press(screen.getByText('Dark'));
    const { services } = await relaunchApp(app);

    expect(services.appearance.getPreference()).toBe('dark');
  });
});

it.each([
  ['English', 'en'],
  ['Deutsch', 'de'],
  ['Español', 'es'],
])('stores the language %s', async (name, language) => {
  const app = await renderSettings();

  fireEvent.press(screen.getByText('Language'));
  fireEvent.press(await screen.findByText(name));
  const { store } = await relaunchApp(app);

  expect(selectSettings(store.getState()).language).toBe(language);
});

it('shows the app version', async () => {
  const { services } = await renderSettings();

  expect(screen.getByText(services.appVersion)).toBeOnTheScreen();
});

it('shows no offline bar, because it has no saved copy', async () => {
  await renderSettings({ isConnected: false });

  expect(screen.queryByText(OFFLINE_NOTICE)).not.toBeOnTheScreen();
});

describe('a setting that the storage refused', () => {
  const NOTICE = /couldn’t be saved on this phone/;

  async function changeSettingWithFailingStorage() {
    // Offline, no response causes a cache write, whose failure redux-persist would log.
    const app = await renderSettings({ isConnected: false });
    app.services.keyValueStorage.failsWrites = true;
    fireEvent.press(screen.getByText('Dark'));
    await screen.findByText(NOTICE);
    app.services.keyValueStorage.failsWrites = false;
    return app;
  }

  it.each([
    ['Retry', () => fireEvent.press(screen.getByText('Retry'))],
    ['a return to the foreground', services => act(() => services.lifecycle.emitForeground())],
  ])('is stored by %s', async (_trigger, triggerWrite) => {
    const app = await changeSettingWithFailingStorage();

    triggerWrite(app.services);
    await waitFor(() => expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen());
    const { store } = await relaunchApp(app);

    expect(selectSettings(store.getState()).theme).toBe('dark');
  });
});
