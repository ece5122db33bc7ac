import type { StorageEntries } from '../fakes/createFakeStorage';

export function createLocalStorageEntries(namespace: string): StorageEntries {
  const prefix = `${namespace}/`;

  return {
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: key => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
