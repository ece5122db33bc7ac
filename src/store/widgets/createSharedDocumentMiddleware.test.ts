import {
  connectServer,
  createConnectedStore,
  createTestStore,
  terminateApp,
} from '../../../tests/support/createTestStore';
import { setUpFakeServer } from '../../../tests/support/setUpFakeServer';
import { flushSharedDocuments } from '../../../tests/support/widgets';
import { selectActiveServer, serverUpdated } from '../serversSlice';
import { removeServer } from '../serverThunks';
import { syncRequested } from '../sessionSlice';
import { refreshWidgetSnapshot } from './widgetThunks';

const server = setUpFakeServer();
const otherServer = setUpFakeServer();
const NO_DOCUMENTS = { server: null, snapshot: null };

async function readDocuments(app) {
  await flushSharedDocuments(app);
  const { sharedStorage } = app.services;
  return { server: sharedStorage.getActiveServer(), snapshot: sharedStorage.getWidgetSnapshot() };
}

async function createAppWithSnapshot() {
  server.addLink({ visitCount: 5 });
  const app = await createConnectedStore(server);
  await app.store.dispatch(refreshWidgetSnapshot());
  return app;
}

const getActiveServer = app => selectActiveServer(app.store.getState());

it('shares the active server without its credentials', async () => {
  const app = await createConnectedStore(server, { customHeaders: { 'X-Proxy-Token': 'secret' } });

  const { id, apiKeyRef } = getActiveServer(app);
  expect((await readDocuments(app)).server).toEqual({
    id,
    apiKeyRef,
    name: 'Homelab',
    baseUrl: server.baseUrl,
  });
});

it('shares a new name and keeps the snapshot', async () => {
  const app = await createAppWithSnapshot();

  app.store.dispatch(serverUpdated({ id: getActiveServer(app).id, name: 'Office' }));

  expect(await readDocuments(app)).toMatchObject({ server: { name: 'Office' }, snapshot: { total: 5 } });
});

it("clears the previous server's snapshot on a change of server", async () => {
  const app = await createAppWithSnapshot();

  await connectServer(app, otherServer, { name: 'Office' });

  expect(await readDocuments(app)).toMatchObject({ server: { name: 'Office' }, snapshot: null });
});

it("ignores the previous server's late response", async () => {
  const app = await createAppWithSnapshot();
  const releaseRequests = server.holdRequests({ path: '/visits' });
  const refresh = app.store.dispatch(refreshWidgetSnapshot());

  await connectServer(app, otherServer);
  releaseRequests();
  await refresh;

  expect((await readDocuments(app)).snapshot).toBeNull();
});

it('clears both documents when the last server is removed', async () => {
  const app = await createAppWithSnapshot();

  await app.store.dispatch(removeServer(getActiveServer(app)));

  expect(await readDocuments(app)).toEqual(NO_DOCUMENTS);
});

it('clears both documents when a launch finds no server', async () => {
  const services = await terminateApp(await createAppWithSnapshot());
  services.storedEntries.keyValue.clear();

  expect(await readDocuments(await createTestStore(services))).toEqual(NO_DOCUMENTS);
});

it('shares the server and keeps its snapshot at launch', async () => {
  const services = await terminateApp(await createAppWithSnapshot());
  await services.sharedStorage.setActiveServer(null);

  expect(await readDocuments(await createTestStore(services))).toMatchObject({
    server: { name: 'Homelab' },
    snapshot: { total: 5 },
  });
});

it.each([
  ['unreadable', ({ keyValueStorage }) => (keyValueStorage.failsReads = true)],
  ['damaged', ({ keyValueStorage }) => keyValueStorage.setItem('persist:servers', '{"profiles":')],
])('writes nothing when the stored state is %s', async (_description, breakStorage) => {
  const services = await terminateApp(await createAppWithSnapshot());
  await breakStorage(services);
  const app = await createTestStore(services);

  app.store.dispatch(syncRequested());

  await flushSharedDocuments(app);
  expect(services.sharedStorage.documents.writeCount).toBe(0);
});

it('repeats a failed write on the next sync', async () => {
  const app = await createTestStore();
  app.services.sharedStorage.documents.failsWrites = true;
  await connectServer(app, server);
  await flushSharedDocuments(app);
  app.services.sharedStorage.documents.failsWrites = false;

  app.store.dispatch(syncRequested());

  expect((await readDocuments(app)).server).toMatchObject({ name: 'Homelab' });
});

it('does not write an unchanged server again', async () => {
  const app = await createAppWithSnapshot();
  const { writeCount } = app.services.sharedStorage.documents;

  app.store.dispatch(syncRequested());

  await flushSharedDocuments(app);
  expect(app.services.sharedStorage.documents.writeCount).toBe(writeCount);
});
