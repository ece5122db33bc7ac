import { act } from '@testing-library/react-native';

import type { FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';

export function getNewestServerCodes(server: FakeShlinkServer, linkCount: number): string[] {
  return server
    .listLinks()
    .toReversed()
    .slice(0, linkCount)
    .map(link => link.shortCode);
}

/**
 * Waits until the requests that the app has started are in `server.requests`, so that their absence can be
 * asserted. The server accepts connections in order, and does not log its control API.
 */
export async function waitForStartedRequests(server: FakeShlinkServer) {
  await act(async () => {});
  await (await fetch(new URL('/control/state', server.baseUrl))).text();
}
