import { createShlinkClient } from '../services/shlink/createShlinkClient';
import { ShlinkRequestError } from '../services/shlink/ShlinkRequestError';
import type { SecureStorage } from '../types/deviceServices';
import type { ServerProfile } from '../types/servers';
import type { ShlinkClient } from '../types/shlinkClient';
import { readServerCredentials } from './serverCredentials';

export interface RequestRecord {
  markAnswered: () => void;
  /** Whether the server has answered a request that started after this one. */
  hasLaterResponse: () => boolean;
}

/** Holds the active server's client, and with it the credentials, outside Redux state. */
export interface ActiveConnection {
  getClient: (server: ServerProfile) => Promise<ShlinkClient>;
  recordRequest: () => RequestRecord;
  /** Aborts every pending request and discards the client with its credentials. */
  close: () => void;
}

export function createActiveConnection(secureStorage: SecureStorage): ActiveConnection {
  let abortController = new AbortController();
  let cached: { serverId: string; client: ShlinkClient } | null = null;
  let requestCount = 0;
  let lastAnsweredIndex = -1;

  return {
    async getClient(server) {
      if (cached?.serverId === server.id) {
        return cached.client;
      }
      const { signal } = abortController;
      const credentials = await readServerCredentials(secureStorage, server);
      if (signal.aborted) {
        throw new ShlinkRequestError({ kind: 'cancelled' });
      }
      if (!credentials) {
        throw new ShlinkRequestError({ kind: 'credentialsMissing' });
      }
      const client = createShlinkClient({ baseUrl: server.baseUrl, credentials }).withSignal(signal);
      cached = { serverId: server.id, client };
      return client;
    },
    recordRequest() {
      const index = requestCount++;
      return {
        markAnswered() {
          lastAnsweredIndex = Math.max(lastAnsweredIndex, index);
        },
        hasLaterResponse: () => lastAnsweredIndex > index,
      };
    },
    close() {
      abortController.abort();
      abortController = new AbortController();
      cached = null;
    },
  };
}
