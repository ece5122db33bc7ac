import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Settings } from '../types/settings';

const initialState: Settings = {
  autoCopy: true,
  clipboardDetect: true,
  theme: 'system',
  language: 'system',
  lastClipboardOffered: null,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSettings: state => state,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
