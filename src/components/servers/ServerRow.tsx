import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectActiveServerId } from '../../store/serversSlice';
import { switchServer } from '../../store/serverThunks';
import type { ServerProfile } from '../../types/servers';
import { stripUrlScheme } from '../../utils/urls/urlDisplay';
import { Badge } from '../ui/Badge';
import { SelectableRow } from '../ui/SelectableRow';
import { useServerStatus } from './useServerStatus';

interface ServerRowProps {
  server: ServerProfile;
  trailing?: React.ReactNode;
  onPress?: () => void;
}

/** A row of a `RowGroup` that makes `server` active when it is pressed. */
export function ServerRow({ server, trailing, onPress }: ServerRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isActive = useAppSelector(selectActiveServerId) === server.id;
  const status = useServerStatus(server);

  function selectServer(): void {
    onPress?.();
    if (!isActive) {
      dispatch(switchServer(server.id));
      showToast(t('servers.switched', { name: server.name }));
    }
  }

  return (
    <SelectableRow
      role="radio"
      label={server.name}
      caption={stripUrlScheme(server.baseUrl)}
      badge={<Badge label={status.label} tone={status.tone} />}
      trailing={trailing}
      isSelected={isActive}
      isInset
      onPress={selectServer}
    />
  );
}
