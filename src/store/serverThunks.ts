import { KEYCHAIN_SERVICE_PREFIX } from '../constants/identifiers';
import type { Result } from '../types/errors';
import type { ServerCredentials, ServerProfile } from '../types/servers';
import { runServerRequest } from './runServerRequest';
import { writeServerCredentials } from './serverCredentials';
import {
  activeServerChanged,
  selectActiveServerId,
  selectServers,
  serverAdded,
  serverRemoved,
  serverUpdated,
} from './serversSlice';
import type { AppThunk } from './types';

type ServerDetails = Pick<ServerProfile, 'name' | 'baseUrl' | 'version'>;

type KeychainResult = Result<void, 'keychainFailed'>;

export function switchServer(serverId: string | null): AppThunk {
  return (dispatch, getState, { connection }) => {
    if (serverId !== selectActiveServerId(getState())) {
      connection.close();
      dispatch(activeServerChanged(serverId));
    }
  };
}

/**
 * Saves a tested server and makes it active, or with `replacedServer` swaps that profile for it.
 * A changed address or key gets a new id and keychain item. Termination between two writes can
 * therefore never pair one server's address with another's key or cache.
 */
export function saveServer(
  details: ServerDetails,
  credentials: ServerCredentials,
  replacedServer?: ServerProfile,
): AppThunk<Promise<KeychainResult>> {
  return async (dispatch, getState, { services, persistence }) => {
    const profile = createProfile(services.createUuid(), details);
    const result = await settleKeychainWrite(
      writeServerCredentials(services.secureStorage, profile, credentials),
    );
    if (!result.ok) {
      return result;
    }

    const profiles = selectServers(getState());
    const replacedIndex = profiles.findIndex(({ id }) => id === replacedServer?.id);
    dispatch(serverAdded({ profile, index: replacedIndex === -1 ? profiles.length : replacedIndex }));
    if (!replacedServer || replacedServer.id === selectActiveServerId(getState())) {
      dispatch(switchServer(profile.id));
    }
    if (replacedServer) {
      dispatch(serverRemoved(replacedServer.id));
    }
    await persistence.flush();

    // Until the new profile is stored, the next launch needs the replaced one's credentials.
    if (replacedServer) {
      await persistence.runWhenStored('servers', () =>
        settleKeychainWrite(services.secureStorage.removeItem(replacedServer.apiKeyRef)),
      );
    }
    return result;
  };
}

/** Deletes the credentials first, so that no key outlives its profile. */
export function removeServer(server: ServerProfile): AppThunk<Promise<KeychainResult>> {
  return async (dispatch, getState, { services, persistence }) => {
    const result = await settleKeychainWrite(services.secureStorage.removeItem(server.apiKeyRef));
    if (!result.ok) {
      return result;
    }
    if (server.id === selectActiveServerId(getState())) {
      const nextServer = selectServers(getState()).find(({ id }) => id !== server.id);
      dispatch(switchServer(nextServer?.id ?? null));
    }
    dispatch(serverRemoved(server.id));
    await persistence.flush();
    return result;
  };
}

/** Updates the active server's version and domains, which decide the features that the app offers. */
export function refreshServerDetails(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const id = selectActiveServerId(getState());
    const result = await dispatch(
      runServerRequest(client => Promise.all([client.getHealth(), client.listDomains()]), {
        signal,
        verifiesOutage: true,
      }),
    );
    if (id !== null && result.ok) {
      const [{ version }, domains] = result.value;
      dispatch(serverUpdated({ id, version, domains, lastCheckedAt: new Date().toISOString() }));
    }
  };
}

function createProfile(id: string, details: ServerDetails): ServerProfile {
  return {
    ...details,
    id,
    apiKeyRef: KEYCHAIN_SERVICE_PREFIX + id,
    status: 'ok',
    lastCheckedAt: new Date().toISOString(),
    domains: [],
  };
}

async function settleKeychainWrite(write: Promise<void>): Promise<KeychainResult> {
  try {
    return { ok: true, value: await write };
  } catch {
    return { ok: false, error: 'keychainFailed' };
  }
}
