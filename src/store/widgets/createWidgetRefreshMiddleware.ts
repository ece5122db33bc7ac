import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { bulkOperationFinished, bulkOperationStarted, totalsRequested } from '../activityActions';
import { createConfirmed, linkRemoved, linkSaved, listLoaded } from '../linksSlice';
import { selectActiveServerId, selectIsDisconnected } from '../serversSlice';
import { selectSyncCount } from '../sessionSlice';
import type { AppDispatch, RootState } from '../types';
import { refreshWidgetSnapshot } from './widgetThunks';

const isWriteAction = isAnyOf(createConfirmed, linkRemoved, bulkOperationStarted, bulkOperationFinished);

/** Refreshes the widget snapshot once per launch, sync and change of server, and after a create or a delete. */
export function createWidgetRefreshMiddleware(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();
  let refreshedSyncKey: string | undefined;
  let isBulkOperationRunning = false;

  // The Stats tab sends the same requests when it is visible, and its responses update the snapshot too.
  startListening({
    actionCreator: totalsRequested,
    effect: (_action, listener) => {
      refreshedSyncKey = getSyncKey(listener.getState());
    },
  });

  startListening({
    matcher: isAnyOf(bulkOperationStarted, bulkOperationFinished),
    effect: action => {
      isBulkOperationRunning = bulkOperationStarted.match(action);
    },
  });

  startListening({
    // Waiting for the list keeps the slow visit count from occupying the server before the first page.
    predicate: (action, state) =>
      listLoaded.match(action) ? getSyncKey(state) !== refreshedSyncKey : isWriteAction(action),
    effect: async (action, listener) => {
      // A read repeats after every write, so one that ran during a bulk operation would repeat for each link.
      listener.cancelActiveListeners();
      if (isBulkOperationRunning) {
        return;
      }
      // A bulk operation also finishes when the connection is lost. The next sync then refreshes.
      if (selectIsDisconnected(listener.getState())) {
        return;
      }
      // `linkSaved` follows, and also stands for edits. A read that started before it would repeat.
      if (createConfirmed.match(action)) {
        await listener.take(linkSaved.match);
      }
      await listener.dispatch(refreshWidgetSnapshot(listener.signal));
    },
  });

  return middleware;
}

function getSyncKey(state: RootState): string {
  return JSON.stringify([selectActiveServerId(state), selectSyncCount(state)]);
}
