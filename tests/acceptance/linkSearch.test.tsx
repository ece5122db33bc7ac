import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_LINK_QUERY } from '../../src/constants/defaultLinkQuery';
import { selectVisibleLinks } from '../../src/store/linkSelectors';
import { queryChanged } from '../../src/store/linksSlice';
import { updateLink } from '../../src/store/linkWriteThunks';
import {
  getListedCodes,
  getListRequests,
  renderLinkList,
  searchLinks,
  typeSearchText,
  waitForListedCodes,
  waitForListResponse,
} from '../support/linkList';
import { addQueriedLinks, ALL_CODES } from '../support/queriedLinks';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

beforeEach(() => addQueriedLinks(server));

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
