import { useTranslation } from 'react-i18next';

import { MissingLinkList } from '../components/missingLinks/MissingLinkList';
import { MissingLinksSkeleton } from '../components/missingLinks/MissingLinksSkeleton';
import { ConnectionNotice } from '../components/servers/ConnectionNotice';
import { RequestErrorState } from '../components/servers/RequestErrorState';
import { useAppSelector } from '../hooks/useAppStore';
import { useRequest } from '../hooks/useRequest';
import { loadMissingLinkVisits } from '../store/missingLinkThunks';
import { selectActiveServer } from '../store/serversSlice';

export function MissingLinksScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const server = useAppSelector(selectActiveServer);
  const { data, error, isLoading } = useRequest(loadMissingLinkVisits);

  if (!data || !server) {
    return error ? <RequestErrorState error={error} /> : <MissingLinksSkeleton />;
  }
  return (
    <>
      <ConnectionNotice error={error} offlineMessage={t('missingLinks.offline')} />
      <MissingLinkList server={server} visitPage={data} isLoading={isLoading} />
    </>
  );
}
