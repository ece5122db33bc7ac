import { waitFor } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import {
  connectServer,
  createConnectedStore,
  createTestStore,
  terminateApp,
} from '../../tests/support/createTestStore';
import { setUpFakeServer } from '../../tests/support/setUpFakeServer';
import { waitForFirstWidgetRefresh } from '../../tests/support/widgets';
import { loadLinkList } from './linkReadThunks';
import { selectVisibleLinks } from './linkSelectors';
import { readServerCredentials } from './serverCredentials';
import { selectActiveServer, selectServers } from './serversSlice';
import { removeServer, saveServer, switchServer } from './serverThunks';
import { selectHasUnsavedChanges } from './sessionSlice';

const homelabServer = setUpFakeServer({ apiKey: 'homelab-key' });
const workServer = setUpFakeServer({ apiKey: 'work-key' });
const { signal } = new AbortController();

const NEW_DETAILS = { name: 'New', baseUrl: 'https://new.example', version: '5.1.9' };
const NEW_CREDENTIALS = { apiKey: 'new-key', customHeaders: {} };

/** Saves Homelab, then Work, which stays active and has one cached link. */
async function createStoreWithTwoServers() {
  workServer.addLink({ shortCode: 'work-link' });
  const app = await createConnectedStore(homelabServer);
  await connectServer(app, workServer, { name: 'Work' });
  await app.store.dispatch(loadLinkList(signal));
  await waitForFirstWidgetRefresh(app.store);
  await app.store.dispatch((_dispatch, _getState, { persistence }) => persistence.flush());
  const [homelab, work] = selectServers(app.store.getState());
  return { ...app, homelab, work };
}

async function readKeysByServerName({ store, services }) {
  const entries = selectServers(store.getState()).map(async profile => [
    profile.name,
    (await readServerCredentials(services.secureStorage, profile))?.apiKey,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

const OPERATIONS = {
  add: () => saveServer(NEW_DETAILS, NEW_CREDENTIALS),
  replace: ({ work }) => saveServer(NEW_DETAILS, NEW_CREDENTIALS, work),
  remove: ({ work }) => removeServer(work),
  switch: ({ homelab }) => switchServer(homelab.id),
};

it('aborts the requests of the previous server on a switch', async () => {
  const app = await createStoreWithTwoServers();
  workServer.clearRequests();
  workServer.holdRequests({});
  const load = app.store.dispatch(loadLinkList(signal));
  await waitFor(() => expect(workServer.requests).toHaveLength(1));

  app.store.dispatch(switchServer(app.homelab.id));

  expect(await load).toEqual({ ok: false, error: { kind: 'cancelled' } });
});

it('deletes the key of a replaced server', async () => {
  const app = await createStoreWithTwoServers();

  await app.store.dispatch(OPERATIONS.replace(app));

  expect(app.services.secureStorage.entries.get(app.work.apiKeyRef)).toBeUndefined();
});

it('keeps the active server when another one is replaced', async () => {
  const app = await createStoreWithTwoServers();

  await app.store.dispatch(saveServer(NEW_DETAILS, NEW_CREDENTIALS, app.homelab));

  expect(selectActiveServer(app.store.getState())?.name).toBe('Work');
});

describe.each(Object.keys(OPERATIONS))('termination during %s', operation => {
  describe.each([0, 1, 2, 3, 4, 5])('after %i writes', writeCount => {
    async function relaunchAfterTermination() {
      const app = await createStoreWithTwoServers();
      app.services.stopAfterWrites(writeCount);
      // A terminated operation never settles, so it cannot be awaited.
      jest.useFakeTimers();
      void app.store.dispatch(OPERATIONS[operation](app));
      await jest.advanceTimersByTimeAsync(1_000);
      jest.useRealTimers();
      return createTestStore(createFakeDeviceServices({ storedEntries: app.services.storedEntries }));
    }

    it('leaves the other server with its key', async () => {
      expect(await readKeysByServerName(await relaunchAfterTermination())).toMatchObject({
        Homelab: 'homelab-key',
      });
    });

    it('shows no cached link under another server', async () => {
      const state = (await relaunchAfterTermination()).store.getState();

      const permittedLinkCount = selectActiveServer(state)?.name === 'Work' ? 1 : 0;
      expect(selectVisibleLinks(state).length).toBeLessThanOrEqual(permittedLinkCount);
    });
  });
});

describe.each(['add', 'replace', 'remove'])('a keychain failure during %s', operation => {
  it('is reported and changes no server', async () => {
    const app = await createStoreWithTwoServers();
    app.services.secureStorage.failsWrites = true;

    const result = await app.store.dispatch(OPERATIONS[operation](app));

    expect(result).toEqual({ ok: false, error: 'keychainFailed' });
    expect(await readKeysByServerName(app)).toEqual({ Homelab: 'homelab-key', Work: 'work-key' });
  });
});

describe.each(['add', 'replace'])('a storage failure during %s', operation => {
  async function runWithFailingStorage() {
    const app = await createStoreWithTwoServers();
    // redux-persist logs a failed cache write in development builds.
    jest.spyOn(console, 'error').mockImplementation();
    app.services.keyValueStorage.failsWrites = true;
    await app.store.dispatch(OPERATIONS[operation](app));
    return app;
  }

  it('is reported', async () => {
    const { store } = await runWithFailingStorage();

    expect(selectHasUnsavedChanges(store.getState())).toBe(true);
  });

  it('leaves the earlier servers with their keys for the next launch', async () => {
    const relaunchedApp = await createTestStore(await terminateApp(await runWithFailingStorage()));

    expect(await readKeysByServerName(relaunchedApp)).toEqual({ Homelab: 'homelab-key', Work: 'work-key' });
  });
});
