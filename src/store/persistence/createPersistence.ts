import type { Reducer, Store } from '@reduxjs/toolkit';
import {
  createTransform,
  KEY_PREFIX,
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
  type Persistor,
} from 'redux-persist';

import type { KeyValueStorage } from '../../types/deviceServices';
import type { Result } from '../../types/errors';
import { linksReducer } from '../linksSlice';
import { serversReducer } from '../serversSlice';
import { sliceWriteFinished } from '../sessionSlice';
import { settingsReducer } from '../settingsSlice';
import { statsReducer } from '../statsSlice';
import type { RootState } from '../types';
import { createWriteTracker, type WriteTracker } from './createWriteTracker';
import { limitStoredLinks } from './limitStoredLinks';
import {
  readStoredState,
  type StorageFailure,
  type StoredSliceKey,
  type StoredState,
} from './readStoredState';
import { STORAGE_FORMAT_VERSION, storedLinksSchema } from './storedSchemas';

export interface Persistence extends Pick<WriteTracker, 'retryFailedWrites' | 'runWhenStored'> {
  reducers: { [Key in StoredSliceKey]: Reducer<RootState[Key]> };
  attachStore: (store: Store) => void;
  /** Reads the stored slices into the store. Nothing is written until this has succeeded. */
  restore: () => Promise<Result<StoredState, StorageFailure>>;
  /** Resolves when every pending write has finished or failed. */
  flush: () => Promise<void>;
  discardSlice: (key: StoredSliceKey) => Promise<void>;
}

const linkLimitTransform = createTransform(limitStoredLinks, null, { whitelist: ['entities'] });

export function createPersistence(storage: KeyValueStorage): Persistence {
  let store: Store | undefined;
  let persistor: Persistor | undefined;
  let storedState: StoredState | undefined;
  const { createTrackedStorage, retryFailedWrites, runWhenStored } = createWriteTracker(storage, write =>
    store?.dispatch(sliceWriteFinished(write)),
  );

  function persistSlice<Slice>(
    key: StoredSliceKey,
    reducer: Reducer<Slice>,
    options: Partial<PersistConfig<Slice>> = {},
  ): Reducer<Slice> {
    const config: PersistConfig<Slice> = {
      key,
      storage,
      version: STORAGE_FORMAT_VERSION,
      // By default redux-persist starts empty after 5 s or a failed read, then overwrites the stored value.
      timeout: 0,
      getStoredState: () => Promise.resolve(storedState?.[key] as PersistedState),
      ...options,
    };
    return persistReducer(config, reducer) as unknown as Reducer<Slice>;
  }

  return {
    reducers: {
      servers: persistSlice('servers', serversReducer, { storage: createTrackedStorage('servers') }),
      settings: persistSlice('settings', settingsReducer, { storage: createTrackedStorage('settings') }),
      links: persistSlice('links', linksReducer, {
        whitelist: Object.keys(storedLinksSchema.shape),
        transforms: [linkLimitTransform],
      }),
      stats: persistSlice('stats', statsReducer),
    },
    attachStore(attachedStore) {
      store = attachedStore;
    },
    async restore() {
      const result = await readStoredState(storage);
      if (result.ok) {
        storedState = result.value;
        await new Promise<void>(resolve => {
          persistor = store && persistStore(store, null, resolve);
        });
      }
      return result;
    },
    async flush() {
      await persistor?.flush();
    },
    retryFailedWrites,
    runWhenStored,
    discardSlice: key => storage.removeItem(KEY_PREFIX + key),
  };
}
