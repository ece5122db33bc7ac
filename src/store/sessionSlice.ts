import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `unreadable`: the storage rejected a read. `damaged`: the stored servers do not parse. */
export type StartupStatus = 'loading' | 'ready' | 'unreadable' | 'damaged';

/** State that lasts until the process ends. */
export interface SessionState {
  startupStatus: StartupStatus;
  isNetworkConnected: boolean;
  /** Grows on every sync request. Hooks that show server data load it again when this changes. */
  syncCount: number;
  /** The keys of the slices whose latest write to storage failed. */
  unsavedSliceKeys: string[];
  /** The URL for the clipboard banner. */
  clipboardUrl: string | null;
  /** Android's share sheet runs in this process, so the hidden app receives its foreground events. */
  isShareSheetOpen: boolean;
}

const initialState: SessionState = {
  startupStatus: 'loading',
  isNetworkConnected: true,
  syncCount: 0,
  unsavedSliceKeys: [],
  clipboardUrl: null,
  isShareSheetOpen: false,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startupStatusChanged(state, { payload }: PayloadAction<StartupStatus>) {
      state.startupStatus = payload;
    },
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      if (isConnected && !state.isNetworkConnected) {
        state.syncCount += 1;
      }
      state.isNetworkConnected = isConnected;
    },
    syncRequested(state) {
      state.syncCount += 1;
    },
    clipboardUrlChanged(state, { payload }: PayloadAction<string | null>) {
      state.clipboardUrl = payload;
    },
    shareSheetToggled(state, { payload: isOpen }: PayloadAction<boolean>) {
      state.isShareSheetOpen = isOpen;
    },
    sliceWriteFinished(state, { payload }: PayloadAction<{ key: string; isSaved: boolean }>) {
      const wasSaved = !state.unsavedSliceKeys.includes(payload.key);
      if (payload.isSaved && !wasSaved) {
        state.unsavedSliceKeys = state.unsavedSliceKeys.filter(key => key !== payload.key);
      } else if (!payload.isSaved && wasSaved) {
        state.unsavedSliceKeys.push(payload.key);
      }
    },
  },
  selectors: {
    selectStartupStatus: state => state.startupStatus,
    selectIsNetworkConnected: state => state.isNetworkConnected,
    selectSyncCount: state => state.syncCount,
    selectHasUnsavedChanges: state => state.unsavedSliceKeys.length > 0,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  startupStatusChanged,
  networkChanged,
  syncRequested,
  clipboardUrlChanged,
  shareSheetToggled,
  sliceWriteFinished,
} = sessionSlice.actions;
export const { selectStartupStatus, selectIsNetworkConnected, selectSyncCount, selectHasUnsavedChanges } =
  sessionSlice.selectors;
