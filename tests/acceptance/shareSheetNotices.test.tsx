import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createAppStore } from '../../src/store/createAppStore';
import { createConnectedStore, createTestStore, terminateApp } from '../support/createTestStore';
import { setUpFakeServer } from '../support/setUpFakeServer';
import { renderConnectedShareSheet, renderShareSheet, SHARED_URL } from '../support/shareSheet';

const server = setUpFakeServer();

describe('without a form', () => {
  it('shows a skeleton until the saved servers are read', async () => {
    const services = await terminateApp(await createConnectedStore(server));

    renderShareSheet({ services, store: createAppStore(services) });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(await screen.findByText('Shorten')).toBeOnTheScreen();
  });

  it('asks to connect a server on a fresh install', async () => {
    renderShareSheet(await createTestStore());

    expect(screen.getByText('Open the app to connect a server')).toBeOnTheScreen();
  });

  it('recovers with Retry from unreadable storage', async () => {
    const services = await terminateApp(await createConnectedStore(server));
    services.keyValueStorage.failsReads = true;
    renderShareSheet(await createTestStore(services));
    services.keyValueStorage.failsReads = false;

    fireEvent.press(screen.getByText('Retry'));

    expect(await screen.findByText('Shorten')).toBeOnTheScreen();
  });

  it('refers to the app when the saved servers are damaged', async () => {
    const services = createFakeDeviceServices();
    await services.keyValueStorage.setItem('persist:servers', '{"profiles":');

    renderShareSheet(await createTestStore(services));

    expect(screen.getByText(/^Open the app to start over/)).toBeOnTheScreen();
  });

  it.each([
    ['empty text', '', 'No link found'],
    ['text without a URL', 'Feed the starter', 'No link found'],
    ['a script URL', 'javascript:alert(1)', 'No link found'],
    ['a URL of 2,001 characters', 'https://example.com/'.padEnd(2_001, 'a'), 'This link is too long'],
    ['text of 100,001 characters', `${SHARED_URL} `.padEnd(100_001, 'a'), 'This text is too long'],
  ])('refuses %s', async (_description, sharedText, expectedTitle) => {
    await renderConnectedShareSheet(server, { sharedText });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText('Shorten')).not.toBeOnTheScreen();
  });

  it('shows a notice after a rendering error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { services } = await renderConnectedShareSheet(server);
    jest.spyOn(services.haptics, 'playLightImpact').mockImplementation(() => {
      throw new Error('playLightImpact failed');
    });

    fireEvent.press(screen.getByText('Shorten'));

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });
});
