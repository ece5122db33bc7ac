import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryChanged } from '../../src/store/linksSlice';
import {
  getListedCodes,
  openFilterSheet,
  openMoreOptions,
  renderLinkList,
  toggleTag,
  waitForListedCodes,
  waitForListResponse,
} from '../support/linkList';
import { addQueriedLinks, ALL_CODES } from '../support/queriedLinks';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

beforeEach(() => addQueriedLinks(server));

async function showLinks(app) {
  fireEvent.press(screen.getByText('Show links'));
  await waitForListResponse(app);
}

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
