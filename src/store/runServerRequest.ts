import { CANCELLED } from '../constants/results';
import { settleRequest } from '../services/shlink/settleRequest';
import type { Result } from '../types/errors';
import type { ShlinkClient } from '../types/shlinkClient';
import { getNextStatus, getStatusEvidence, type StatusEvidence } from '../utils/servers/serverStatus';
import type { RequestRecord } from './createActiveConnection';
import { selectActiveServer, selectActiveServerId, serverUpdated } from './serversSlice';
import { selectIsNetworkConnected } from './sessionSlice';
import type { AppThunk } from './types';

export type ServerRequest<Value> = (client: ShlinkClient) => Promise<Value>;

export interface ServerRequestOptions {
  signal?: AbortSignal;
  /**
   * Without a response, marks the server unreachable only if a health check fails too. For background
   * requests, and for queries that can time out or be cut off on a healthy server.
   */
  verifiesOutage?: boolean;
}

/**
 * Runs `request` with the active server's client and updates that server's status. The result is
 * `cancelled` if `signal` aborts or the active server changes first, so a caller never sees late data.
 */
export function runServerRequest<Value>(
  request: ServerRequest<Value>,
  { signal, verifiesOutage = false }: ServerRequestOptions = {},
): AppThunk<Promise<Result<Value>>> {
  return async (dispatch, getState, { connection }) => {
    if (!selectIsNetworkConnected(getState())) {
      return { ok: false, error: { kind: 'unreachable', cause: 'offline' } };
    }
    const record = connection.recordRequest();
    const result = await dispatch(sendToActiveServer(request, signal));

    const evidence = getStatusEvidence(result);
    if (evidence === 'noResponse' && (verifiesOutage || record.hasLaterResponse())) {
      void dispatch(checkServerHealth());
    } else {
      dispatch(applyStatusEvidence(evidence, record));
    }
    return result;
  };
}

function sendToActiveServer<Value>(
  request: ServerRequest<Value>,
  signal?: AbortSignal,
): AppThunk<Promise<Result<Value>>> {
  return async (_dispatch, getState, { connection }) => {
    const server = selectActiveServer(getState());
    if (!server) {
      return CANCELLED;
    }
    const result = await settleRequest(async () => {
      const client = await connection.getClient(server);
      return request(signal ? client.withSignal(signal) : client);
    });
    return signal?.aborted || selectActiveServerId(getState()) !== server.id ? CANCELLED : result;
  };
}

function checkServerHealth(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { connection }) => {
    const record = connection.recordRequest();
    const result = await dispatch(sendToActiveServer(client => client.getHealth()));
    // The health request carries no API key, so its success says nothing about the key.
    dispatch(applyStatusEvidence(result.ok ? 'response' : getStatusEvidence(result), record));
  };
}

function applyStatusEvidence(evidence: StatusEvidence, record: RequestRecord): AppThunk {
  return (dispatch, getState) => {
    const server = selectActiveServer(getState());
    if (!server || evidence === 'none' || (evidence === 'noResponse' && record.hasLaterResponse())) {
      return;
    }
    if (evidence !== 'noResponse') {
      record.markAnswered();
    }
    const status = getNextStatus(server.status, evidence);
    if (status !== server.status) {
      dispatch(serverUpdated({ id: server.id, status, lastCheckedAt: new Date().toISOString() }));
    }
  };
}
