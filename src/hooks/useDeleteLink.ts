import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useToast } from '../contexts/ToastContext';
import { getErrorMessage } from '../localization/getErrorMessage';
import { deleteLink } from '../store/linkWriteThunks';
import type { ShortLink } from '../types/links';
import { getLinkKey } from '../utils/links/getLinkKey';
import { stripUrlScheme } from '../utils/urls/urlDisplay';
import { useAppDispatch } from './useAppStore';

/**
 * Returns a function that asks for confirmation, deletes a link and reports the outcome in a toast.
 * It resolves to whether the link was deleted, and to `false` at once if that link's deletion is pending.
 */
export function useDeleteLink(): (link: ShortLink) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dialogs } = useDeviceServices();
  const showToast = useToast();
  const pendingKeys = useRef(new Set<string>());

  const confirmAndDelete = useCallback(
    async (link: ShortLink): Promise<boolean> => {
      const isConfirmed = await dialogs.requestConfirmation({
        title: t('links.delete.title'),
        message: t('links.delete.message', { shortUrl: stripUrlScheme(link.shortUrl) }),
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
      const result = await dispatch(deleteLink(link));
      if (result.ok) {
        showToast(t('links.delete.done'));
      } else if (result.error.kind !== 'cancelled') {
        showToast(getErrorMessage(t, result.error), 'error');
      }
      return result.ok;
    },
    [dialogs, dispatch, showToast, t],
  );

  return useCallback(
    async link => {
      const key = getLinkKey(link);
      if (pendingKeys.current.has(key)) {
        return false;
      }
      pendingKeys.current.add(key);
      return confirmAndDelete(link).finally(() => pendingKeys.current.delete(key));
    },
    [confirmAndDelete],
  );
}
