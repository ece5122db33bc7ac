import { waitFor } from '@testing-library/react-native';

import {
  createFakeDeviceServices,
  type FakeDeviceOptions,
  type FakeDeviceServices,
} from '../../dev/fakes/createFakeDeviceServices';
import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { checkConnection } from '../../src/services/shlink/checkConnection';
import { createShlinkClient } from '../../src/services/shlink/createShlinkClient';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { saveServer } from '../../src/store/serverThunks';
import { selectStartupStatus } from '../../src/store/sessionSlice';

export interface TestApp {
  services: FakeDeviceServices;
  store: AppStore;
  /** Every action dispatched so far. */
  actions: unknown[];
}

export interface ConnectionOptions {
  name?: string;
  customHeaders?: Record<string, string>;
}

/** Resolves when startup has finished or failed. */
export async function createTestStore(services = createFakeDeviceServices()): Promise<TestApp> {
  const actions: unknown[] = [];
  const store = createAppStore(services, [
    () => next => action => {
      actions.push(action);
      return next(action);
    },
  ]);
  await waitFor(() => expect(selectStartupStatus(store.getState())).not.toBe('loading'), { interval: 1 });
  return { services, store, actions };
}

/** Saves `server` and makes it active, as Test & Save does. The request log starts empty afterwards. */
export async function connectServer(
  { store }: TestApp,
  server: FakeShlinkServer,
  { name = 'Homelab', customHeaders = {} }: ConnectionOptions = {},
) {
  const credentials = { apiKey: server.apiKey, customHeaders };
  const version = await checkConnection(createShlinkClient({ baseUrl: server.baseUrl, credentials }));
  server.clearRequests();
  await store.dispatch(saveServer({ name, baseUrl: server.baseUrl, version }, credentials));
}

export async function createConnectedStore(
  server: FakeShlinkServer,
  options: FakeDeviceOptions & ConnectionOptions = {},
): Promise<TestApp> {
  const app = await createTestStore(createFakeDeviceServices(options));
  await connectServer(app, server, options);
  return app;
}

/** Lets pending writes finish, stops `app` from writing again, and returns the same device for a new launch. */
export async function terminateApp(
  app: TestApp,
  options: FakeDeviceOptions = {},
): Promise<FakeDeviceServices> {
  await app.store.dispatch((_dispatch, _getState, { persistence }) => persistence.flush());
  app.services.stopAfterWrites(0);
  return createFakeDeviceServices({ ...options, storedEntries: app.services.storedEntries });
}
