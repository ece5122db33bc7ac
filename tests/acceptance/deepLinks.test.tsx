import { screen, waitFor } from '@testing-library/react-native';

import {
  emitDeepLink,
  goBack,
  listWriteRequests,
  openLinkDetail,
  pressText,
  waitUntilListIsShown,
} from '../support/linkDetail';
import { fillFields, openCreateForm, saveForm } from '../support/linkForm';
import { renderLinkList } from '../support/linkList';
import { answerDialog, renderConnectedApp, renderFreshApp } from '../support/renderApp';
import { submitServerForm } from '../support/servers';
import { waitForStartedRequests } from '../support/serverState';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer({ multiSegmentSlugs: true });

const LONG_URL = 'https://example.com/a?id=1&ref=2#top';

beforeEach(() => {
  server.addLink({ shortCode: 'abc12', title: 'Spring sale', visitCount: 3 });
});

async function startCold(url: string) {
  await renderConnectedApp(server, { initialUrl: url });
}

async function startWarm(url: string) {
  await emitDeepLink(await renderLinkList(server), url);
}

describe('acceptance: deep link', () => {
  it('opens Detail for app://links/abc12', async () => {
    await startCold('app://links/abc12');

    expect(await screen.findByRole('heading', { name: 'Spring sale' })).toBeOnTheScreen();
    expect(screen.getByLabelText('s.example.com/abc12')).toBeOnTheScreen();
  });
});

describe.each([
  ['cold', 'app', startCold],
  ['cold', 'linkperch', startCold],
  ['warm', 'app', startWarm],
  ['warm', 'linkperch', startWarm],
])('%s start with %s://', (_start, scheme, openUrl) => {
  it.each([
    ['links', 'Most visited'],
    ['links/abc12', 'Delete link'],
    ['links/unknown', 'Link not found'],
    ['stats', 'Top links'],
  ])('opens %s', async (path, expectedText) => {
    await openUrl(`${scheme}://${path}`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('fills in Create without saving', async () => {
    await openUrl(`${scheme}://create?url=${encodeURIComponent(LONG_URL)}`);

    expect(await screen.findByLabelText('Long URL')).toHaveDisplayValue(LONG_URL);
    await waitForStartedRequests(server);
    expect(listWriteRequests(server)).toEqual([]);
  });
});

it.each([
  ['app://links/abc12', 'Delete link'],
  ['app://links/unknown', 'Link not found'],
  ['app://create', 'Save'],
])('leads Back from %s to the list', async (url, expectedText) => {
  await startCold(url);
  await screen.findByText(expectedText);

  await goBack();

  await waitUntilListIsShown();
});

it('leads "Back to links" to the list', async () => {
  await startCold('app://links/unknown');

  await pressText('Back to links');

  await waitUntilListIsShown();
});

it('opens the list over Detail', async () => {
  const app = await openLinkDetail(server, 'abc12');

  await emitDeepLink(app, 'app://links');

  await waitUntilListIsShown();
});

it('opens the same deep link a second time', async () => {
  const app = await openLinkDetail(server, 'abc12');
  await goBack();

  await emitDeepLink(app, 'app://links/abc12');

  expect(await screen.findByText('Delete link')).toBeOnTheScreen();
});

it.each([
  ['?domain=b.example.com', 'Other domain'],
  ['?domain=s.example.com', 'Spring sale'],
  ['', 'Spring sale'],
])('selects the link by the domain in "%s"', async (query, title) => {
  server.addLink({ shortCode: 'abc12', domain: 'b.example.com', title: 'Other domain' });

  await startWarm(`app://links/abc12${query}`);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

it('resolves the default domain before the domains of the server are known', async () => {
  await startCold('app://links/abc12?domain=s.example.com');

  expect(await screen.findByRole('heading', { name: 'Spring sale' })).toBeOnTheScreen();
});

describe('docs%2Fv2', () => {
  beforeEach(() => {
    server.addVisits(server.addLink({ shortCode: 'docs/v2' }), { count: 2 });
  });

  it('shows the chart', async () => {
    await startCold('app://links/docs%2Fv2');

    expect(await screen.findByText('2 visits')).toBeOnTheScreen();
  });

  it('can be edited', async () => {
    await startCold('app://links/docs%2Fv2');

    await pressText('Edit');
    fillFields({ Title: 'Manual' });
    await saveForm();

    expect(server.findLink('docs/v2').title).toBe('Manual');
  });

  it('can be deleted', async () => {
    const app = await openLinkDetail(server, 'docs/v2');

    await pressText('Delete link');
    await answerDialog(app, true);

    await screen.findByText('Link deleted');
    expect(server.findLink('docs/v2')).toBeUndefined();
  });
});

it('shows onboarding first and the link afterwards', async () => {
  const app = await renderFreshApp({ initialUrl: 'app://links/abc12' });

  await submitServerForm(app, server);

  expect(await screen.findByText('Delete link')).toBeOnTheScreen();
});

it.each(['app://', 'app://unknown', 'app://links/%E0%A4%A', 'not a link'])(
  'opens the next deep link after the malformed link "%s"',
  async url => {
    const app = await renderConnectedApp(server, { initialUrl: url });

    await emitDeepLink(app, 'app://stats');

    expect(await screen.findByText('Top links')).toBeOnTheScreen();
  },
);

it('ignores parameters that ask for a write', async () => {
  await startCold('app://links/abc12?action=delete&title=Changed');

  await screen.findByText('Delete link');

  await waitForStartedRequests(server);
  expect(listWriteRequests(server)).toEqual([]);
});

describe.each([
  ['app://stats', () => screen.queryByText('Top links')],
  ['app://create?url=https://example.org/b', () => screen.queryByDisplayValue('https://example.org/b')],
])('%s over a form with unsaved input', (url, queryTarget) => {
  async function emitOverForm(isConfirmed: boolean) {
    const app = await openCreateForm(server);
    fillFields({ 'Long URL': LONG_URL });
    await emitDeepLink(app, url);
    await answerDialog(app, isConfirmed);
  }

  it('keeps the input if the user declines', async () => {
    await emitOverForm(false);

    expect(screen.getByLabelText('Long URL')).toHaveDisplayValue(LONG_URL);
  });

  it('opens if the user discards the input', async () => {
    await emitOverForm(true);

    await waitFor(() => expect(queryTarget()).toBeOnTheScreen());
  });
});
