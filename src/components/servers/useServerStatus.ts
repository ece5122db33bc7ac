import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectActiveServerId } from '../../store/serversSlice';
import { selectIsNetworkConnected } from '../../store/sessionSlice';
import type { ServerProfile } from '../../types/servers';

const STATUS_TONES = {
  connected: 'success',
  ready: 'neutral',
  offline: 'warning',
  unreachable: 'warning',
  unauthorized: 'danger',
} as const;

type DisplayedStatus = keyof typeof STATUS_TONES;

interface ServerStatusDisplay {
  label: string;
  tone: (typeof STATUS_TONES)[DisplayedStatus];
}

export function useServerStatus(server: ServerProfile): ServerStatusDisplay {
  const { t } = useTranslation();
  const isActive = useAppSelector(selectActiveServerId) === server.id;
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);

  function getDisplayedStatus(): DisplayedStatus {
    if (isActive && !isNetworkConnected) return 'offline';
    if (server.status !== 'ok') return server.status;
    // Only the active server gets requests, so another one is not known to be connected.
    return isActive ? 'connected' : 'ready';
  }

  const status = getDisplayedStatus();
  return { label: t(`servers.status.${status}`), tone: STATUS_TONES[status] };
}
