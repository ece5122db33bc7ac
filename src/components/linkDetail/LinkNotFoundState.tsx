import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectActiveServer } from '../../store/serversSlice';
import { ScreenState } from '../ui/ScreenState';

interface LinkNotFoundStateProps {
  shortCode: string;
}

export function LinkNotFoundState({ shortCode }: LinkNotFoundStateProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const serverName = useAppSelector(state => selectActiveServer(state)?.name);

  return (
    <ScreenState
      kind="empty"
      tone="warning"
      icon="unlink-outline"
      title={t('linkDetail.notFound.title')}
      message={t('linkDetail.notFound.message', { shortCode, serverName })}
      action={{
        label: t('linkDetail.notFound.back'),
        onPress: () => navigation.popTo('MainTabs', { screen: 'Links' }),
      }}
    />
  );
}
