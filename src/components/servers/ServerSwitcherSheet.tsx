import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectServers } from '../../store/serversSlice';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { AddServerRow } from './AddServerRow';
import { ServerRow } from './ServerRow';

interface ServerSwitcherSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ServerSwitcherSheet({ isOpen, onClose }: ServerSwitcherSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const servers = useAppSelector(selectServers);

  function openServerForm(): void {
    onClose();
    navigation.navigate('AddServer');
  }

  return (
    <Sheet isOpen={isOpen} title={t('servers.switcherTitle')} onClose={onClose}>
      <RowGroup>
        {servers.map(server => (
          <ServerRow key={server.id} server={server} onPress={onClose} />
        ))}
        <AddServerRow onPress={openServerForm} />
      </RowGroup>
    </Sheet>
  );
}
