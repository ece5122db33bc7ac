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
import { limitStoredLinks } from './limitStoredLinks';
import {
  readStoredState,
  type StorageFailure,
  type StoredSliceKey,
  type StoredState,
} from './readStoredState';
import { STORAGE_FORMAT_VERSION, storedLinksSchema } from './storedSchemas';

export interface Persistence {
  reducers: { [Key in StoredSliceKey]: Reducer<RootState[Key]> };
  attachStore: (store: Store) => void;
  /** Reads the stored slices into the store. Nothing is written until this has succeeded. */
  restore: () => Promise<Result<StoredState, StorageFailure>>;
  /** Resolves when every pending write has finished or failed. */
  flush: () => Promise<void>;
  /** redux-persist writes a slice again only when it changes. */
  retryFailedWrites: () => Promise<void>;
  /** Runs `task` and waits for it, or postpones it until the slice's outstanding write has succeeded. */
  runWhenStored: (key: StoredSliceKey, task: () => Promise<unknown>) => Promise<void>;
  discardSlice: (key: StoredSliceKey) => Promise<void>;
}

const linkLimitTransform = createTransform(limitStoredLinks, null, { whitelist: ['entities'] });

export function createPersistence(storage: KeyValueStorage): Persistence {
  let store: Store | undefined;
  let persistor: Persistor | undefined;
  let storedState: StoredState | undefined;
  /** The latest value of each slice whose write is pending or has failed. */
  const unconfirmedValues = new Map<StoredSliceKey, string>();
  const postponedTasks: Partial<Record<StoredSliceKey, (() => Promise<unknown>)[]>> = {};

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

  /** redux-persist hides failed writes. The user must learn of one that would lose servers or settings. */
  async function writeSlice(key: StoredSliceKey, value: string): Promise<void> {
    unconfirmedValues.set(key, value);
    const isSaved = await storage.setItem(KEY_PREFIX + key, value).then(
      () => true,
      () => false,
    );
    if (isSaved && unconfirmedValues.get(key) === value) {
      unconfirmedValues.delete(key);
      postponedTasks[key]?.splice(0).forEach(task => void task());
    }
    store?.dispatch(sliceWriteFinished({ key, isSaved }));
  }

  function createReportingStorage(key: StoredSliceKey): KeyValueStorage {
    return { ...storage, setItem: (_storageKey, value) => writeSlice(key, value) };
  }

  return {
    reducers: {
      servers: persistSlice('servers', serversReducer, { storage: createReportingStorage('servers') }),
      settings: persistSlice('settings', settingsReducer, { storage: createReportingStorage('settings') }),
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
    async retryFailedWrites() {
      await Promise.all([...unconfirmedValues].map(([key, value]) => writeSlice(key, value)));
    },
    async runWhenStored(key, task) {
      if (unconfirmedValues.has(key)) {
        (postponedTasks[key] ??= []).push(task);
      } else {
        await task();
      }
    },
    discardSlice: key => storage.removeItem(KEY_PREFIX + key),
  };
}
