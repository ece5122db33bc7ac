import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { captureRequestTimeouts } from '../support/clock';
import {
  getListedCodes,
  getListRequests,
  getRow,
  LIST_REQUEST,
  OFFLINE_NOTICE,
  openFilterSheet,
  pullToRefresh,
  renderLinkList,
  toggleTag,
  typeSearchText,
  waitForListedCodes,
} from '../support/linkList';
import { relaunchApp, renderConnectedApp } from '../support/renderApp';
import { setUpFakeServer } from '../support/setUpFakeServer';

const server = setUpFakeServer();

// The oldest link is on the second page, so only the background sync saves it.
beforeEach(() => {
  server.addLink({ shortCode: 'archive', title: 'Old archive', tags: ['docs'], visitCount: 7 });
  server.addLinks(24);
});

async function launchOffline() {
  return relaunchApp(await renderLinkList(server), { isConnected: false });
}

describe('acceptance: offline', () => {
  it('shows the saved copy and the offline bar, and disables Create', async () => {
    await launchOffline();

    expect(await screen.findByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    expect(screen.getByText('Link 24')).toBeOnTheScreen();
    expect(screen.getByLabelText('Create link')).toBeDisabled();
  });
});

describe('the saved copy', () => {
  it('offers no deletion', async () => {
    await launchOffline();

    expect(getRow('Link 24').props.accessibilityActions.map(({ name }) => name)).not.toContain('delete');
  });

  it.each([
    'ARCHIVE',
    's.example.com/archive',
    'https://s.example.com/archive/',
    'https://s.example.com/archive?utm_source=mail',
  ])('can be searched for %s', async text => {
    await launchOffline();

    typeSearchText(text);

    await waitForListedCodes(['archive']);
  });

  it('says that a search without results covered only the saved links', async () => {
    await launchOffline();

    typeSearchText('invoice');

    expect(await screen.findByText(/^Nothing in the saved copy matches/)).toBeOnTheScreen();
  });

  it('can be filtered by tag', async () => {
    await launchOffline();
    openFilterSheet();
    await toggleTag('docs');

    fireEvent.press(screen.getByText('Show links'));

    await waitForListedCodes(['archive']);
  });

  it('can be sorted', async () => {
    await launchOffline();

    fireEvent.press(screen.getByText('Most visited'));

    expect(getListedCodes()[0]).toBe('archive');
  });

  it('is filled after a refresh has aborted the first attempt', async () => {
    server.holdRequests({ ...LIST_REQUEST, query: { itemsPerPage: '1000' } });
    const { store } = await renderConnectedApp(server);
    await waitFor(() => expect(getListRequests(server)).toHaveLength(2));
    const [, firstAttempt] = getListRequests(server);

    pullToRefresh();
    await waitFor(() => expect(firstAttempt.aborted).toBe(true));
    server.clearFailures();

    await waitFor(() => expect(Object.keys(store.getState().links.entities)).toHaveLength(25));
  });
});

describe('a saved server that never responds', () => {
  async function launchWithoutResponse() {
    const app = await renderLinkList(server);
    server.failRequests({ mode: 'noResponse' });
    const expireTimeouts = captureRequestTimeouts();
    const { store } = await relaunchApp(app);
    await waitFor(() => expect(server.requests).toHaveLength(3));
    return { store, expireTimeouts };
  }

  it('shows the saved copy before any response', async () => {
    await launchWithoutResponse();

    expect(screen.getByText('Link 24')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_NOTICE)).not.toBeOnTheScreen();
  });

  it('shows the offline bar after the timeout and does not mark the key rejected', async () => {
    const { store, expireTimeouts } = await launchWithoutResponse();

    expireTimeouts();

    expect(await screen.findByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    expect(store.getState().servers.profiles[0].status).toBe('unreachable');
  });
});

describe('recovery', () => {
  it('reloads when the network returns', async () => {
    const { services } = await launchOffline();
    server.addLink({ title: 'Added meanwhile' });

    act(() => services.connectivity.setConnected(true));

    expect(await screen.findByText('Added meanwhile')).toBeOnTheScreen();
    expect(screen.getByLabelText('Create link')).toBeEnabled();
  });

  it('reaches the server again on a return to the foreground', async () => {
    const { services } = await renderLinkList(server);
    server.failRequests({ mode: 'connectionReset' });
    pullToRefresh();
    await screen.findByText(OFFLINE_NOTICE);
    server.clearFailures();
    server.addLink({ title: 'Added meanwhile' });

    act(() => services.lifecycle.emitForeground());

    expect(await screen.findByText('Added meanwhile')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_NOTICE)).not.toBeOnTheScreen();
  });
});
