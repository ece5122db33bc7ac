import { settleRequest } from '../services/shlink/settleRequest';
import type { Result } from '../types/errors';
import type { ServerStatus } from '../types/servers';
import type { ShlinkClient } from '../types/shlinkClient';
import { selectActiveServer, serverUpdated } from './serversSlice';
import { selectIsNetworkConnected } from './sessionSlice';
import type { AppThunk } from './types';

export type ServerRequest<Value> = (client: ShlinkClient) => Promise<Value>;

export interface ServerRequestOptions {
  signal?: AbortSignal;
  /**
   * For a query that can outlast the timeout on a healthy server. Its timeout marks the server
   * unreachable only if a health check fails too.
   */
  isSlowQuery?: boolean;
}

/**
 * Runs `request` with the active server's client and updates that server's status. The result is
 * `cancelled` if `signal` aborts or the active server changes first, so a caller never sees late data.
 */
export function runServerRequest<Value>(
  request: ServerRequest<Value>,
  { signal, isSlowQuery = false }: ServerRequestOptions = {},
): AppThunk<Promise<Result<Value>>> {
  return async (dispatch, getState, { connection }) => {
    const server = selectActiveServer(getState());
    if (!server) {
      return { ok: false, error: { kind: 'cancelled' } };
    }
    if (!selectIsNetworkConnected(getState())) {
      return { ok: false, error: { kind: 'unreachable', cause: 'network' } };
    }

    const result = await settleRequest(async () => {
      const client = await connection.getClient(server);
      return request(signal ? client.withSignal(signal) : client);
    });

    const currentServer = selectActiveServer(getState());
    if (signal?.aborted || currentServer?.id !== server.id) {
      return { ok: false, error: { kind: 'cancelled' } };
    }
    if (
      isSlowQuery &&
      !result.ok &&
      result.error.kind === 'unreachable' &&
      result.error.cause === 'timeout'
    ) {
      void dispatch(runServerRequest(client => client.getHealth()));
      return result;
    }
    const status = getNextStatus(currentServer.status, result);
    if (status !== currentServer.status) {
      dispatch(serverUpdated({ id: server.id, status, lastCheckedAt: new Date().toISOString() }));
    }
    return result;
  };
}

function getNextStatus(status: ServerStatus, result: Result<unknown>): ServerStatus {
  if (result.ok) {
    return 'ok';
  }
  switch (result.error.kind) {
    case 'keyRejected':
    case 'credentialsMissing':
      return 'unauthorized';
    case 'unreachable':
      return 'unreachable';
    case 'cancelled':
    case 'linkNotAddressable':
      return status;
    default:
      // Any other error is a response, which proves that the server is reachable but not that the key is valid.
      return status === 'unreachable' ? 'ok' : status;
  }
}
