import type { SharedStorage } from '../../src/types/deviceServices';
import type { SharedServer, WidgetSnapshot } from '../../src/types/sharedDocuments';
import type { FakeStorage } from './createFakeStorage';

const ACTIVE_SERVER_KEY = 'activeServer';
const WIDGET_SNAPSHOT_KEY = 'widgetSnapshot';

export interface FakeSharedStorage extends SharedStorage {
  /** Holds the JSON documents, and has the failure and delay controls. */
  documents: FakeStorage;
  getActiveServer: () => SharedServer | null;
  getWidgetSnapshot: () => WidgetSnapshot | null;
}

export function createFakeSharedStorage(documents: FakeStorage): FakeSharedStorage {
  const writeDocument = (key: string, document: object | null): Promise<void> =>
    document === null ? documents.removeItem(key) : documents.setItem(key, JSON.stringify(document));
  const readDocument = (key: string): unknown => JSON.parse(documents.entries.get(key) ?? 'null');

  return {
    documents,
    setActiveServer: server => writeDocument(ACTIVE_SERVER_KEY, server),
    setWidgetSnapshot: snapshot => writeDocument(WIDGET_SNAPSHOT_KEY, snapshot),
    getActiveServer: () => readDocument(ACTIVE_SERVER_KEY) as SharedServer | null,
    getWidgetSnapshot: () => readDocument(WIDGET_SNAPSHOT_KEY) as WidgetSnapshot | null,
  };
}
