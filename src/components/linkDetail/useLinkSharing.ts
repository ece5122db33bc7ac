import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useToast } from '../../contexts/ToastContext';

export interface LinkSharing {
  shareLink: () => void;
  saveImage: () => void;
  isSavingImage: boolean;
}

export function useLinkSharing(shortUrl: string, imageRef: React.RefObject<View | null>): LinkSharing {
  const { t } = useTranslation();
  const { haptics, photoLibrary, sharing } = useDeviceServices();
  const showToast = useToast();
  const [isSavingImage, setIsSavingImage] = useState(false);

  function shareLink(): void {
    sharing.shareUrl(shortUrl).catch(() => showToast(t('linkDetail.shareFailed'), 'error'));
  }

  async function saveImage(): Promise<void> {
    setIsSavingImage(true);
    const outcome = await photoLibrary.saveViewImage(imageRef).catch(() => 'failed' as const);
    setIsSavingImage(false);
    if (outcome === 'saved') {
      haptics.playLightImpact();
    }
    showToast(t(`linkDetail.qrCode.${outcome}`), outcome === 'saved' ? 'success' : 'error');
  }

  return { shareLink, saveImage: () => void saveImage(), isSavingImage };
}
