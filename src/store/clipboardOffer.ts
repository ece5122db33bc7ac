import { createSelector } from '@reduxjs/toolkit';
import { sha256 } from 'js-sha256';

import { parseClipboardUrl } from '../utils/urls/parseClipboardUrl';
import { parseShortUrl } from '../utils/urls/parseShortUrl';
import { selectActiveServer, selectIsOffline } from './serversSlice';
import { clipboardUrlChanged } from './sessionSlice';
import { selectSettings, settingsChanged } from './settingsSlice';
import type { AppThunk, RootState } from './types';

/** The URL to offer now. It waits for the server's domains, which tell short URLs from other ones. */
export const selectClipboardOffer = createSelector(
  [
    (state: RootState) => state.session.clipboardUrl,
    (state: RootState) => selectSettings(state).clipboardDetect,
    selectActiveServer,
    selectIsOffline,
  ],
  (url, isDetectionOn, server, isOffline) => {
    if (url === null || !isDetectionOn || isOffline || !server?.domains.length) {
      return null;
    }
    return parseShortUrl(url, server) ? null : url;
  },
);

export function readClipboardUrl(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    if (
      !selectSettings(state).clipboardDetect ||
      !selectActiveServer(state) ||
      state.session.isShareSheetOpen
    ) {
      return;
    }
    const text = await services.clipboard.readUrlCandidate().catch(() => null);
    const url = text === null ? null : parseClipboardUrl(text);
    // An open banner stays open although its URL is now the last offered one.
    if (url !== getState().session.clipboardUrl) {
      const isNewUrl = url !== null && sha256(url) !== selectSettings(getState()).lastClipboardOffered;
      dispatch(clipboardUrlChanged(isNewUrl ? url : null));
    }
  };
}

export function recordClipboardOffer(url: string): AppThunk {
  return dispatch => {
    dispatch(settingsChanged({ lastClipboardOffered: sha256(url) }));
  };
}
