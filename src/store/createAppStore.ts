import { configureStore, type Middleware, type Store } from '@reduxjs/toolkit';

import type { DeviceServices } from '../types/deviceServices';
import { createActiveConnection } from './createActiveConnection';
import { createPersistence } from './persistence/createPersistence';
import { networkChanged, sessionReducer } from './sessionSlice';
import { restoreStoredState } from './startupThunks';
import type { AppDispatch, RootState, ThunkDependencies } from './types';
import { createSharedDocumentMiddleware } from './widgets/createSharedDocumentMiddleware';
import { createSharedDocumentWriter } from './widgets/createSharedDocumentWriter';
import { createWidgetRefreshMiddleware } from './widgets/createWidgetRefreshMiddleware';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store and starts to restore it. `selectStartupStatus` tells when that has finished. */
export function createAppStore(services: DeviceServices, extraMiddleware: Middleware[] = []): AppStore {
  const persistence = createPersistence(services.keyValueStorage);
  const dependencies: ThunkDependencies = {
    services,
    persistence,
    connection: createActiveConnection(services.secureStorage),
    sharedDocuments: createSharedDocumentWriter(services.sharedStorage),
  };
  const store = configureStore({
    reducer: { session: sessionReducer, ...persistence.reducers },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk the whole link cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createSharedDocumentMiddleware(dependencies.sharedDocuments),
        createWidgetRefreshMiddleware(),
        ...extraMiddleware,
      ),
  });

  persistence.attachStore(store);
  services.connectivity.subscribe(isConnected => store.dispatch(networkChanged(isConnected)));
  void store.dispatch(restoreStoredState());
  return store;
}
