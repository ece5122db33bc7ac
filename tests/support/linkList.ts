import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { TOP_LINK_COUNT } from '../../src/constants/statistics';
import type { TestApp } from './createTestStore';
import { renderConnectedApp } from './renderApp';
import { waitForFirstWidgetRefresh } from './widgets';

export const LIST_REQUEST = { method: 'GET', path: '/short-urls' };
export const OFFLINE_NOTICE = 'Offline – showing saved copy';

/** Resolves when the first page is shown, and the saved copy, the domains and the widget's data have loaded. */
export async function renderLinkList(
  server: FakeShlinkServer,
  options?: Parameters<typeof renderConnectedApp>[1],
): Promise<TestApp> {
  const app = await renderConnectedApp(server, options);
  await waitFor(() => {
    const { links, servers } = app.store.getState();
    expect(links.lastSyncedAt).not.toBeNull();
    expect(servers.profiles[0].domains).not.toEqual([]);
  });
  await waitForFirstWidgetRefresh(app.store);
  await act(async () => {});
  server.clearRequests();
  return app;
}

/** Jest has no layout, so the list mounts only its first rows. This returns all that it can scroll to. */
export function getListedCodes(): string[] {
  return screen.getByTestId('link-list').props.data.map(link => link.shortCode);
}

export async function waitForListedCodes(expectedCodes: string[]) {
  await waitFor(() => expect(getListedCodes()).toEqual(expectedCodes));
}

/** Waits until the rows come from the server's answer, not from the saved copy that precedes it. */
export async function waitForListResponse({ store }: TestApp) {
  await waitFor(() => expect(store.getState().links.list).not.toBeNull());
  await act(async () => {});
}

export function getRow(title: string) {
  return screen.getByRole(/^(button|checkbox)$/, { name: title });
}

export function runRowAction(title: string, actionName: 'copy' | 'delete' | 'select') {
  fireEvent(getRow(title), 'accessibilityAction', { nativeEvent: { actionName } });
}

export function pullToRefresh() {
  act(() => screen.getByTestId('link-list').props.refreshControl.props.onRefresh());
}

export function isRefreshing(): boolean {
  return screen.getByTestId('link-list').props.refreshControl.props.refreshing;
}

export function scrollToEnd() {
  fireEvent(screen.getByTestId('link-list'), 'endReached');
}

export function typeSearchText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search links'), text);
}

export async function searchLinks(app: TestApp, text: string) {
  const previousQuery = app.store.getState().links.query;
  typeSearchText(text);
  await waitFor(() => expect(app.store.getState().links.query).not.toBe(previousQuery));
  await waitForListResponse(app);
}

export function openFilterSheet() {
  fireEvent.press(screen.getByLabelText('Filter links'));
}

export function openMoreOptions() {
  openFilterSheet();
  fireEvent.press(screen.getByText('More options'));
}

export async function toggleTag(tag: string) {
  fireEvent.press(await screen.findByRole('checkbox', { name: tag }));
}

/** Omits the request for the top links, which the widget refresh sends to the same path. */
export function getListRequests(server: FakeShlinkServer) {
  return server.requests.filter(
    ({ method, path, query }) =>
      method === LIST_REQUEST.method &&
      path === LIST_REQUEST.path &&
      query.itemsPerPage !== String(TOP_LINK_COUNT),
  );
}

/** Presses Retry. The notice for a rejected key or a redirect leads to Settings instead, so there the user pulls the list. */
export function retryListRequest() {
  const retryButton = screen.queryByText('Retry');
  if (retryButton) {
    fireEvent.press(retryButton);
  } else {
    expect(screen.getByText('Open Settings')).toBeOnTheScreen();
    pullToRefresh();
  }
}

export function getSavedLinks({ store }: TestApp) {
  return store.getState().links.entities;
}
