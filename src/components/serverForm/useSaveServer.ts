import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CANCELLED, SUCCEEDED } from '../../constants/results';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { checkConnection } from '../../services/shlink/checkConnection';
import { createShlinkClient } from '../../services/shlink/createShlinkClient';
import { settleRequest } from '../../services/shlink/settleRequest';
import { serverUpdated } from '../../store/serversSlice';
import { saveServer } from '../../store/serverThunks';
import { syncRequested } from '../../store/sessionSlice';
import type { Result, ShlinkError } from '../../types/errors';
import { getServerChange } from '../../utils/servers/getServerChange';
import type { ParsedServerForm, SavedServer } from '../../utils/servers/parseServerForm';
import { stripUrlScheme } from '../../utils/urls/urlDisplay';

export type SaveServerError = ShlinkError | { kind: 'keychainFailed' };

type SaveServer = (form: ParsedServerForm, signal: AbortSignal) => Promise<Result<void, SaveServerError>>;

/** Returns a function that tests a server and saves it. A new name alone is saved without a request. */
export function useSaveServer(savedServer: SavedServer | null): SaveServer {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dialogs } = useDeviceServices();
  const acceptedUrlRef = useRef(savedServer?.profile.baseUrl);

  /** Asks once for each address, so that correcting a key does not repeat the warning. */
  async function confirmPlainHttp(baseUrl: string): Promise<boolean> {
    if (baseUrl === acceptedUrlRef.current) return true;
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('servers.plainHttp.title'),
      message: t('servers.plainHttp.message', { address: stripUrlScheme(baseUrl) }),
      confirmLabel: t('servers.plainHttp.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) acceptedUrlRef.current = baseUrl;
    return isConfirmed;
  }

  return async (form, signal) => {
    const { name, baseUrl, credentials } = form;
    const change = getServerChange(form, savedServer);
    if (savedServer && change === 'name') {
      dispatch(serverUpdated({ id: savedServer.profile.id, name }));
      return SUCCEEDED;
    }
    if (form.isPlainHttp && !(await confirmPlainHttp(baseUrl))) return CANCELLED;

    const client = createShlinkClient({ baseUrl, credentials }).withSignal(signal);
    const testResult = await settleRequest(() => checkConnection(client));
    if (signal.aborted) return CANCELLED;
    if (!testResult.ok) return testResult;
    const version = testResult.value;

    // Replacing an unchanged profile would discard its saved copy.
    if (savedServer && change === 'none') {
      const lastCheckedAt = new Date().toISOString();
      dispatch(serverUpdated({ id: savedServer.profile.id, status: 'ok', version, lastCheckedAt }));
      dispatch(syncRequested());
      return SUCCEEDED;
    }
    const result = await dispatch(saveServer({ name, baseUrl, version }, credentials, savedServer?.profile));
    return result.ok ? SUCCEEDED : { ok: false, error: { kind: result.error } };
  };
}
