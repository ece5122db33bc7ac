import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ServerProfile } from '../types/servers';
import { selectIsNetworkConnected } from './sessionSlice';
import type { RootState } from './types';

export interface ServersState {
  profiles: ServerProfile[];
  activeServerId: string | null;
}

type ServerUpdate = Pick<ServerProfile, 'id'> &
  Partial<Pick<ServerProfile, 'name' | 'status' | 'lastCheckedAt' | 'version' | 'domains'>>;

const initialState: ServersState = { profiles: [], activeServerId: null };

const serversSlice = createSlice({
  name: 'servers',
  initialState,
  reducers: {
    serverAdded(state, { payload }: PayloadAction<{ profile: ServerProfile; index: number }>) {
      state.profiles.splice(payload.index, 0, payload.profile);
    },
    serverUpdated(state, { payload }: PayloadAction<ServerUpdate>) {
      const profile = state.profiles.find(({ id }) => id === payload.id);
      if (profile) {
        Object.assign(profile, payload);
      }
    },
    serverRemoved(state, { payload: serverId }: PayloadAction<string>) {
      state.profiles = state.profiles.filter(({ id }) => id !== serverId);
    },
    /** The link and statistics caches reset on this action too. */
    activeServerChanged(state, { payload: serverId }: PayloadAction<string | null>) {
      state.activeServerId = serverId;
    },
  },
  selectors: {
    selectServers: state => state.profiles,
    selectActiveServerId: state => state.activeServerId,
    selectActiveServer: state => state.profiles.find(({ id }) => id === state.activeServerId) ?? null,
  },
});

export const serversReducer = serversSlice.reducer;
export const { serverAdded, serverUpdated, serverRemoved, activeServerChanged } = serversSlice.actions;
export const { selectServers, selectActiveServerId, selectActiveServer } = serversSlice.selectors;

/** While offline, screens show the saved copy and disable every write. */
export function selectIsOffline(state: RootState): boolean {
  return !selectIsNetworkConnected(state) || selectActiveServer(state)?.status === 'unreachable';
}

/** No request can succeed until the connection or the API key changes. */
export function selectIsDisconnected(state: RootState): boolean {
  return selectIsOffline(state) || selectActiveServer(state)?.status === 'unauthorized';
}
