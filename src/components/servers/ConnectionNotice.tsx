import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { selectActiveServer, selectIsOffline } from '../../store/serversSlice';
import { syncRequested } from '../../store/sessionSlice';
import type { ShlinkError } from '../../types/errors';
import { NoticeBar } from '../ui/NoticeBar';
import { StorageWriteNotice } from './StorageWriteNotice';

interface ConnectionNoticeProps {
  /** The failure of the screen's own request, shown unless the server's status explains it. */
  error?: ShlinkError | null;
  /** Replaces "Offline – showing saved copy" on a screen that shows no saved copy. */
  offlineMessage?: string;
}

/** The bar above content that may be out of date. It renders nothing while all is well. */
export function ConnectionNotice({ error, offlineMessage }: ConnectionNoticeProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const isUnauthorized = useAppSelector(state => selectActiveServer(state)?.status === 'unauthorized');
  const retryAction = { label: t('common.retry'), onPress: () => void dispatch(syncRequested()) };

  if (isOffline) {
    return (
      <NoticeBar
        icon="cloud-offline-outline"
        message={offlineMessage ?? t('app.offline')}
        action={retryAction}
      />
    );
  }
  if (isUnauthorized && (!error || error.kind === 'keyRejected' || error.kind === 'credentialsMissing')) {
    return (
      <NoticeBar
        tone="danger"
        icon="key-outline"
        message={getErrorMessage(t, error ?? { kind: 'keyRejected' })}
        action={{
          label: t('app.openSettings'),
          onPress: () => navigation.popTo('MainTabs', { screen: 'Settings' }),
        }}
      />
    );
  }
  if (error) {
    return (
      <NoticeBar
        tone="danger"
        icon="alert-circle-outline"
        message={getErrorMessage(t, error)}
        action={retryAction}
      />
    );
  }
  return <StorageWriteNotice />;
}
