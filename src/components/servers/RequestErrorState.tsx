import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { selectActiveServer } from '../../store/serversSlice';
import type { ShlinkError } from '../../types/errors';
import { ScreenState } from '../ui/ScreenState';
import { useRecoveryActions } from './useRecoveryActions';

interface RequestErrorStateProps {
  error: ShlinkError;
}

/** Fills a screen whose request failed and that has no saved copy to show. */
export function RequestErrorState({ error }: RequestErrorStateProps): React.JSX.Element {
  const { t } = useTranslation();
  const serverName = useAppSelector(state => selectActiveServer(state)?.name);
  const { retryAction, settingsAction } = useRecoveryActions();

  if (error.kind === 'keyRejected' || error.kind === 'credentialsMissing') {
    return (
      <ScreenState
        kind="error"
        icon="key-outline"
        title={t(`app.${error.kind}.title`)}
        message={t(`app.${error.kind}.message`, { serverName })}
        action={settingsAction}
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
      secondaryAction={error.kind === 'redirected' ? settingsAction : undefined}
    />
  );
}
