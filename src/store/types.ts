import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { DeviceServices } from '../types/deviceServices';
import type { Settings } from '../types/settings';
import type { ActiveConnection } from './createActiveConnection';
import type { LinksState } from './linksSlice';
import type { Persistence } from './persistence/createPersistence';
import type { ServersState } from './serversSlice';
import type { SessionState } from './sessionSlice';
import type { StatsState } from './statsSlice';
import type { SharedDocumentWriter } from './widgets/createSharedDocumentWriter';

export interface RootState {
  session: SessionState;
  servers: ServersState;
  settings: Settings;
  links: LinksState;
  stats: StatsState;
}

export interface ThunkDependencies {
  services: DeviceServices;
  connection: ActiveConnection;
  persistence: Persistence;
  sharedDocuments: SharedDocumentWriter;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;

export type AppThunk<Value = void> = ThunkAction<Value, RootState, ThunkDependencies, UnknownAction>;
