import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../contexts/DeviceServicesContext';

/**
 * Returns a function that asks whether to discard unsaved input and resolves to the answer. A write that was
 * sent cannot be discarded, so while `isSaving` it asks whether to leave without its result.
 */
export function useDiscardDialog({ isSaving = false } = {}): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDeviceServices();
  const dialogKey = isSaving ? 'linkForm.leaveWhileSaving' : 'linkForm.discard';

  return () =>
    dialogs.requestConfirmation({
      title: t(`${dialogKey}.title`),
      message: t(`${dialogKey}.message`),
      confirmLabel: t(`${dialogKey}.confirm`),
      cancelLabel: t(`${dialogKey}.cancel`),
      isDestructive: true,
    });
}
