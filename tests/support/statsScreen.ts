import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { LINK_PAGE_SIZE } from '../../src/constants/limits';
import { createConnectedStore } from './createTestStore';
import { LIST_REQUEST } from './linkList';
import { renderApp } from './renderApp';

export async function openTab(name: 'Links' | 'Stats' | 'Settings') {
  // The tab bar follows the screen, whose heading can have the same text.
  const [tabLabel] = (await screen.findAllByText(name)).reverse();
  fireEvent.press(tabLabel);
}

/** Opens Stats before the list's first page arrives, after which the widget refresh would send the same requests. */
export async function renderStatsTab(
  server: FakeShlinkServer,
  options?: Parameters<typeof createConnectedStore>[1],
) {
  const app = await createConnectedStore(server, options);
  const releaseList = server.holdRequests({
    ...LIST_REQUEST,
    query: { itemsPerPage: String(LINK_PAGE_SIZE) },
  });
  await renderApp(app);
  await openTab('Stats');
  releaseList();
  return app;
}

export async function pullToRefreshStats() {
  await act(async () => screen.getByTestId('stats-scroll-view').props.refreshControl.props.onRefresh());
}

export function addLinkWithVisits(server: FakeShlinkServer, title: string, visitCount: number) {
  return server.addLink({ shortCode: title.toLowerCase(), title, visitCount });
}
