import type { SharedStorage } from '../../types/deviceServices';
import type { SharedServer, WidgetSnapshot } from '../../types/sharedDocuments';

/** Writes in call order and never rejects. It skips an unchanged document, because each write reloads the widgets. */
export interface SharedDocumentWriter {
  writeServer: (server: SharedServer | null) => void;
  writeSnapshot: (snapshot: WidgetSnapshot | null) => void;
  /** Resolves when every pending write has finished or failed. */
  flush: () => Promise<void>;
}

export function createSharedDocumentWriter(storage: SharedStorage): SharedDocumentWriter {
  let writeQueue = Promise.resolve();

  function createWriter<Document>(
    write: (document: Document) => Promise<void>,
  ): (document: Document) => void {
    let storedJson: string | undefined;

    async function writeIfChanged(document: Document): Promise<void> {
      const json = JSON.stringify(document);
      if (json === storedJson) {
        return;
      }
      try {
        await write(document);
        storedJson = json;
      } catch {
        // The stored document is now unknown, so the next sync writes it again.
        storedJson = undefined;
      }
    }

    return document => {
      writeQueue = writeQueue.then(() => writeIfChanged(document));
    };
  }

  return {
    writeServer: createWriter<SharedServer | null>(server => storage.setActiveServer(server)),
    writeSnapshot: createWriter<WidgetSnapshot | null>(snapshot => storage.setWidgetSnapshot(snapshot)),
    flush: () => writeQueue,
  };
}
