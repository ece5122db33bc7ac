import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteLink } from '../../src/store/linkWriteThunks';
import {
  getListedCodes,
  getListRequests,
  isRefreshing,
  LIST_REQUEST,
  pullToRefresh,
  renderLinkList,
  scrollToEnd,
  typeSearchText,
  waitForListedCodes,
} from '../support/linkList';
import { getNewestServerCodes } from '../support/serverState';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();
const SECOND_PAGE_REQUEST = { ...LIST_REQUEST, query: { page: '2' } };

describe('paging', () => {
  it('appends 20 links at the end of the list', async () => {
    server.addLinks(50);
    await renderLinkList(server);
    expect(getListedCodes()).toEqual(getNewestServerCodes(server, 20));

    scrollToEnd();

    await waitForListedCodes(getNewestServerCodes(server, 40));
    expect(getListRequests(server)).toMatchObject([{ query: { page: '2', itemsPerPage: '20' } }]);
  });

  it('requests no page past the last one', async () => {
    server.addLinks(20);
    await renderLinkList(server);

    scrollToEnd();
    pullToRefresh();

    await waitFor(() => expect(isRefreshing()).toBe(false));
    expect(getListRequests(server).map(({ query }) => query.page)).toEqual(['1']);
    expect(screen.queryByLabelText('Loading more links')).not.toBeOnTheScreen();
  });

  it('shows a spinner while the next page loads', async () => {
    server.addLinks(21);
    await renderLinkList(server);
    server.holdRequests(SECOND_PAGE_REQUEST);

    scrollToEnd();

    expect(screen.getByLabelText('Loading more links')).toBeOnTheScreen();
  });

  it('shows no error when a deletion elsewhere has moved the next page past the end', async () => {
    server.addLinks(21);
    await renderLinkList(server);
    server.removeLink('link-21');

    scrollToEnd();

    await waitForListedCodes(getNewestServerCodes(server, 20));
    expect(screen.queryByText('Server error, try again')).not.toBeOnTheScreen();
  });

  it('loads a page that was reached during a refresh afterwards', async () => {
    server.addLinks(50);
    await renderLinkList(server);

    pullToRefresh();
    scrollToEnd();

    await waitForListedCodes(getNewestServerCodes(server, 40));
  });

  it('loads the remaining links when every loaded one has been deleted', async () => {
    server.addLinks(22);
    const { store } = await renderLinkList(server);

    for (const shortCode of getListedCodes()) {
      await store.dispatch(deleteLink({ domain: null, shortCode }));
    }

    await waitForListedCodes(['link-2', 'link-1']);
  });
});

describe('rows that render again', () => {
  /** A title receives a new style array each time its row renders. */
  function getTitleStyles() {
    return new Map(screen.getAllByText(/^Link \d+$/).map(title => [title.props.children, title.props.style]));
  }

  async function findRenderedRows(action) {
    const previousStyles = getTitleStyles();
    await action();
    await act(async () => {});
    const currentStyles = getTitleStyles();
    return [...previousStyles.keys()].filter(title => currentStyles.get(title) !== previousStyles.get(title));
  }

  beforeEach(async () => {
    server.addLinks(50, () => ({ tags: ['promo'] }));
    await renderLinkList(server);
  });

  it('are none when a page is appended', async () => {
    const titles = await findRenderedRows(async () => {
      scrollToEnd();
      await waitForListedCodes(getNewestServerCodes(server, 40));
    });

    expect(titles).toEqual([]);
  });

  it('are none when a key is typed in the search field', async () => {
    expect(await findRenderedRows(() => typeSearchText('l'))).toEqual([]);
  });

  it('are none when a link is copied', async () => {
    const titles = await findRenderedRows(async () => {
      fireEvent.press(screen.getByLabelText('Copy s.example.com/link-50'));
      await screen.findByText('Link copied');
    });

    expect(titles).toEqual([]);
  });

  it('are only the changed ones after a refresh', async () => {
    server.addVisits('link-49', { count: 77 });

    const titles = await findRenderedRows(async () => {
      pullToRefresh();
      await screen.findByText('77');
    });

    expect(titles).toEqual(['Link 49']);
  });
});
