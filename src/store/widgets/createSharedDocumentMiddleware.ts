import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { topLinksRequested, totalsRequested } from '../activityActions';
import { activeServerChanged, serverUpdated } from '../serversSlice';
import { selectStartupStatus, startupStatusChanged, syncRequested } from '../sessionSlice';
import { topLinksLoaded, totalsLoaded } from '../statsSlice';
import type { RootState } from '../types';
import type { SharedDocumentWriter } from './createSharedDocumentWriter';
import { selectSharedServer, selectWidgetSnapshot } from './sharedDocumentSelectors';

/** Copies the active server and its statistics to the storage that the widgets read. It sends no request. */
export function createSharedDocumentMiddleware(writer: SharedDocumentWriter): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState>();

  startListening({
    matcher: isAnyOf(startupStatusChanged, activeServerChanged, serverUpdated, syncRequested),
    effect: (action, listener) => {
      // Before a successful restore, the state has no server although the user may have one.
      if (selectStartupStatus(listener.getState()) !== 'ready') {
        return;
      }
      const server = selectSharedServer(listener.getState());
      if (server === null || activeServerChanged.match(action)) {
        writer.writeSnapshot(null);
      }
      writer.writeServer(server);
    },
  });

  // A part stays pending after a failure, so a snapshot never combines new totals with old top links.
  const pendingParts = new Set<'totals' | 'topLinks'>();
  startListening({
    matcher: isAnyOf(totalsRequested, topLinksRequested),
    effect: action => {
      pendingParts.add(totalsRequested.match(action) ? 'totals' : 'topLinks');
    },
  });
  startListening({
    matcher: isAnyOf(totalsLoaded, topLinksLoaded),
    effect: (action, listener) => {
      pendingParts.delete(totalsLoaded.match(action) ? 'totals' : 'topLinks');
      const snapshot = selectWidgetSnapshot(listener.getState());
      if (snapshot && pendingParts.size === 0) {
        writer.writeSnapshot(snapshot);
      }
    },
  });

  return middleware;
}
