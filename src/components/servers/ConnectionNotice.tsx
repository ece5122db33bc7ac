import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { selectActiveServer, selectIsOffline } from '../../store/serversSlice';
import type { ShlinkError } from '../../types/errors';
import { NoticeBar } from '../ui/NoticeBar';
import { StorageWriteNotice } from './StorageWriteNotice';
import { useRecoveryActions } from './useRecoveryActions';

interface ConnectionNoticeProps {
  /** The failure of the screen's own request, shown unless the server's status explains it. */
  error?: ShlinkError | null;
  /** Replaces "Offline – showing saved copy" on a screen that shows no saved copy. */
  offlineMessage?: string;
}

/** The bar above content that may be out of date. It renders nothing while all is well. */
export function ConnectionNotice({ error, offlineMessage }: ConnectionNoticeProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isUnauthorized = useAppSelector(state => selectActiveServer(state)?.status === 'unauthorized');
  const { retryAction, settingsAction } = useRecoveryActions();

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
        action={settingsAction}
      />
    );
  }
  if (error) {
    return (
      <NoticeBar
        tone="danger"
        icon="alert-circle-outline"
        message={getErrorMessage(t, error)}
        action={error.kind === 'redirected' ? settingsAction : retryAction}
      />
    );
  }
  return <StorageWriteNotice />;
}
