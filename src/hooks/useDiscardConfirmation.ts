import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useRootNavigation } from './useRootNavigation';

/** While `hasChanges` is true, asks before a button, a gesture or a deep link removes the screen. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const { t } = useTranslation();
  const { dialogs } = useDeviceServices();
  const navigation = useRootNavigation();

  usePreventRemove(hasChanges, ({ data }) => {
    void dialogs
      .requestConfirmation({
        title: t('linkForm.discard.title'),
        message: t('linkForm.discard.message'),
        confirmLabel: t('linkForm.discard.confirm'),
        cancelLabel: t('linkForm.discard.cancel'),
        isDestructive: true,
      })
      .then(isConfirmed => {
        if (isConfirmed) navigation.dispatch(data.action);
      });
  });
}
