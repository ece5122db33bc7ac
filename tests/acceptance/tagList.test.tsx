import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderLinkList, searchLinks, waitForListedCodes, waitForListResponse } from '../support/linkList';
import {
  addTaggedLinks,
  chooseTagAction,
  getListedTags,
  openManageTags,
  renderManageTags,
  TAG_LIST_REQUEST,
  waitForListedTags,
} from '../support/manageTags';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

async function renderOfflineTags() {
  const app = await renderLinkList(server);
  await act(async () => app.services.connectivity.setConnected(false));
  await openManageTags();
  await act(async () => {});
  return app;
}

describe('the tag list', () => {
  it('shows the link and visit counts of each tag', async () => {
    addTaggedLinks(server);
    server.addTags(['unused']);

    await renderManageTags(server);

    expect(screen.getAllByText(/links? · /).map(counts => counts.props.children)).toEqual([
      '1 link · 1 visit',
      '2 links · 1,234 visits',
      '1 link · 1,200 visits',
      '0 links · 0 visits',
    ]);
  });

  it('lists the saved tags without counts until the server answers', async () => {
    addTaggedLinks(server);
    await renderLinkList(server);
    server.holdRequests(TAG_LIST_REQUEST);

    await openManageTags();

    await waitForListedTags(['blog', 'promo', 'shop']);
    expect(screen.queryByText(/links? · /)).not.toBeOnTheScreen();
  });

  it('mounts only the first rows of 20,000 tags', async () => {
    server.addTags(Array.from({ length: 20_000 }, (_, index) => `tag-${index}`));

    await renderManageTags(server);

    expect(getListedTags()).toHaveLength(20_000);
    expect(screen.getAllByText(/links? · /).length).toBeLessThan(100);
  });

  it.each([
    ['ROM', ['promo']],
    [' #shop ', ['shop']],
    ['my tag', ['My Tag']],
  ])('finds tags by the search text %j', async (searchText, expectedTags) => {
    addTaggedLinks(server);
    server.addTags(['My Tag']);
    await renderManageTags(server);

    fireEvent.changeText(screen.getByLabelText('Search tags'), searchText);

    await waitForListedTags(expectedTags);
  });

  it('offers to clear a search without results', async () => {
    addTaggedLinks(server);
    await renderManageTags(server);
    fireEvent.changeText(screen.getByLabelText('Search tags'), 'nothing');

    fireEvent.press(await screen.findByText('Clear search'));

    await waitForListedTags(['blog', 'promo', 'shop']);
  });

  it("shows all of a tag's links, replacing an earlier search", async () => {
    addTaggedLinks(server);
    const app = await renderLinkList(server);
    await searchLinks(app, 'post');
    await openManageTags();
    await screen.findAllByText(/links? · /);

    chooseTagAction('promo', 'Show links');

    await waitForListResponse(app);
    await waitForListedCodes(['coupon', 'sale']);
  });

  it('explains how to add tags when there are none', async () => {
    await renderLinkList(server);

    await openManageTags();

    expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    addTaggedLinks(server);
    await renderLinkList(server);
    server.failNextRequest({ ...TAG_LIST_REQUEST, status: 500 });
    await openManageTags();
    await screen.findByText('Server error, try again');

    fireEvent.press(screen.getByText('Retry'));

    expect(await screen.findByText('2 links · 1,234 visits')).toBeOnTheScreen();
  });
});

describe('the tag list while offline', () => {
  it("shows the saved copy's tags below a notice", async () => {
    addTaggedLinks(server);

    await renderOfflineTags();

    expect(screen.getByText('Offline – showing saved tags')).toBeOnTheScreen();
    expect(screen.getByText('2 links · 1,234 visits')).toBeOnTheScreen();
  });

  it.each(['Rename tag', 'Delete tag'] as const)('disables "%s"', async action => {
    addTaggedLinks(server);
    await renderOfflineTags();

    chooseTagAction('promo', action);

    expect(screen.getByText(action)).toBeDisabled();
  });

  it('reports the unreachable server if no tag is saved', async () => {
    await renderOfflineTags();

    expect(await screen.findByText('Can’t reach Homelab')).toBeOnTheScreen();
  });
});
