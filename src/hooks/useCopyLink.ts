import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useToast } from '../contexts/ToastContext';
import type { ShortLink } from '../types/links';

/** Returns a function that copies a link's short URL and confirms it, by default with "Link copied". */
export function useCopyLink(): (link: ShortLink, confirmation?: string) => void {
  const { t } = useTranslation();
  const { clipboard, haptics } = useDeviceServices();
  const showToast = useToast();

  return useCallback(
    (link, confirmation = t('app.linkCopied')) => {
      clipboard.writeText(link.shortUrl);
      haptics.playLightImpact();
      showToast(confirmation);
    },
    [clipboard, haptics, showToast, t],
  );
}
