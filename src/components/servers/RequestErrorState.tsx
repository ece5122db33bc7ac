import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { selectActiveServer } from '../../store/serversSlice';
import { syncRequested } from '../../store/sessionSlice';
import type { ShlinkError } from '../../types/errors';
import { ScreenState } from '../ui/ScreenState';

interface RequestErrorStateProps {
  error: ShlinkError;
}

/** Fills a screen whose request failed and that has no saved copy to show. */
export function RequestErrorState({ error }: RequestErrorStateProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const serverName = useAppSelector(state => selectActiveServer(state)?.name);
  const retryAction = { label: t('common.retry'), onPress: () => void dispatch(syncRequested()) };

  if (error.kind === 'keyRejected' || error.kind === 'credentialsMissing') {
    return (
      <ScreenState
        kind="error"
        icon="key-outline"
        title={t(`app.${error.kind}.title`)}
        message={t(`app.${error.kind}.message`, { serverName })}
        action={{
          label: t('app.openSettings'),
          onPress: () => navigation.popTo('MainTabs', { screen: 'Settings' }),
        }}
        secondaryAction={retryAction}
      />
    );
  }
  if (error.kind === 'unreachable') {
    return (
      <ScreenState
        kind="error"
        tone="warning"
        icon="cloud-offline-outline"
        title={t('app.unreachableTitle', { serverName })}
        message={getErrorMessage(t, error)}
        action={retryAction}
      />
    );
  }
  return (
    <ScreenState
      kind="error"
      title={t('app.loadFailedTitle')}
      message={getErrorMessage(t, error)}
      action={retryAction}
    />
  );
}
