import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { syncRequested } from '../../store/sessionSlice';

interface RecoveryAction {
  label: string;
  onPress: () => void;
}

/** What the user can do about a failed request. */
export function useRecoveryActions(): Record<'retryAction' | 'settingsAction', RecoveryAction> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();

  return {
    retryAction: { label: t('common.retry'), onPress: () => void dispatch(syncRequested()) },
    settingsAction: {
      label: t('app.openSettings'),
      onPress: () => navigation.popTo('MainTabs', { screen: 'Settings' }),
    },
  };
}
