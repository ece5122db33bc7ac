import type { KeyValueStorage, SecureStorage } from '../../src/types/deviceServices';
import { createWriteLimit, type WriteLimit } from './createWriteLimit';

/** The part of `Map` that a fake storage needs, so that it can also be backed by `localStorage`. */
export interface StorageEntries {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  delete: (key: string) => void;
  keys: () => Iterable<string>;
}

export interface FakeStorage extends SecureStorage, KeyValueStorage {
  entries: StorageEntries;
  failsReads: boolean;
  /** Applies to `setItem` and `removeItem`. */
  failsWrites: boolean;
  readDelayMs: number;
  writeDelayMs: number;
  writeCount: number;
}

async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise<void>(resolve => setTimeout(resolve, delayMs));
}

export function createFakeStorage(
  entries: StorageEntries = new Map<string, string>(),
  writeLimit: WriteLimit = createWriteLimit(),
): FakeStorage {
  async function readValue<Value>(getValue: () => Value): Promise<Value> {
    await waitForDelay(storage.readDelayMs);
    if (storage.failsReads) throw new Error('Read rejected because failsReads is true');
    return getValue();
  }

  async function writeValue(applyChange: () => void): Promise<void> {
    await waitForDelay(storage.writeDelayMs);
    if (storage.failsWrites) throw new Error('Write rejected because failsWrites is true');
    // A terminated app runs no further code, so the promise never settles.
    if (!writeLimit.admitWrite()) return new Promise(() => undefined);
    applyChange();
    storage.writeCount += 1;
  }

  const storage: FakeStorage = {
    entries,
    failsReads: false,
    failsWrites: false,
    readDelayMs: 0,
    writeDelayMs: 0,
    writeCount: 0,
    getItem: key => readValue(() => entries.get(key) ?? null),
    listNames: () => readValue(() => [...entries.keys()]),
    setItem: (key, value) => writeValue(() => entries.set(key, value)),
    removeItem: key => writeValue(() => entries.delete(key)),
  };
  return storage;
}
