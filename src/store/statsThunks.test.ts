import { waitFor } from '@testing-library/react-native';

import { createConnectedStore } from '../../tests/support/createTestStore';
import { setUpFakeServer } from '../../tests/support/setUpFakeServer';
import { deleteLink } from './linkWriteThunks';
import { selectServerTotals, selectTopLinks } from './statsSlice';
import { loadServerTotals, loadTopLinks } from './statsThunks';

const server = setUpFakeServer();

beforeEach(() => {
  server.addLink({ shortCode: 'sale', visitCount: 5, botVisitCount: 1 });
  server.addLink({ shortCode: 'unvisited' });
});

it('loads the totals', async () => {
  const { store } = await createConnectedStore(server);

  expect(await store.dispatch(loadServerTotals())).toEqual({
    ok: true,
    value: { total: 5, human: 4, bot: 1 },
  });
});

it('loads only the visited links as top links', async () => {
  const { store } = await createConnectedStore(server);

  expect(await store.dispatch(loadTopLinks())).toMatchObject({ ok: true, value: [{ shortCode: 'sale' }] });
});

it('caches the totals although the top links fail', async () => {
  const { store } = await createConnectedStore(server);
  server.failNextRequest({ path: '/short-urls', status: 500 });

  const [result] = await Promise.all([store.dispatch(loadTopLinks()), store.dispatch(loadServerTotals())]);

  expect(result).toEqual({ ok: false, error: { kind: 'serverError' } });
  expect(selectServerTotals(store.getState())?.value.total).toBe(5);
});

it('does not restore a deleted link from a response that predates the deletion', async () => {
  const { store } = await createConnectedStore(server);
  const releaseResponse = server.holdRequests({ path: '/short-urls' });
  const load = store.dispatch(loadTopLinks());
  await waitFor(() => expect(server.requests).toHaveLength(1));
  await store.dispatch(deleteLink({ domain: null, shortCode: 'sale' }));

  releaseResponse();
  await load;

  expect(selectTopLinks(store.getState())?.value).toEqual([]);
});
