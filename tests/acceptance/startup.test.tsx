import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createAppStore } from '../../src/store/createAppStore';
import { createConnectedStore, createTestStore, terminateApp } from '../support/createTestStore';
import { answerDialog, renderApp } from '../support/renderApp';
import { findServerPill, getStoredCredentials } from '../support/servers';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

async function createUsedDevice() {
  return terminateApp(await createConnectedStore(server));
}

async function launchApp(services) {
  return renderApp(await createTestStore(services));
}

it('deletes the keys of an earlier install', async () => {
  const services = createFakeDeviceServices();
  services.secureStorage.entries.set('com.linkperch.server.earlier', '{"apiKey":"earlier-key"}');

  const app = await launchApp(services);

  expect(getStoredCredentials(app)).toEqual([]);
});

it('does not show onboarding while a slow read is pending', async () => {
  const services = await createUsedDevice();
  services.keyValueStorage.readDelayMs = 50;

  await renderApp({ services, store: createAppStore(services), actions: [] });

  expect(screen.queryByText('Connect your server')).not.toBeOnTheScreen();
  expect(await findServerPill('Homelab')).toBeOnTheScreen();
});

it('starts connected although the saved copy is damaged', async () => {
  const services = await createUsedDevice();
  services.keyValueStorage.entries.set('persist:links', '{"entities":');

  await launchApp(services);

  expect(await findServerPill('Homelab')).toBeOnTheScreen();
});

describe('unreadable storage', () => {
  async function launchWithUnreadableStorage() {
    const services = await createUsedDevice();
    services.keyValueStorage.failsReads = true;
    return launchApp(services);
  }

  it('is not mistaken for a first launch', async () => {
    const app = await launchWithUnreadableStorage();

    expect(screen.getByText('Can’t open your saved servers')).toBeOnTheScreen();
    expect(getStoredCredentials(app)).toHaveLength(1);
  });

  it('offers no way to erase servers that may be intact', async () => {
    await launchWithUnreadableStorage();

    expect(screen.queryByText('Start over')).not.toBeOnTheScreen();
  });

  it('opens the saved server on Retry once it is readable', async () => {
    const { services } = await launchWithUnreadableStorage();
    services.keyValueStorage.failsReads = false;

    fireEvent.press(screen.getByText('Retry'));

    expect(await findServerPill('Homelab')).toBeOnTheScreen();
  });
});

describe('damaged servers', () => {
  async function pressStartOver() {
    const services = await createUsedDevice();
    services.keyValueStorage.entries.set('persist:servers', '{"profiles":');
    const app = await launchApp(services);
    fireEvent.press(screen.getByText('Start over'));
    return app;
  }

  it('are kept unless starting over is confirmed', async () => {
    const app = await pressStartOver();

    await answerDialog(app, false);

    expect(screen.getByText('Your saved servers are damaged')).toBeOnTheScreen();
    expect(getStoredCredentials(app)).toHaveLength(1);
  });

  it('are deleted with their keys when starting over', async () => {
    const app = await pressStartOver();

    await answerDialog(app, true);

    expect(await screen.findByText('Connect your server')).toBeOnTheScreen();
    expect(getStoredCredentials(app)).toEqual([]);
  });
});

describe('an exception in a screen', () => {
  async function launchWithException() {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const services = await createUsedDevice();
    jest.spyOn(services.lifecycle, 'subscribeToForeground').mockImplementationOnce(() => {
      throw new Error('subscribeToForeground failed');
    });
    await launchApp(services);
  }

  it('shows the recovery screen', async () => {
    await launchWithException();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to the saved server on Restart', async () => {
    await launchWithException();

    fireEvent.press(screen.getByText('Restart'));

    expect(await findServerPill('Homelab')).toBeOnTheScreen();
  });
});
