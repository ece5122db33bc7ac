import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { emitDeepLink, pressText } from '../support/linkDetail';
import { renderConnectedApp } from '../support/renderApp';
import { setUpFakeServer } from '../support/setUpFakeServer';

const MAX_PAGE_SIZE = 2_000;
const PAGED_PATHS = [
  '/short-urls',
  '/short-urls/sale/visits',
  '/tags/stats',
  '/visits/non-orphan',
  '/visits/orphan',
];

const server = setUpFakeServer();

beforeEach(() => {
  server.addLink({ shortCode: 'sale', tags: ['promo'], visitCount: 200_000, botVisitCount: 1_000 });
  server.addOrphanVisits({ count: 3 });
});

it('sends a bounded page size with every list request', async () => {
  const app = await renderConnectedApp(server, { initialUrl: 'app://links/sale' });
  await screen.findByLabelText(/^Daily visits/);
  await emitDeepLink(app, 'app://stats');
  await screen.findByText('200,000 visits');
  await pressText('Visits to missing links');
  await screen.findByTestId('missing-link-list');
  await emitDeepLink(app, 'app://create');
  fireEvent(await screen.findByLabelText('Tags'), 'focus');
  await waitFor(() =>
    expect(server.requests.map(({ path }) => path)).toEqual(expect.arrayContaining(PAGED_PATHS)),
  );

  const pageSizes = server.requests
    .filter(({ path }) => PAGED_PATHS.includes(path))
    .map(({ query }) => Number(query.itemsPerPage));

  expect(pageSizes.filter(pageSize => !(pageSize >= 1 && pageSize <= MAX_PAGE_SIZE))).toEqual([]);
});

it('shows the totals of 200,000 visits without any response that lists visits', async () => {
  server.holdRequests({ path: '/short-urls/sale/visits' });

  await renderConnectedApp(server, { initialUrl: 'app://links/sale' });

  expect(
    await screen.findByLabelText('Total visits: 200,000. Human: 199,000. Bot: 1,000.'),
  ).toBeOnTheScreen();
});
