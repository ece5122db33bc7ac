import { waitFor } from '@testing-library/react-native';

import { captureRequestTimeouts, trackRequestTimeouts } from '../../tests/support/clock';
import { createConnectedStore, type TestApp } from '../../tests/support/createTestStore';
import { setUpFakeServer } from '../../tests/support/setUpFakeServer';
import { loadLinkList, syncLinkCache } from './linkReadThunks';
import { runServerRequest } from './runServerRequest';
import { selectActiveServer, serverUpdated } from './serversSlice';
import { refreshServerDetails } from './serverThunks';
import { loadServerTotals } from './statsThunks';

const server = setUpFakeServer();
const { signal } = new AbortController();

const SECONDARY_REQUESTS = [
  { name: 'the background sync', path: '/short-urls', createThunk: syncLinkCache },
  { name: 'the domain list', path: '/domains', createThunk: refreshServerDetails },
  { name: 'a slow query', path: '/visits', createThunk: loadServerTotals },
];

function getStatus({ store }: TestApp) {
  return selectActiveServer(store.getState()).status;
}

function listStatusChanges({ actions }: TestApp) {
  return actions.filter(serverUpdated.match).map(({ payload }) => payload.status);
}

/** Returns a function that waits until every request since this call has finished. */
function trackRequests() {
  const listPendingTimeouts = trackRequestTimeouts();
  return () => waitFor(() => expect(listPendingTimeouts()).toEqual([]));
}

describe.each(SECONDARY_REQUESTS)('a connection reset during $name', ({ path, createThunk }) => {
  it('never marks a healthy server unreachable', async () => {
    const app = await createConnectedStore(server);
    const waitForRequests = trackRequests();
    server.failRequests({ path, mode: 'connectionResetMidBody' });

    await app.store.dispatch(createThunk(signal));

    await waitForRequests();
    expect(listStatusChanges(app)).toEqual([]);
  });

  it('marks the server unreachable if its health check fails too', async () => {
    const app = await createConnectedStore(server);
    server.failRequests({ mode: 'connectionReset' });

    await app.store.dispatch(createThunk(signal));

    await waitFor(() => expect(getStatus(app)).toBe('unreachable'));
  });
});

it('keeps a rejected key rejected after a successful health check', async () => {
  const app = await createConnectedStore(server);
  server.configure({ apiKey: 'rotated' });
  await app.store.dispatch(loadLinkList(signal));
  const waitForRequests = trackRequests();
  server.failRequests({ path: '/visits', mode: 'connectionReset' });

  await app.store.dispatch(loadServerTotals(signal));

  await waitFor(() => expect(server.requests.at(-1)).toMatchObject({ path: '/health', status: 200 }));
  await waitForRequests();
  expect(listStatusChanges(app)).toEqual(['unauthorized']);
});

it('stays online when a request times out after a later one has succeeded', async () => {
  const app = await createConnectedStore(server);
  const expireTimeouts = captureRequestTimeouts();
  server.holdRequests({ path: '/domains' });
  const earlierRequest = app.store.dispatch(runServerRequest(client => client.listDomains()));
  await app.store.dispatch(loadLinkList(signal));

  expireTimeouts();

  expect(await earlierRequest).toMatchObject({ error: { kind: 'unreachable', cause: 'timeout' } });
  expect(getStatus(app)).toBe('ok');
});
