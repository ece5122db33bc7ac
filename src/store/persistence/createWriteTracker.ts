import { KEY_PREFIX } from 'redux-persist';

import type { KeyValueStorage } from '../../types/deviceServices';
import type { StoredSliceKey } from './readStoredState';

type Task = () => Promise<unknown>;

/** redux-persist hides failed writes. The user must learn of one that would lose servers or settings. */
export interface WriteTracker {
  /** Returns the storage through which redux-persist writes the slice `key`. */
  createTrackedStorage: (key: StoredSliceKey) => KeyValueStorage;
  /** redux-persist writes a slice again only when it changes. */
  retryFailedWrites: () => Promise<void>;
  /** Runs `task` and waits for it, or postpones it until the slice's outstanding write has succeeded. */
  runWhenStored: (key: StoredSliceKey, task: Task) => Promise<void>;
}

export function createWriteTracker(
  storage: KeyValueStorage,
  onWriteFinished: (write: { key: StoredSliceKey; isSaved: boolean }) => void,
): WriteTracker {
  /** The latest value of each slice whose write is pending or has failed. */
  const unconfirmedValues = new Map<StoredSliceKey, string>();
  const postponedTasks = new Map<StoredSliceKey, Task[]>();

  async function writeSlice(key: StoredSliceKey, value: string): Promise<void> {
    unconfirmedValues.set(key, value);
    const isSaved = await storage.setItem(KEY_PREFIX + key, value).then(
      () => true,
      () => false,
    );
    if (isSaved && unconfirmedValues.get(key) === value) {
      unconfirmedValues.delete(key);
      postponedTasks.get(key)?.forEach(task => void task());
      postponedTasks.delete(key);
    }
    onWriteFinished({ key, isSaved });
  }

  return {
    createTrackedStorage: key => ({ ...storage, setItem: (_storageKey, value) => writeSlice(key, value) }),
    async retryFailedWrites() {
      await Promise.all([...unconfirmedValues].map(([key, value]) => writeSlice(key, value)));
    },
    async runWhenStored(key, task) {
      if (unconfirmedValues.has(key)) {
        postponedTasks.set(key, [...(postponedTasks.get(key) ?? []), task]);
      } else {
        await task();
      }
    },
  };
}
