import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectActiveServerId, selectServers } from '../../store/serversSlice';
import type { ServerProfile } from '../../types/servers';
import { AddServerRow } from '../servers/AddServerRow';
import { ServerRow } from '../servers/ServerRow';
import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';
import { ServerMenu } from './ServerMenu';

export function ServerSettings(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const servers = useAppSelector(selectServers);
  const activeServerId = useAppSelector(selectActiveServerId);

  function renderServerRows(server: ServerProfile): React.ReactNode[] {
    const needsKey = server.id === activeServerId && server.status === 'unauthorized';
    return [
      <ServerRow key={server.id} server={server} trailing={<ServerMenu server={server} />} />,
      needsKey && (
        <GroupRow
          key="enterKey"
          icon="key-outline"
          iconSize={24}
          label={t('servers.enterKey')}
          tone="accent"
          onPress={() => navigation.navigate('EditServer', { serverId: server.id })}
        />
      ),
    ];
  }

  return (
    <RowGroup title={t('settings.servers')}>
      {servers.flatMap(renderServerRows)}
      <AddServerRow onPress={() => navigation.navigate('AddServer')} />
    </RowGroup>
  );
}
