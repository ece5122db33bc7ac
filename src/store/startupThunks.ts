import { KEYCHAIN_SERVICE_PREFIX } from '../constants/identifiers';
import { selectServers } from './serversSlice';
import { startupStatusChanged } from './sessionSlice';
import type { AppThunk } from './types';

const INSTALL_MARKER_KEY = 'installMarker';

export function restoreStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    dispatch(startupStatusChanged('loading'));
    const result = await persistence.restore();
    if (result.ok) {
      await dispatch(removeKeysOfEarlierInstall());
    }
    dispatch(startupStatusChanged(result.ok ? 'ready' : result.error));
  };
}

/** Deletes the damaged servers entry. Without the install marker, the restore then deletes their keychain items. */
export function discardDamagedServers(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, services }) => {
    // If a removal fails, the restore below fails again and reports it.
    await Promise.allSettled([
      persistence.discardSlice('servers'),
      services.keyValueStorage.removeItem(INSTALL_MARKER_KEY),
    ]);
    await dispatch(restoreStoredState());
  };
}

/** iOS keeps keychain items after an uninstall, but not the install marker. */
function removeKeysOfEarlierInstall(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { keyValueStorage, secureStorage } }) => {
    try {
      if ((await keyValueStorage.getItem(INSTALL_MARKER_KEY)) !== null) {
        return;
      }
      // Saved servers exist without a marker if its write failed on an earlier launch.
      const namesInUse = selectServers(getState()).map(({ apiKeyRef }) => apiKeyRef);
      const unusedNames = (await secureStorage.listNames()).filter(
        name => name.startsWith(KEYCHAIN_SERVICE_PREFIX) && !namesInUse.includes(name),
      );
      await Promise.all(unusedNames.map(name => secureStorage.removeItem(name)));
      await keyValueStorage.setItem(INSTALL_MARKER_KEY, 'true');
    } catch {
      // The marker stays unwritten, so the next launch repeats the removal.
    }
  };
}
