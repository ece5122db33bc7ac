import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { renderConnectedApp } from './renderApp';

export async function openTab(name: 'Links' | 'Stats' | 'Settings') {
  // The tab bar follows the screen, whose heading can have the same text.
  const [tabLabel] = (await screen.findAllByText(name)).reverse();
  fireEvent.press(tabLabel);
}

export async function renderStatsTab(...parameters: Parameters<typeof renderConnectedApp>) {
  const app = await renderConnectedApp(...parameters);
  await openTab('Stats');
  return app;
}

export async function pullToRefreshStats() {
  await act(async () => screen.getByTestId('stats-scroll-view').props.refreshControl.props.onRefresh());
}

export function addLinkWithVisits(server: FakeShlinkServer, title: string, visitCount: number) {
  return server.addLink({ shortCode: title.toLowerCase(), title, visitCount });
}
