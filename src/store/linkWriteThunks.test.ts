import { createConnectedStore } from '../../tests/support/createTestStore';
import { setUpFakeServer } from '../../tests/support/setUpFakeServer';
import { waitForFirstWidgetRefresh } from '../../tests/support/widgets';
import { loadLinkList } from './linkReadThunks';
import { selectVisibleLinks } from './linkSelectors';
import { queryChanged } from './linksSlice';
import { createLink, deleteLink, updateLink } from './linkWriteThunks';
import { networkChanged } from './sessionSlice';

const server = setUpFakeServer();
const { signal } = new AbortController();
const longUrl = 'https://example.com/sale';

async function createLoadedStore(query = {}) {
  const { store } = await createConnectedStore(server);
  store.dispatch(queryChanged(query));
  await store.dispatch(loadLinkList(signal));
  await waitForFirstWidgetRefresh(store);
  return store;
}

describe('retrying a create', () => {
  it.each([
    { mode: 'connectionReset' },
    { mode: 'htmlPage', status: 504 },
    { mode: 'truncatedJson' },
  ] as const)('returns the link that was committed before %j', async failure => {
    const store = await createLoadedStore();
    server.failNextRequest({ method: 'POST', afterCommit: true, ...failure });
    await store.dispatch(createLink({ longUrl }));

    const result = await store.dispatch(createLink({ longUrl }));

    expect(server.listLinks()).toHaveLength(1);
    expect(result).toMatchObject({ value: { shortCode: server.listLinks()[0].shortCode } });
  });

  it('adopts no link if the first attempt was made offline and sent nothing', async () => {
    const store = await createLoadedStore();
    store.dispatch(networkChanged(false));
    await store.dispatch(createLink({ longUrl }));
    server.addLink({ longUrl });
    store.dispatch(networkChanged(true));

    await store.dispatch(createLink({ longUrl }));

    expect(server.listLinks()).toHaveLength(2);
  });

  it('applies fields edited since the first attempt to the committed link', async () => {
    const store = await createLoadedStore();
    server.failNextRequest({ method: 'POST', mode: 'connectionReset', afterCommit: true });
    await store.dispatch(createLink({ longUrl, maxVisits: 5 }));

    await store.dispatch(createLink({ longUrl, title: 'Sale', tags: ['promo'] }));

    expect(server.listLinks()).toMatchObject([{ title: 'Sale', tags: ['promo'], maxVisits: null }]);
  });

  it.each([
    ['is older', { dateCreated: '2020-01-01T00:00:00Z' }],
    ['is on another domain', { domain: 'b.example' }],
  ])('does not adopt a link to the same URL that %s', async (_description, fields) => {
    const store = await createLoadedStore();
    server.addLink({ longUrl, ...fields });
    server.failNextRequest({ method: 'POST', mode: 'connectionReset' });
    await store.dispatch(createLink({ longUrl }));

    await store.dispatch(createLink({ longUrl }));

    expect(server.listLinks()).toHaveLength(2);
  });

  it('does not adopt a link that the app created just before', async () => {
    const store = await createLoadedStore();
    await store.dispatch(createLink({ longUrl }));
    server.failNextRequest({ method: 'POST', mode: 'connectionReset' });
    await store.dispatch(createLink({ longUrl }));

    await store.dispatch(createLink({ longUrl }));

    expect(server.listLinks()).toHaveLength(2);
  });
});

it('inserts a created link at its position in the sort order', async () => {
  server.addLink({ shortCode: 'apple' });
  server.addLink({ shortCode: 'cherry' });
  const store = await createLoadedStore({ sort: 'alphabetical' });

  await store.dispatch(createLink({ longUrl, customSlug: 'banana' }));

  expect(selectVisibleLinks(store.getState()).map(link => link.shortCode)).toEqual([
    'apple',
    'banana',
    'cherry',
  ]);
});

it('removes an edited link from a list whose filter it no longer matches', async () => {
  server.addLink({ tags: ['promo'] });
  const store = await createLoadedStore({ tags: ['promo'] });

  await store.dispatch(updateLink(selectVisibleLinks(store.getState())[0], { tags: [] }));

  expect(selectVisibleLinks(store.getState())).toEqual([]);
});

it('treats the deletion of a link that is already gone as a success', async () => {
  server.addLink({ shortCode: 'sale' });
  const store = await createLoadedStore();
  server.removeLink('sale');

  const result = await store.dispatch(deleteLink({ domain: null, shortCode: 'sale' }));

  expect(result.ok).toBe(true);
});
