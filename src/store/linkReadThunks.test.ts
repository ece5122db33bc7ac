import { waitFor } from '@testing-library/react-native';

import { setClock } from '../../tests/support/clock';
import { createConnectedStore } from '../../tests/support/createTestStore';
import { getNewestServerCodes } from '../../tests/support/serverState';
import { setUpFakeServer } from '../../tests/support/setUpFakeServer';
import { waitForFirstWidgetRefresh } from '../../tests/support/widgets';
import { loadLink, loadLinkList, loadNextLinkPage, syncLinkCache } from './linkReadThunks';
import { selectHasMoreLinks, selectLink, selectVisibleLinks } from './linkSelectors';
import { queryChanged } from './linksSlice';
import { createLink, deleteLink } from './linkWriteThunks';
import { refreshServerDetails } from './serverThunks';

const server = setUpFakeServer();
const { signal } = new AbortController();
const LIST_REQUEST = { method: 'GET', path: '/short-urls' };

function getVisibleCodes(store) {
  return selectVisibleLinks(store.getState()).map(link => link.shortCode);
}

async function loadFirstPage(query = {}) {
  const { store } = await createConnectedStore(server);
  await store.dispatch(refreshServerDetails(signal));
  store.dispatch(queryChanged(query));
  await store.dispatch(loadLinkList(signal));
  await waitForFirstWidgetRefresh(store);
  return store;
}

describe('paging', () => {
  it.each([
    [20, false],
    [21, true],
  ])('with %i links, reports another page: %s', async (linkCount, hasMoreLinks) => {
    server.addLinks(linkCount);

    const store = await loadFirstPage();

    expect(selectHasMoreLinks(store.getState())).toBe(hasMoreLinks);
  });

  it.each([
    ['nothing changes', () => {}],
    ['a loaded link is deleted elsewhere', () => server.removeLink('link-50')],
    ['a link is created elsewhere', () => server.addLink({ shortCode: 'new' })],
    [
      'one link is created and an unloaded one deleted elsewhere',
      () => {
        server.addLink({ shortCode: 'new' });
        server.removeLink('link-1');
      },
    ],
    [
      'a loaded link is deleted here',
      store => store.dispatch(deleteLink({ domain: null, shortCode: 'link-50' })),
    ],
    ['a link is created here', store => store.dispatch(createLink({ longUrl: 'https://example.com/new' }))],
  ])('shows exactly the first two pages when %s between them', async (_change, changeLinks) => {
    server.addLinks(60);
    const store = await loadFirstPage();
    await changeLinks(store);

    await store.dispatch(loadNextLinkPage(signal));

    expect(getVisibleCodes(store)).toEqual(getNewestServerCodes(server, 40));
  });

  it('reloads when deletions have moved the next page past the end', async () => {
    server.addLinks(21);
    const store = await loadFirstPage();
    server.removeLink('link-21');

    await store.dispatch(loadNextLinkPage(signal));

    expect(getVisibleCodes(store)).toEqual(getNewestServerCodes(server, 20));
  });

  it('skips no link when a deletion and a create here leave the total unchanged', async () => {
    server.addLinks(30, index => ({ shortCode: `link-${index + 10}` }));
    const store = await loadFirstPage({ sort: 'alphabetical' });
    await store.dispatch(deleteLink(selectVisibleLinks(store.getState())[0]));
    await store.dispatch(createLink({ longUrl: 'https://example.com/new', customSlug: 'zebra' }));

    await store.dispatch(loadNextLinkPage(signal));

    expect(getVisibleCodes(store)).toHaveLength(30);
  });

  it.each([
    ['grows', () => server.addDomain('b.test'), '5.1.9'],
    ['shrinks', () => server.configure({ version: '5.1.9' }), '4.2.0'],
  ])(
    'skips and repeats no link when the page size of a search %s',
    async (_change, changeServer, version) => {
      server.configure({ version });
      server.addLinks(270, () => ({ longUrl: 'https://shop.example.org/' }));
      const store = await loadFirstPage({ searchTerm: 'example' });
      const firstPageLength = getVisibleCodes(store).length;
      changeServer();
      await store.dispatch(refreshServerDetails(signal));

      await store.dispatch(loadNextLinkPage(signal));

      const visibleCodes = getVisibleCodes(store);
      expect(visibleCodes.length).toBeGreaterThan(firstPageLength);
      expect(visibleCodes).toEqual(getNewestServerCodes(server, visibleCodes.length));
    },
  );

  it('keeps every loaded page on a refresh', async () => {
    server.addLinks(60);
    const store = await loadFirstPage();
    await store.dispatch(loadNextLinkPage(signal));

    await store.dispatch(loadLinkList(signal));

    expect(getVisibleCodes(store)).toHaveLength(40);
  });
});

describe('late responses', () => {
  it('ignores the response to an earlier search term', async () => {
    server.addLink({ shortCode: 'first' });
    server.addLink({ shortCode: 'second' });
    const store = await loadFirstPage({ searchTerm: 'first' });
    const releaseResponse = server.holdRequests({ query: { searchTerm: 'first' } });
    const earlierLoad = store.dispatch(loadLinkList(signal));
    store.dispatch(queryChanged({ searchTerm: 'second' }));
    await store.dispatch(loadLinkList(signal));

    releaseResponse();
    await earlierLoad;

    expect(getVisibleCodes(store)).toEqual(['second']);
  });

  it('does not restore a link that was deleted while the list was loading', async () => {
    server.addLinks(2);
    const store = await loadFirstPage();
    server.clearRequests();
    const releaseResponse = server.holdRequests(LIST_REQUEST);
    const load = store.dispatch(loadLinkList(signal));
    await waitFor(() => expect(server.requests).toHaveLength(1));
    await store.dispatch(deleteLink({ domain: null, shortCode: 'link-2' }));

    releaseResponse();
    await load;

    expect(getVisibleCodes(store)).toEqual(['link-1']);
  });

  it('does not evict a link that was created elsewhere and opened while the list was loading', async () => {
    const link = { domain: null, shortCode: 'new' };
    const { store } = await createConnectedStore(server);
    const releaseResponse = server.holdRequests(LIST_REQUEST);
    const load = store.dispatch(loadLinkList(signal));
    await waitFor(() => expect(server.requests).toHaveLength(1));
    server.addLink(link);
    await store.dispatch(loadLink(link, signal));

    releaseResponse();
    await load;

    expect(selectLink(store.getState(), link)).toBeDefined();
  });

  it('does not remove a link that was created while a 404 for its code was in transit', async () => {
    const link = { domain: null, shortCode: 'new' };
    const { store } = await createConnectedStore(server);
    const releaseResponse = server.holdRequests({ method: 'GET' });
    const load = store.dispatch(loadLink(link, signal));
    await waitFor(() => expect(server.requests).toHaveLength(1));
    await store.dispatch(createLink({ longUrl: 'https://example.com/new', customSlug: 'new' }));

    releaseResponse();
    await load;

    expect(selectLink(store.getState(), link)).toBeDefined();
  });
});

describe('search', () => {
  beforeEach(() => {
    server.addLink({ shortCode: 'sale', longUrl: 'https://shop.example.org/50%_off' });
    server.addLinks(300, () => ({ longUrl: 'https://blog.test/50-percent-off' }));
  });

  it.each(['example', '50%_off'])('finds only the matching link for %s', async searchTerm => {
    expect(getVisibleCodes(await loadFirstPage({ searchTerm }))).toEqual(['sale']);
  });

  it.each([
    ['has several domains', () => server.addDomain('b.test')],
    ['has no domain filter', () => server.configure({ version: '4.2.0' })],
  ])(
    'narrows a substring of the default domain on a server that %s',
    async (_description, configureServer) => {
      configureServer();

      expect(getVisibleCodes(await loadFirstPage({ searchTerm: 'example' }))).toEqual(['sale']);
    },
  );
});

describe('syncLinkCache', () => {
  it('fills the saved copy with the newest 1,000 links', async () => {
    server.addLinks(1_200);
    const store = await loadFirstPage();

    await store.dispatch(syncLinkCache(signal));

    expect(Object.keys(store.getState().links.entities)).toHaveLength(1_000);
  });

  it.each([
    ['59 minutes', '2030-01-01T10:59:00Z', true],
    ['an hour', '2030-01-01T11:00:00Z', false],
  ])('after %s, still has a link deleted elsewhere: %s', async (_interval, now, isStillSaved) => {
    setClock('2030-01-01T10:00:00Z');
    server.addLinks(30);
    const store = await loadFirstPage();
    await store.dispatch(syncLinkCache(signal));
    server.removeLink('link-1');
    setClock(now);

    await store.dispatch(syncLinkCache(signal));

    expect(selectLink(store.getState(), { domain: null, shortCode: 'link-1' }) !== undefined).toBe(
      isStillSaved,
    );
  });
});
