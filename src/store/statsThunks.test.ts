import { waitFor } from '@testing-library/react-native';

import { createConnectedStore } from '../../tests/support/createTestStore';
import { setUpFakeServer } from '../../tests/support/setUpFakeServer';
import { deleteLink } from './linkWriteThunks';
import { selectServerTotals, selectTopLinks } from './statsSlice';
import { loadServerOverview, loadTopLinks } from './statsThunks';

const server = setUpFakeServer();

beforeEach(() => {
  server.addLink({ shortCode: 'sale', visitCount: 5, botVisitCount: 1 });
  server.addLink({ shortCode: 'unvisited' });
});

it('loads the totals and the visited links as the overview', async () => {
  const { store } = await createConnectedStore(server);

  expect(await store.dispatch(loadServerOverview())).toMatchObject({
    ok: true,
    value: { totals: { total: 5, human: 4, bot: 1 }, topLinks: [{ shortCode: 'sale' }] },
  });
});

it('fails the overview but caches the totals if the top links fail', async () => {
  const { store } = await createConnectedStore(server);
  server.failNextRequest({ path: '/short-urls', status: 500 });

  const result = await store.dispatch(loadServerOverview());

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
