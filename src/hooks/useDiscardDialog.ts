import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../contexts/DeviceServicesContext';

/** Returns a function that asks whether to discard unsaved input and resolves to the answer. */
export function useDiscardDialog(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDeviceServices();

  return () =>
    dialogs.requestConfirmation({
      title: t('linkForm.discard.title'),
      message: t('linkForm.discard.message'),
      confirmLabel: t('linkForm.discard.confirm'),
      cancelLabel: t('linkForm.discard.cancel'),
      isDestructive: true,
    });
}
