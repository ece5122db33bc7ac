import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import type { TestApp } from './createTestStore';
import { renderConnectedApp } from './renderApp';

export async function openLinkDetail(server: FakeShlinkServer, shortCode: string, query = '') {
  const app = await renderConnectedApp(server, {
    initialUrl: `app://links/${encodeURIComponent(shortCode)}${query}`,
  });
  await screen.findByText('Delete link');
  return app;
}

export async function emitDeepLink({ services }: TestApp, url: string) {
  await act(async () => services.linking.emitUrl(url));
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

export function refreshDetail() {
  act(() => screen.getByTestId('link-detail').props.refreshControl.props.onRefresh());
}

/** Removes the top screen, as the native Back button and the back gesture do. */
export async function goBack() {
  const topScreen = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.onDismissed,
  ).at(-1);
  await act(async () => topScreen.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
}

export async function waitUntilListIsShown() {
  await waitFor(() => expect(screen.getByLabelText('Search links')).toBeOnTheScreen());
}

export function listWriteRequests(server: FakeShlinkServer) {
  return server.requests.filter(({ method }) => method !== 'GET');
}
