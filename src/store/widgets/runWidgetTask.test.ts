import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { setClock } from '../../../tests/support/clock';
import { createConnectedStore, createTestStore, terminateApp } from '../../../tests/support/createTestStore';
import { FAILURES, NO_RESPONSE, runWithFailure } from '../../../tests/support/failures';
import { setUpFakeServer } from '../../../tests/support/setUpFakeServer';
import { createAppStore } from '../createAppStore';
import { selectActiveServer, selectActiveServerId } from '../serversSlice';
import { selectServerTotals } from '../statsSlice';
import { runWidgetTask } from './runWidgetTask';

const server = setUpFakeServer();

/** Starts the task in a new process, before the stored state has been read. */
async function runTaskInNewProcess(services) {
  await runWidgetTask(createAppStore(services));
  return services.sharedStorage.getWidgetSnapshot();
}

async function runFailingTask(app, failure, request) {
  let task;
  await runWithFailure(server, failure, request, () => {
    task = runWidgetTask(app.store);
  });
  await task;
  server.clearFailures();
}

it('writes the totals and the three most visited links', async () => {
  setClock('2030-01-01T10:00:00.789Z');
  server.addLink({ shortCode: 'third', title: 'Third', visitCount: 2 });
  server.addLink({ shortCode: 'first', title: 'First', visitCount: 9, botVisitCount: 4 });
  server.addLink({ shortCode: 'fourth', visitCount: 1 });
  server.addLink({ shortCode: 'second', title: null, longUrl: 'https://example.com/a', visitCount: 3 });
  const app = await createConnectedStore(server);

  expect(await runTaskInNewProcess(await terminateApp(app))).toEqual({
    serverId: selectActiveServerId(app.store.getState()),
    total: 15,
    human: 11,
    bot: 4,
    top: [
      { title: 'First', shortUrl: 'https://s.example.com/first', visits: 9 },
      { title: 'example.com/a', shortUrl: 'https://s.example.com/second', visits: 3 },
      { title: 'Third', shortUrl: 'https://s.example.com/third', visits: 2 },
    ],
    updatedAt: '2030-01-01T10:00:00Z',
  });
});

it('lists no top link on a server without visits', async () => {
  server.addLink({});
  const services = await terminateApp(await createConnectedStore(server));

  expect(await runTaskInNewProcess(services)).toMatchObject({ total: 0, top: [] });
});

it('sends the custom headers', async () => {
  const customHeaders = { 'CF-Access-Client-Id': 'id', 'CF-Access-Client-Secret': 'secret' };
  server.configure({ requiredHeaders: customHeaders });
  server.addLink({ visitCount: 5 });
  const services = await terminateApp(await createConnectedStore(server, { customHeaders }));

  expect(await runTaskInNewProcess(services)).toMatchObject({ total: 5 });
});

it('stores the statistics before it resolves', async () => {
  server.addLink({ visitCount: 5 });
  const services = await terminateApp(await createConnectedStore(server));
  services.keyValueStorage.writeDelayMs = 20;

  await runTaskInNewProcess(services);
  services.stopAfterWrites(0);

  const { store } = await createTestStore(
    createFakeDeviceServices({ storedEntries: services.storedEntries }),
  );
  expect(selectServerTotals(store.getState()).value.total).toBe(5);
});

it.each([
  ['the stored state is unreadable', services => (services.keyValueStorage.failsReads = true)],
  ['the keychain is unreadable', services => (services.secureStorage.failsReads = true)],
  ['the snapshot cannot be written', services => (services.sharedStorage.documents.failsWrites = true)],
])('resolves without a snapshot when %s', async (_description, breakStorage) => {
  const services = await terminateApp(await createConnectedStore(server));
  breakStorage(services);

  expect(await runTaskInNewProcess(services)).toBeNull();
});

it('does not mark the server unreachable when the visit count times out', async () => {
  const app = await createConnectedStore(server);

  await runFailingTask(app, NO_RESPONSE, { path: '/visits' });

  expect(selectActiveServer(app.store.getState()).status).toBe('ok');
});

describe.each(['/visits', '/short-urls'])('when %s fails', path => {
  async function failSecondRefresh(failure) {
    const link = server.addLink({ visitCount: 5 });
    const app = await createConnectedStore(server);
    await runWidgetTask(app.store);
    server.addVisits(link, { count: 2 });
    await runFailingTask(app, failure, { path });
    return app;
  }

  it.each(FAILURES)('keeps the previous snapshot after $name', async failure => {
    const { services } = await failSecondRefresh(failure);

    expect(services.sharedStorage.getWidgetSnapshot()).toMatchObject({ total: 5, top: [{ visits: 5 }] });
  });

  it.each(FAILURES)('recovers on the run that follows $name', async failure => {
    const { services, store } = await failSecondRefresh(failure);

    await runWidgetTask(store);

    expect(services.sharedStorage.getWidgetSnapshot()).toMatchObject({ total: 7, top: [{ visits: 7 }] });
  });
});
