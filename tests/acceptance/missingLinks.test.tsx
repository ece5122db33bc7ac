import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { setClock } from '../support/clock';
import { fillFields, LONG_URL, saveForm } from '../support/linkForm';
import { renderLinkList } from '../support/linkList';
import { waitForStartedRequests } from '../support/serverState';
import { setUpFakeServer } from '../support/setUpFakeServer';
import { openTab } from '../support/statsScreen';
import { getDaysAgo } from '../support/visits';

const TITLE = 'Visits to missing links';
const PAST_DATE = '2020-01-01T00:00:00Z';
const FUTURE_DATE = '2099-01-01T00:00:00Z';
const ORPHAN_REQUEST = { path: '/visits/orphan' };

const server = setUpFakeServer();

beforeEach(() => setClock(new Date(2026, 2, 10, 12)));

function addMissingVisits(path: string, count = 1, date?: Date) {
  server.addOrphanVisits({ visitedUrl: `https://s.example.com/${path}`, count, date });
}

function getOrphanRequests() {
  return server.requests.filter(({ path }) => path === ORPHAN_REQUEST.path);
}

async function renderStats() {
  const app = await renderLinkList(server);
  await openTab('Stats');
  return app;
}

async function renderMissingLinks() {
  const app = await renderStats();
  fireEvent.press(await screen.findByText(TITLE));
  await screen.findByTestId('missing-link-list');
  return app;
}

function pressRow(address: string) {
  fireEvent.press(within(screen.getByTestId('missing-link-list')).getByLabelText(address));
}

function getListedCounts() {
  return screen.getByTestId('missing-link-list').props.data.map(row => [row.shortCode, row.visitCount]);
}

describe('the row on Stats', () => {
  it('counts the invalid short URL visits of the last 30 days with one request', async () => {
    addMissingVisits('sale', 7, getDaysAgo(30));
    addMissingVisits('sale', 312, getDaysAgo(29));
    server.addOrphanVisits({ type: 'base_url', count: 45 });

    await renderStats();

    expect(await screen.findByText('312')).toBeOnTheScreen();
    expect(getOrphanRequests().map(({ query }) => query.itemsPerPage)).toEqual(['1']);
  });

  it('is shown although no link has visits', async () => {
    await renderStats();

    await screen.findByText('No visits recorded yet');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('is absent on a server older than 4.0', async () => {
    server.configure({ version: '3.5.0' });
    await renderStats();

    await screen.findByText('No visits recorded yet');

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
    await waitForStartedRequests(server);
    expect(getOrphanRequests()).toEqual([]);
  });

  it('fails without affecting the other sections', async () => {
    server.addLink({ visitCount: 3 });
    server.failRequests({ ...ORPHAN_REQUEST, status: 500 });

    await renderStats();

    expect(await screen.findByText('Couldn’t load the count')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Total visits: 3\./)).toBeOnTheScreen();
  });

  it('loads the count again on Retry', async () => {
    addMissingVisits('sale', 27);
    server.failNextRequest({ ...ORPHAN_REQUEST, status: 500 });
    await renderStats();

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('27')).toBeOnTheScreen();
  });
});

describe('the list of missing links', () => {
  it('groups the visits by short code, most visited first', async () => {
    addMissingVisits('sale', 2);
    addMissingVisits('s%61le?utm_source=mail', 2);
    addMissingVisits('beta', 3);

    await renderMissingLinks();

    expect(getListedCounts()).toEqual([
      ['sale', 4],
      ['beta', 3],
    ]);
  });

  it('shows the time of the last visit', async () => {
    addMissingVisits('sale', 1, new Date(2026, 2, 1, 8));
    addMissingVisits('sale', 1, new Date(2026, 2, 9, 15, 30));

    await renderMissingLinks();

    expect(screen.getByText(/^Last visit Mar 9, 2026.*3:30/)).toBeOnTheScreen();
  });

  it('downloads one page of many visits and says so', async () => {
    addMissingVisits('sale', 50_000);

    await renderMissingLinks();

    expect(screen.getByText('The list covers the latest 1,000 of these visits.')).toBeOnTheScreen();
    expect(getOrphanRequests().filter(({ query }) => query.itemsPerPage !== '1')).toHaveLength(1);
  });

  it('accounts for visits without a recorded URL', async () => {
    server.addOrphanVisits({ visitedUrl: null, count: 3 });

    await renderMissingLinks();

    expect(screen.getByText(/^3 visits aren’t listed/)).toBeOnTheScreen();
  });

  it('marks a saved link that is disabled without requesting any link', async () => {
    server.addLink({ shortCode: 'rsvp', validUntil: PAST_DATE });
    addMissingVisits('rsvp');
    addMissingVisits('sale');

    await renderMissingLinks();

    expect(within(screen.getByTestId('missing-link-list')).getByText('Expired')).toBeOnTheScreen();
    expect(server.requests.filter(({ path }) => /rsvp|sale/.test(path))).toEqual([]);
  });

  it('has an empty state', async () => {
    await renderMissingLinks();

    expect(screen.getByText('No visits to missing links')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    addMissingVisits('sale');
    server.failNextRequest({ ...ORPHAN_REQUEST, query: { itemsPerPage: '1000' }, status: 500 });
    await renderStats();
    fireEvent.press(await screen.findByText(TITLE));

    fireEvent.press(await screen.findByText('Retry'));

    expect(await screen.findByLabelText('s.example.com/sale')).toBeOnTheScreen();
  });

  it('keeps its rows when the network is lost', async () => {
    addMissingVisits('sale');
    const { services } = await renderMissingLinks();

    await act(async () => services.connectivity.setConnected(false));

    expect(screen.getByText('Offline – this list may be out of date')).toBeOnTheScreen();
    expect(getListedCounts()).toEqual([['sale', 1]]);
  });

  it('reports the unreachable server when opened offline', async () => {
    const { services } = await renderStats();
    await screen.findByText('No visits recorded yet');
    await act(async () => services.connectivity.setConnected(false));

    fireEvent.press(screen.getByText(TITLE));

    expect(await screen.findByText('Can’t reach Homelab')).toBeOnTheScreen();
  });
});

describe('a missing link', () => {
  it.each([
    ['s.example.com', null],
    ['b.example.com', 'b.example.com'],
  ])('is created with its slug on %s', async (host, domain) => {
    server.addLink({ shortCode: 'other', domain: 'b.example.com' });
    server.addOrphanVisits({ visitedUrl: `https://${host}/sale?ref=flyer` });
    await renderMissingLinks();
    pressRow(`${host}/sale`);

    fireEvent.press(await screen.findByText('Create this link'));
    await screen.findByLabelText('Long URL');
    fillFields({ 'Long URL': LONG_URL });
    await saveForm();

    expect(server.findLink({ shortCode: 'sale', domain })).toMatchObject({ longUrl: LONG_URL });
  });

  it.each([
    [{ validUntil: PAST_DATE }, 'This link exists, but it has expired.'],
    [{ maxVisits: 1, visitCount: 1 }, 'This link exists, but it has reached its visit limit.'],
    [{ validSince: FUTURE_DATE }, 'This link exists, but it isn’t valid yet.'],
    [{}, 'This link exists now and works.'],
  ])('is explained if the server has it with %j', async (fields, expectedMessage) => {
    addMissingVisits('rsvp');
    await renderMissingLinks();
    server.addLink({ shortCode: 'rsvp', ...fields });

    pressRow('s.example.com/rsvp');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('opens in Detail if it exists', async () => {
    addMissingVisits('rsvp');
    await renderMissingLinks();
    server.addLink({ shortCode: 'rsvp', title: 'Meetup', validUntil: PAST_DATE });
    pressRow('s.example.com/rsvp');

    fireEvent.press(await screen.findByText('Show link details'));

    expect(await screen.findByText('Save image')).toBeOnTheScreen();
    expect(screen.getByText('Meetup')).toBeOnTheScreen();
  });

  it.each([
    ['wp-login.php', /only the letters A–Z/],
    ['sale%20', /only the letters A–Z/],
    ['sale/visits', /only the letters A–Z/],
    ['a'.repeat(65), /at most 64 characters/],
    ['shorten', /Shlink reserves “shorten”/],
  ])('explains why /%s cannot be created', async (path, expectedMessage) => {
    addMissingVisits(path);
    await renderMissingLinks();

    pressRow(`s.example.com/${decodeURIComponent(path).trim()}`);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText('Create this link')).not.toBeOnTheScreen();
  });

  it('is checked again on Retry after a server error', async () => {
    addMissingVisits('sale');
    await renderMissingLinks();
    server.failNextRequest({ path: '/short-urls/sale', status: 500 });
    pressRow('s.example.com/sale');

    fireEvent.press(await screen.findByText('Retry'));

    await waitFor(() => expect(screen.getByText('Create this link')).toBeOnTheScreen());
  });
});
