import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { formatApiDate } from '../../src/utils/formatApiDate';
import { getAxisTicks } from '../../src/utils/visits/chartAxis';
import { getRecentRange } from '../../src/utils/visits/localDays';
import { setClock } from '../support/clock';
import { relaunchApp } from '../support/renderApp';
import { setUpFakeServer } from '../support/setUpFakeServer';
import { openTab, renderStatsTab } from '../support/statsScreen';
import { addVisitsPerDay, getDaysAgo, listVisitRequests } from '../support/visits';

const server = setUpFakeServer();

const HUMAN_COUNT_REQUEST = { query: { excludeBots: 'true' } };

beforeEach(() => {
  setClock(new Date(2030, 0, 30, 12));
  server.addLink({ shortCode: 'sale', title: 'Sale' });
});

function add100000Visits() {
  server.addVisits('sale', { count: 10, date: getDaysAgo(29) });
  addVisitsPerDay(server, 'sale', { human: 3_000, bot: 333 });
}

/** Resolves when every one of the five concurrent days waits for its held response. */
async function waitForHeldCounts() {
  const listHeldCounts = () => server.requests.filter(({ query }) => query.excludeBots);
  await waitFor(() => expect(listHeldCounts()).toHaveLength(5));
  return listHeldCounts();
}

it.each([
  ['7 days', '14 visits'],
  ['30 days', '60 visits'],
  ['90 days', '180 visits'],
])('charts the last %s', async (range, expectedTotal) => {
  addVisitsPerDay(server, 'sale', { dayCount: 100, human: 1, bot: 1 });
  await renderStatsTab(server);

  fireEvent.press(await screen.findByText(range));

  expect(await screen.findByText(expectedTotal)).toBeOnTheScreen();
});

it.each([4, 6, 8, 12, 15, 20, 30, 60, 150, 300])(
  'labels every tick of the axis for a peak of %d',
  async peak => {
    server.addVisits('sale', { count: peak, date: getDaysAgo(3), isBot: false });

    await renderStatsTab(server);

    const chart = await screen.findByLabelText(/^Daily visits/);
    const labels = chart.findAllByType(SvgText).map(label => label.props.children);
    expect(labels.filter(label => /^\d+$/.test(label))).toEqual(getAxisTicks(peak).map(String));
  },
);

it('describes the chart to a screen reader', async () => {
  server.addVisits('sale', { count: 2, date: getDaysAgo(20) });
  server.addVisits('sale', { count: 7, date: getDaysAgo(3) });

  await renderStatsTab(server);

  expect(
    await screen.findByLabelText('Daily visits from Jan 1 to Jan 30. The busiest day was Jan 27 with 7.'),
  ).toBeOnTheScreen();
});

it.each([
  [59, 'Up 18% vs previous 30 days'],
  [25, 'Down 50% vs previous 30 days'],
  [50, '0% vs previous 30 days'],
])('compares %d visits with the 50 of the previous period', async (count, expectedLabel) => {
  server.addVisits('sale', { count: 50, date: getDaysAgo(30) });
  server.addVisits('sale', { count, date: getDaysAgo(29) });

  await renderStatsTab(server);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('hides the comparison if the previous period has no visits', async () => {
  server.addVisits('sale', { count: 4, date: getDaysAgo(60) });
  server.addVisits('sale', { count: 3 });

  await renderStatsTab(server);

  await screen.findByText('3 visits');
  expect(screen.queryByText(/vs previous/)).not.toBeOnTheScreen();
});

it('draws the chart although the comparison fails', async () => {
  server.addVisits('sale', { count: 3 });
  server.failRequests({ path: '/visits/non-orphan', query: { itemsPerPage: '1' }, status: 500 });

  await renderStatsTab(server);

  expect(await screen.findByText('3 visits')).toBeOnTheScreen();
});

describe('with 100,000 visits', () => {
  beforeEach(add100000Visits);

  it('is exact from one page of visits, which the breakdown shares', async () => {
    await renderStatsTab(server);

    expect(await screen.findByText('100,000 visits')).toBeOnTheScreen();
    expect(screen.getByText('From the latest 1,000 of 100,000 visits.')).toBeOnTheScreen();
    expect(listVisitRequests(server, { pageSize: 1_000 })).toHaveLength(1);
  });

  it('shows progress instead of a partial chart', async () => {
    const { start } = getRecentRange(new Date(), 10);
    server.holdRequests({ query: { startDate: formatApiDate(start) } });

    await renderStatsTab(server);

    await waitFor(() =>
      expect(screen.getByLabelText('Counting visits')).toHaveAccessibilityValue({ now: 95 }),
    );
    expect(screen.queryByLabelText(/^Daily visits/)).not.toBeOnTheScreen();
  });

  it.each([
    ['the user leaves the screen', () => openTab('Settings')],
    ['the range changes', () => fireEvent.press(screen.getByText('7 days'))],
  ])('cancels the requests when %s', async (_description, interruptLoad) => {
    server.holdRequests(HUMAN_COUNT_REQUEST);
    await renderStatsTab(server);
    const heldRequests = await waitForHeldCounts();

    await interruptLoad();

    await waitFor(() => expect(heldRequests.map(({ aborted }) => aborted)).toEqual(Array(5).fill(true)));
  });

  describe('on a second launch', () => {
    async function relaunchAfterFirstLoad() {
      const app = await renderStatsTab(server);
      await screen.findByText('100,000 visits');
      await relaunchApp(app);
      server.clearRequests();
    }

    it('draws the chart before any response', async () => {
      await relaunchAfterFirstLoad();
      server.holdRequests();

      await openTab('Stats');

      expect(await screen.findByText('100,000 visits')).toBeOnTheScreen();
    });

    it('refreshes the chart with five counts', async () => {
      await relaunchAfterFirstLoad();
      server.addVisits('sale', { count: 2 });
      server.holdRequests({ path: '/visits/non-orphan', query: { itemsPerPage: '1000' } });

      await openTab('Stats');

      expect(await screen.findByText('100,002 visits')).toBeOnTheScreen();
      expect(listVisitRequests(server, { pageSize: 1 })).toHaveLength(5);
    });

    it('loads the breakdown although the chart needs no page', async () => {
      await relaunchAfterFirstLoad();

      await openTab('Stats');

      expect(await screen.findByText('From the latest 1,000 of 100,000 visits.')).toBeOnTheScreen();
    });
  });
});
