import { act, screen, waitFor } from '@testing-library/react-native';

import { runBulkOperation } from '../../src/store/linkBulkThunks';
import { queryChanged } from '../../src/store/linksSlice';
import { deleteLink } from '../../src/store/linkWriteThunks';
import { connectServer, createConnectedStore } from '../support/createTestStore';
import { LIST_REQUEST, pullToRefresh, waitForListResponse } from '../support/linkList';
import { renderApp } from '../support/renderApp';
import { setUpFakeServer } from '../support/setUpFakeServer';
import { pressAndWaitForResult, renderShareSheet } from '../support/shareSheet';
import { openTab } from '../support/statsScreen';

const server = setUpFakeServer();
const otherServer = setUpFakeServer();
const LINK = { domain: null, shortCode: 'spring-sale' };

beforeEach(() => void server.addLink({ ...LINK, title: 'Spring sale', visitCount: 5 }));

async function waitForWidgetTotal({ services }, expectedTotal) {
  await waitFor(() => expect(services.sharedStorage.getWidgetSnapshot()?.total).toBe(expectedTotal));
}

async function renderAppWithSnapshot() {
  const app = await renderApp(await createConnectedStore(server));
  await waitForWidgetTotal(app, 5);
  server.clearRequests();
  return app;
}

/** It counts actions, which unlike requests are logged as soon as a refresh starts. */
function countRefreshes({ actions }) {
  return actions.filter(({ type }) => type === 'activity/totalsRequested').length;
}

it('refreshes at launch, after the first page of the list has arrived', async () => {
  const app = await createConnectedStore(server);
  const releaseList = server.holdRequests(LIST_REQUEST);
  await renderApp(app);
  await waitFor(() => expect(server.requests.map(({ path }) => path)).toContain(LIST_REQUEST.path));
  expect(countRefreshes(app)).toBe(0);

  releaseList();

  await waitForWidgetTotal(app, 5);
});

it.each([
  ['a return to the foreground', app => act(() => app.services.lifecycle.emitForeground())],
  ['a pull to refresh', () => pullToRefresh()],
])('refreshes after %s', async (_description, requestSync) => {
  const app = await renderAppWithSnapshot();
  server.addVisits(LINK, { count: 2 });

  requestSync(app);

  await waitForWidgetTotal(app, 7);
});

it('refreshes after a change of server', async () => {
  const app = await renderAppWithSnapshot();
  otherServer.addLink({ visitCount: 40 });

  await act(() => connectServer(app, otherServer));

  await waitForWidgetTotal(app, 40);
});

it('refreshes once after a create in the share sheet', async () => {
  const app = await createConnectedStore(server);
  renderShareSheet(app);

  await pressAndWaitForResult('Shorten');

  await waitForWidgetTotal(app, 5);
  expect(server.requests.filter(({ path }) => path === '/visits')).toHaveLength(1);
});

it('refreshes after a delete', async () => {
  const app = await renderAppWithSnapshot();

  await act(() => app.store.dispatch(deleteLink(LINK)));

  await waitForWidgetTotal(app, 0);
});

it('refreshes once after a bulk delete of 100 links', async () => {
  const links = server.addLinks(100, () => ({ visitCount: 1 }));
  const app = await createConnectedStore(server);
  const options = { signal: new AbortController().signal, onProgress: () => {} };

  await app.store.dispatch(runBulkOperation({ kind: 'delete' }, links, options));

  await waitForWidgetTotal(app, 5);
  expect(server.requests.filter(({ path }) => path === '/visits')).toHaveLength(1);
});

it('does not refresh after a search', async () => {
  const app = await renderAppWithSnapshot();

  act(() => void app.store.dispatch(queryChanged({ searchTerm: 'spring' })));
  await waitForListResponse(app);

  expect(countRefreshes(app)).toBe(1);
});

it("uses the visible Stats tab's responses instead of sending the same requests", async () => {
  const app = await renderAppWithSnapshot();
  await openTab('Stats');
  await screen.findByText('Top links');
  server.addVisits(LINK, { count: 2 });
  app.actions.length = 0;

  act(() => app.services.lifecycle.emitForeground());

  await waitForWidgetTotal(app, 7);
  await waitFor(() => expect(app.actions.map(({ type }) => type)).toContain('links/listLoaded'));
  expect(countRefreshes(app)).toBe(1);
});
