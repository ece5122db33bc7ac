import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setClock } from '../support/clock';
import { setUpFakeServer } from '../support/setUpFakeServer';
import { openTab, renderStatsTab } from '../support/statsScreen';
import { getDaysAgo, listVisitRequests } from '../support/visits';

const server = setUpFakeServer();

const WINDOWS_FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0';

beforeEach(() => {
  // The loader times its requests with `Date`, so a fixed clock also fixes how much it downloads.
  setClock(new Date(2030, 0, 30, 12));
  server.addLink({ shortCode: 'sale', title: 'Sale' });
});

it.each([
  ['Referrers', 'news.example.org'],
  ['Countries', 'Germany'],
  ['Devices', 'Desktop'],
  ['Browsers', 'Firefox'],
])('groups visits under %s', async (tab, expectedName) => {
  const referer = 'https://news.example.org/item?id=1';
  server.addVisits('sale', { count: 3, referer, countryCode: 'DE', userAgent: WINDOWS_FIREFOX });
  server.addVisits('sale', { referer: '', countryCode: null, userAgent: '' });
  await renderStatsTab(server);

  fireEvent.press(await screen.findByText(tab));

  expect(await screen.findByLabelText(`${expectedName}: 3 visits, 75%`)).toBeOnTheScreen();
});

it.each([
  ['Referrers', 'Direct'],
  ['Countries', 'Unknown'],
])('counts visits without details under %s as %s', async (tab, expectedName) => {
  server.addVisits('sale', { count: 3, countryCode: null, referer: '', visitedUrl: null });
  await renderStatsTab(server);
  await screen.findByText('3 visits');

  fireEvent.press(screen.getByText(tab));

  expect(await screen.findByLabelText(`${expectedName}: 3 visits, 100%`)).toBeOnTheScreen();
});

it("follows the chart's range", async () => {
  server.addVisits('sale', { date: getDaysAgo(20), referer: '' });
  await renderStatsTab(server);
  await screen.findByLabelText('Direct: 1 visit, 100%');

  fireEvent.press(screen.getByText('7 days'));

  expect(await screen.findByText('No visits in the last 7 days.')).toBeOnTheScreen();
});

it('covers every visit that the chart has downloaded', async () => {
  server.addVisits('sale', { count: 2_500, referer: '' });

  await renderStatsTab(server);

  expect(await screen.findByLabelText('Direct: 2,500 visits, 100%')).toBeOnTheScreen();
  expect(screen.queryByText('Load more')).not.toBeOnTheScreen();
});

describe('from part of the range', () => {
  async function renderPartialBreakdown() {
    server.addVisits('sale', { count: 19_000, referer: 'https://old.example/' });
    server.addVisits('sale', { count: 1_000, referer: '' });
    await renderStatsTab(server);
    await screen.findByText('20,000 visits');
  }

  async function loadMoreUntilPage3() {
    await renderPartialBreakdown();
    server.holdRequests({ query: { page: '3' } });
    fireEvent.press(screen.getByText('Load more'));
    await screen.findByText('From the latest 2,000 of 20,000 visits.');
    await waitFor(() => expect(server.requests.at(-1)?.query.page).toBe('3'));
  }

  it('adds older visits on Load more', async () => {
    await renderPartialBreakdown();

    fireEvent.press(screen.getByText('Load more'));

    expect(await screen.findByText('From the latest 11,000 of 20,000 visits.')).toBeOnTheScreen();
    expect(screen.getByLabelText('old.example: 10,000 visits, 91%')).toBeOnTheScreen();
  });

  it('shows the progress of Load more', async () => {
    await loadMoreUntilPage3();

    expect(screen.getByLabelText('Loading more visits')).toHaveAccessibilityValue({ now: 10 });
  });

  it('aborts on Cancel and keeps the pages so far', async () => {
    await loadMoreUntilPage3();

    fireEvent.press(screen.getByText('Cancel'));

    await waitFor(() => expect(server.requests.at(-1)?.aborted).toBe(true));
    expect(screen.getByText('From the latest 2,000 of 20,000 visits.')).toBeOnTheScreen();
  });

  it('continues after a failed page on Retry', async () => {
    await renderPartialBreakdown();
    server.failNextRequest({ query: { page: '3' }, status: 500 });
    fireEvent.press(screen.getByText('Load more'));

    fireEvent.press(await screen.findByText('Retry'));

    expect(await screen.findByText('From the latest 12,000 of 20,000 visits.')).toBeOnTheScreen();
    expect(server.requests.filter(({ query }) => query.page === '2')).toHaveLength(1);
  });

  it('downloads no visits again when the user returns to the tab', async () => {
    server.addVisits('sale', { count: 20_000, date: getDaysAgo(1) });
    await renderStatsTab(server);
    await screen.findByText('20,000 visits');
    await openTab('Settings');
    server.addVisits('sale');

    await openTab('Stats');

    await screen.findByText('20,001 visits');
    expect(listVisitRequests(server, { pageSize: 1_000 })).toHaveLength(1);
  });
});
