import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_LINK_QUERY } from '../../src/constants/defaultLinkQuery';
import { selectVisibleLinks } from '../../src/store/linkSelectors';
import { queryChanged } from '../../src/store/linksSlice';
import { updateLink } from '../../src/store/linkWriteThunks';
import {
  getListedCodes,
  getListRequests,
  openFilterSheet,
  openMoreOptions,
  renderLinkList,
  searchLinks,
  toggleTag,
  typeSearchText,
  waitForListedCodes,
  waitForListResponse,
} from '../support/linkList';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();
const ALL_CODES = ['talk', 'beta', 'sale'];

beforeEach(() => {
  server.addLink({
    shortCode: 'sale',
    longUrl: 'https://shop.example.org/',
    tags: ['promo', 'shop'],
    visitCount: 5,
  });
  server.addLink({
    shortCode: 'beta',
    longUrl: 'https://app.test/',
    tags: ['promo'],
    visitCount: 3,
    maxVisits: 3,
  });
  server.addLink({
    shortCode: 'talk',
    longUrl: 'https://talks.test/',
    tags: ['events'],
    validUntil: '2020-01-01T00:00:00Z',
  });
});

async function showLinks(app) {
  fireEvent.press(screen.getByText('Show links'));
  await waitForListResponse(app);
}

describe('search', () => {
  it('sends one request 400 ms after the last key', async () => {
    const { store } = await renderLinkList(server);
    jest.useFakeTimers();

    for (const text of ['s', 'sa', 'sal']) {
      typeSearchText(text);
      act(() => jest.advanceTimersByTime(399));
    }
    expect(store.getState().links.query.searchTerm).toBe('');
    act(() => jest.advanceTimersByTime(1));
    jest.useRealTimers();

    await waitFor(() => expect(getListRequests(server)).toMatchObject([{ query: { searchTerm: 'sal' } }]));
  });

  it.each(['example', 'https://s.example.com/sale', 's.example.com/sale', ' sale\u200B '])(
    'finds only the matching link for %j',
    async text => {
      const app = await renderLinkList(server);

      await searchLinks(app, text);

      expect(getListedCodes()).toEqual(['sale']);
    },
  );

  it('keeps a pasted short URL in the field', async () => {
    const app = await renderLinkList(server);

    await searchLinks(app, 'https://s.example.com/sale');

    expect(screen.getByLabelText('Search links')).toHaveDisplayValue('https://s.example.com/sale');
  });

  it('keeps a link that was found by its short URL after an edit', async () => {
    const app = await renderLinkList(server);
    await searchLinks(app, 'https://s.example.com/sale?utm_source=mail');
    const [link] = selectVisibleLinks(app.store.getState());

    await act(() => app.store.dispatch(updateLink(link, { title: 'Summer sale' })));

    expect(screen.getByText('Summer sale')).toBeOnTheScreen();
  });

  it('keeps a trailing space in the field', async () => {
    const app = await renderLinkList(server);

    await searchLinks(app, 'spring ');

    expect(screen.getByLabelText('Search links')).toHaveDisplayValue('spring ', { normalizer: text => text });
  });

  it('offers to clear a search without results', async () => {
    const app = await renderLinkList(server);
    await searchLinks(app, 'invoice');

    fireEvent.press(screen.getByText('Clear filters'));

    await waitForListedCodes(ALL_CODES);
    expect(screen.getByLabelText('Search links')).toHaveDisplayValue('');
  });

  it('shows a query that another screen has set', async () => {
    const app = await renderLinkList(server);
    await searchLinks(app, 'sale');

    act(() => void app.store.dispatch(queryChanged({ ...DEFAULT_LINK_QUERY, tags: ['events'] })));

    expect(screen.getByLabelText('Search links')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Remove events')).toBeOnTheScreen();
  });
});

describe('sorting', () => {
  it.each([
    ['Most visited', ['sale', 'beta', 'talk'], 'visits-DESC'],
    ['A–Z', ['beta', 'sale', 'talk'], 'shortCode-ASC'],
  ])('asks the server for the order %s', async (label, expectedCodes, orderBy) => {
    const app = await renderLinkList(server);

    fireEvent.press(screen.getByText(label));
    await waitForListResponse(app);

    expect(getListedCodes()).toEqual(expectedCodes);
    expect(getListRequests(server)).toMatchObject([{ query: { orderBy } }]);
  });
});

describe('filters', () => {
  it.each([
    ['Any selected tag', ['beta', 'sale']],
    ['All selected tags', ['sale']],
  ])('lists the links with: %s', async (mode, expectedCodes) => {
    const app = await renderLinkList(server);
    openMoreOptions();
    await toggleTag('promo');
    await toggleTag('shop');
    fireEvent.press(screen.getByText(mode));

    await showLinks(app);

    expect(getListedCodes()).toEqual(expectedCodes);
  });

  it.each([
    ['Hide expired', ['beta', 'sale']],
    ['Hide limit reached', ['talk', 'sale']],
  ])('applies the switch %s', async (label, expectedCodes) => {
    const app = await renderLinkList(server);
    openMoreOptions();
    fireEvent(screen.getByLabelText(label), 'valueChange', true);

    await showLinks(app);

    expect(getListedCodes()).toEqual(expectedCodes);
  });

  it.each([
    ['b.test', ['other']],
    ['s.example.com', ALL_CODES],
  ])('lists only the links on %s', async (domain, expectedCodes) => {
    server.addLink({ shortCode: 'other', domain: 'b.test' });
    const app = await renderLinkList(server);
    openMoreOptions();
    fireEvent.press(screen.getByText(domain));

    await showLinks(app);

    expect(getListedCodes()).toEqual(expectedCodes);
  });

  it.each([
    ['one domain', '5.1.9', []],
    ['no domain filter', '4.2.0', ['b.test']],
  ])('offers no domain on a server with %s', async (_description, version, domains) => {
    server.configure({ version });
    domains.forEach(domain => server.addDomain(domain));
    await renderLinkList(server);

    openMoreOptions();

    expect(screen.queryByText('All domains')).not.toBeOnTheScreen();
  });

  it.each([
    ['promo', { tags: ['promo'] }],
    ['b.test', { domain: { authority: 'b.test', isDefault: false } }],
    ['Hide expired', { hideExpired: true }],
    ['Hide limit reached', { hideLimitReached: true }],
  ])('removes the filter %s with its chip', async (label, filter) => {
    const { store } = await renderLinkList(server);
    act(() => void store.dispatch(queryChanged(filter)));

    fireEvent.press(screen.getByLabelText(`Remove ${label}`));

    await waitForListedCodes(ALL_CODES);
  });

  it('removes every filter with Clear', async () => {
    const app = await renderLinkList(server);
    act(() => void app.store.dispatch(queryChanged({ tags: ['promo'], hideLimitReached: true })));
    openFilterSheet();
    fireEvent.press(screen.getByText('Clear'));

    await showLinks(app);

    expect(getListedCodes()).toEqual(ALL_CODES);
  });

  it('discards the choices of a dismissed sheet', async () => {
    await renderLinkList(server);
    openFilterSheet();
    await toggleTag('promo');

    fireEvent.press(screen.getByLabelText('Dismiss'));
    openFilterSheet();

    expect(screen.getByRole('checkbox', { name: 'promo' })).not.toBeChecked();
  });
});

describe('the tag list', () => {
  it('shows the tags of the saved copy before the server answers', async () => {
    await renderLinkList(server);
    server.holdRequests({ path: /^\/tags/ });

    openFilterSheet();

    expect(screen.getByText('2 links')).toBeOnTheScreen();
  });

  it('finds one of 20,000 tags and mounts few of them', async () => {
    server.addTags(Array.from({ length: 20_000 }, (_, index) => `tag-${index}`));
    await renderLinkList(server);
    openFilterSheet();
    await screen.findByText('tag-0');
    expect(screen.getAllByText(/^tag-/).length).toBeLessThan(50);

    fireEvent.changeText(screen.getByLabelText('Search tags'), 'Tag 19999');

    expect(screen.getByText('tag-19999')).toBeOnTheScreen();
  });

  it('loads the tags on Retry after a failure', async () => {
    server.addTags(['unused']);
    await renderLinkList(server);
    server.failNextRequest({ path: /^\/tags/, status: 500 });
    openFilterSheet();

    fireEvent.press(await screen.findByText('Retry'));

    expect(await screen.findByText('unused')).toBeOnTheScreen();
  });
});
