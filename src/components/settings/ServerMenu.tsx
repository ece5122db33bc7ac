import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { removeServer } from '../../store/serverThunks';
import type { ServerProfile } from '../../types/servers';
import { GroupRow } from '../ui/GroupRow';
import { IconButton } from '../ui/IconButton';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

interface ServerMenuProps {
  server: ServerProfile;
}

export function ServerMenu({ server }: ServerMenuProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { dialogs } = useDeviceServices();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function openServerForm(): void {
    setIsOpen(false);
    navigation.navigate('EditServer', { serverId: server.id });
  }

  async function confirmRemoval(): Promise<void> {
    setIsOpen(false);
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('servers.removal.title', { name: server.name }),
      message: t('servers.removal.message'),
      confirmLabel: t('common.remove'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const result = await dispatch(removeServer(server));
    if (result.ok) {
      showToast(t('servers.removal.done'));
    } else {
      showToast(t('servers.removal.keychainFailed'), 'error');
    }
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('servers.options', { name: server.name })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={server.name} onClose={() => setIsOpen(false)}>
        <RowGroup>
          <GroupRow icon="create-outline" label={t('servers.edit')} hasChevron onPress={openServerForm} />
          <GroupRow
            icon="trash-outline"
            label={t('servers.remove')}
            tone="danger"
            onPress={() => void confirmRemoval()}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
