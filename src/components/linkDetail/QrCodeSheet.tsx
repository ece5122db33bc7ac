import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import type { QrSymbol } from '../../utils/urls/createQrSymbol';
import { stripUrlScheme } from '../../utils/urls/urlDisplay';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow, buttonRowStyles } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';
import { FramedQrCode } from './FramedQrCode';
import type { LinkSharing } from './useLinkSharing';

const MAX_CODE_SIZE = 300;

interface QrCodeSheetProps {
  isOpen: boolean;
  shortUrl: string;
  symbol: QrSymbol;
  sharing: LinkSharing;
  onClose: () => void;
}

export function QrCodeSheet({
  isOpen,
  shortUrl,
  symbol,
  sharing,
  onClose,
}: QrCodeSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const address = stripUrlScheme(shortUrl);

  return (
    <Sheet
      isOpen={isOpen}
      accessibilityLabel={t('linkDetail.qrCode.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('common.share')}
            onPress={sharing.shareLink}
            style={buttonRowStyles.button}
          />
          <Button
            icon="download-outline"
            label={t('linkDetail.qrCode.save')}
            isBusy={sharing.isSavingImage}
            onPress={sharing.saveImage}
            style={buttonRowStyles.button}
          />
        </ButtonRow>
      }
    >
      <View
        accessible
        role="img"
        aria-label={t('linkDetail.qrCode.label', { shortUrl: address })}
        style={styles.code}
      >
        <FramedQrCode
          symbol={symbol}
          size={Math.min(MAX_CODE_SIZE, width - 2 * spacingScale.xl, height * 0.4)}
        />
      </View>
      <AppText variant="heading" numberOfLines={2} style={styles.address}>
        {address}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', marginTop: spacingScale.sm },
  address: { textAlign: 'center' },
});
