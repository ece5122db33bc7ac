import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createConnectedStore, createTestStore, terminateApp } from '../../tests/support/createTestStore';
import { setUpFakeServer } from '../../tests/support/setUpFakeServer';
import { loadLinkList } from './linkReadThunks';
import { selectVisibleLinks } from './linkSelectors';
import { selectServers } from './serversSlice';
import { selectStartupStatus } from './sessionSlice';
import { selectSettings, settingsChanged } from './settingsSlice';
import { discardDamagedServers, restoreStoredState } from './startupThunks';

const server = setUpFakeServer();
const EARLIER_INSTALL_KEY = 'com.linkperch.server.earlier';

/** A device on which the app has saved one server, one setting and one link. */
async function createUsedDevice() {
  server.addLink({ shortCode: 'sale' });
  const app = await createConnectedStore(server);
  app.store.dispatch(settingsChanged({ theme: 'dark' }));
  await app.store.dispatch(loadLinkList(new AbortController().signal));
  return terminateApp(app);
}

function getUserData({ store, services }) {
  return {
    serverNames: selectServers(store.getState()).map(({ name }) => name),
    keyCount: [...services.secureStorage.entries.keys()].length,
    theme: selectSettings(store.getState()).theme,
  };
}

const INTACT_USER_DATA = { serverNames: ['Homelab'], keyCount: 1, theme: 'dark' };

it('restores the saved copy of the links', async () => {
  const { store } = await createTestStore(await createUsedDevice());

  expect(selectVisibleLinks(store.getState())).toMatchObject([{ shortCode: 'sale' }]);
});

describe.each(['persist:links', 'persist:stats'])('with a damaged %s entry', storageKey => {
  it.each(['{"entities":"{', 'null', '{"entities":"[1]","series":"7"}'])(
    'keeps the user data for %s',
    async value => {
      const services = await createUsedDevice();
      services.keyValueStorage.entries.set(storageKey, value);

      expect(getUserData(await createTestStore(services))).toEqual(INTACT_USER_DATA);
    },
  );
});

it('discards a cache that belongs to another server', async () => {
  const services = await createUsedDevice();
  const storedLinks = JSON.parse(services.keyValueStorage.entries.get('persist:links'));
  services.keyValueStorage.entries.set(
    'persist:links',
    JSON.stringify({ ...storedLinks, serverId: '"other"' }),
  );

  const { store } = await createTestStore(services);

  expect(selectVisibleLinks(store.getState())).toEqual([]);
});

it('keeps the user data when a read takes a minute', async () => {
  const services = await createUsedDevice();
  services.keyValueStorage.readDelayMs = 60_000;
  jest.useFakeTimers();
  const launch = createTestStore(services);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(getUserData(await launch)).toEqual(INTACT_USER_DATA);
});

describe('when the storage cannot be read', () => {
  it('writes nothing', async () => {
    const services = await createUsedDevice();
    services.keyValueStorage.failsReads = true;

    const app = await createTestStore(services);
    await terminateApp(app);

    expect(selectStartupStatus(app.store.getState())).toBe('unreadable');
    expect(services.keyValueStorage.writeCount + services.secureStorage.writeCount).toBe(0);
  });

  it('restores the user data on a retry', async () => {
    const services = await createUsedDevice();
    services.keyValueStorage.failsReads = true;
    const app = await createTestStore(services);
    services.keyValueStorage.failsReads = false;

    await app.store.dispatch(restoreStoredState());

    expect(getUserData(app)).toEqual(INTACT_USER_DATA);
  });
});

describe('when the stored servers are damaged', () => {
  async function launchWithDamagedServers() {
    const services = await createUsedDevice();
    services.keyValueStorage.entries.set('persist:servers', '{"profiles":');
    return createTestStore(services);
  }

  it('does not start as a fresh install', async () => {
    const { store } = await launchWithDamagedServers();

    expect(selectStartupStatus(store.getState())).toBe('damaged');
  });

  it('starts over without the servers and their keys on request', async () => {
    const app = await launchWithDamagedServers();

    await app.store.dispatch(discardDamagedServers());

    expect(getUserData(app)).toEqual({ serverNames: [], keyCount: 0, theme: 'dark' });
  });
});

describe('keychain items of an earlier install', () => {
  it('are deleted on the first launch', async () => {
    const services = createFakeDeviceServices();
    services.secureStorage.entries.set(EARLIER_INSTALL_KEY, '{}');

    await createTestStore(services);

    expect(services.secureStorage.entries.get(EARLIER_INSTALL_KEY)).toBeUndefined();
  });

  it('are not looked for on a later launch', async () => {
    const services = await createUsedDevice();
    services.secureStorage.entries.set(EARLIER_INSTALL_KEY, '{}');

    await createTestStore(services);

    expect(services.secureStorage.entries.get(EARLIER_INSTALL_KEY)).toBe('{}');
  });

  it('do not include the key of a saved server whose install marker is missing', async () => {
    const services = await createUsedDevice();
    services.keyValueStorage.entries.delete('installMarker');

    expect(getUserData(await createTestStore(services))).toEqual(INTACT_USER_DATA);
  });
});
