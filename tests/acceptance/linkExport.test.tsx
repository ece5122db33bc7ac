import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';

import {
  getListRequests,
  LIST_REQUEST,
  openMoreOptions,
  renderLinkList,
  searchLinks,
  toggleTag,
} from '../support/linkList';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

function exportLinks() {
  openMoreOptions();
  fireEvent.press(screen.getByText('Export as CSV'));
}

async function findExportedCodes({ services: { sharing } }) {
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return Papa.parse<{ shortCode: string }>(sharing.sharedFiles[0].content, { header: true }).data.map(
    row => row.shortCode,
  );
}

it('shares every link of the chosen filter, also those beyond the loaded page', async () => {
  server.addLinks(30, () => ({ tags: ['promo'] }));
  server.addLink({ shortCode: 'untagged' });
  const app = await renderLinkList(server);
  openMoreOptions();
  await toggleTag('promo');

  fireEvent.press(screen.getByText('Export as CSV'));

  expect(await findExportedCodes(app)).toEqual(
    Array.from({ length: 30 }, (_, index) => `link-${30 - index}`),
  );
});

it('shares a dated CSV file and closes the sheet', async () => {
  server.addLinks(1);
  const { services } = await renderLinkList(server);

  exportLinks();

  await waitFor(() => expect(screen.queryByText('Export links')).not.toBeOnTheScreen());
  expect(services.sharing.sharedFiles).toMatchObject([
    { fileName: expect.stringMatching(/^links-\d{4}-\d\d-\d\d\.csv$/), mimeType: 'text/csv' },
  ]);
});

it('shows its progress', async () => {
  server.addLinks(1_200);
  await renderLinkList(server);
  const releaseFirstBatch = server.holdRequests(LIST_REQUEST);
  exportLinks();
  await waitFor(() => expect(getListRequests(server)).toHaveLength(1));
  server.holdRequests(LIST_REQUEST);

  releaseFirstBatch();

  expect(await screen.findByText('1,000 of 1,200')).toBeOnTheScreen();
});

it('aborts its request on Cancel and shares nothing', async () => {
  server.addLinks(1);
  const { services } = await renderLinkList(server);
  server.holdRequests(LIST_REQUEST);
  exportLinks();
  await waitFor(() => expect(getListRequests(server)).toHaveLength(1));

  fireEvent.press(screen.getByText('Cancel'));

  await waitFor(() => expect(getListRequests(server)[0].aborted).toBe(true));
  expect(services.sharing.sharedFiles).toEqual([]);
});

it('succeeds on Retry after a server error', async () => {
  server.addLinks(1);
  const app = await renderLinkList(server);
  server.failNextRequest({ ...LIST_REQUEST, status: 500 });
  exportLinks();
  await screen.findByText('Server error, try again');

  fireEvent.press(screen.getByText('Retry'));

  expect(await findExportedCodes(app)).toEqual(['link-1']);
});

it('reports a share sheet that fails', async () => {
  server.addLinks(1);
  const { services } = await renderLinkList(server);
  services.sharing.failsToShare = true;

  exportLinks();

  expect(await screen.findByText('The file couldn’t be shared. Try again.')).toBeOnTheScreen();
});

it('says so when no link matches', async () => {
  server.addLinks(1);
  await searchLinks(await renderLinkList(server), 'invoice');

  exportLinks();

  expect(await screen.findByText(/nothing to export/)).toBeOnTheScreen();
});

it('is disabled while offline, because the saved copy may be incomplete', async () => {
  server.addLinks(1);
  const { services } = await renderLinkList(server);
  act(() => services.connectivity.setConnected(false));

  openMoreOptions();

  expect(screen.getByText('Export as CSV')).toBeDisabled();
});
