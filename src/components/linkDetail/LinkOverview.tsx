import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCopyLink } from '../../hooks/useCopyLink';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLinkState } from '../../hooks/useLinkState';
import { spacingScale } from '../../styles/spacingScale';
import type { ShortLink } from '../../types/links';
import { getLinkTitle } from '../../utils/links/getLinkTitle';
import type { QrSymbol } from '../../utils/urls/createQrSymbol';
import { LinkStateBadge } from '../links/LinkStateBadge';
import { ShortUrlText } from '../links/ShortUrlText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ButtonRow, buttonRowStyles } from '../ui/ButtonRow';
import { PressableOpacity } from '../ui/PressableOpacity';
import { Section } from '../ui/Section';
import { FramedQrCode } from './FramedQrCode';
import { QrCodeSheet } from './QrCodeSheet';
import type { LinkSharing } from './useLinkSharing';

export const QR_THUMBNAIL_SIZE = 112;

interface LinkOverviewProps {
  link: ShortLink;
  /** `null` if the short URL does not fit in a QR code. */
  symbol: QrSymbol | null;
  sharing: LinkSharing;
}

export function LinkOverview({ link, symbol, sharing }: LinkOverviewProps): React.JSX.Element {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const copyLink = useCopyLink();
  const state = useLinkState(link);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Section hasSeparator={false}>
      <View style={styles.header}>
        <View style={[styles.texts, isLargeText && styles.fullLine]}>
          <View style={styles.badge}>
            {state === 'active' ? (
              <Badge tone="success" icon="checkmark-circle" label={t('linkDetail.active')} />
            ) : (
              <LinkStateBadge state={state} />
            )}
          </View>
          <AppText role="heading" variant="title" numberOfLines={4}>
            {getLinkTitle(link)}
          </AppText>
          <ShortUrlText link={link} hostVariant="body" slugVariant="bodyStrong" canWrap />
        </View>
        {symbol && (
          <PressableOpacity aria-label={t('linkDetail.qrCode.enlarge')} onPress={() => setIsSheetOpen(true)}>
            <FramedQrCode symbol={symbol} size={QR_THUMBNAIL_SIZE} />
          </PressableOpacity>
        )}
      </View>
      <ButtonRow>
        <Button
          size="compact"
          icon="copy-outline"
          label={t('common.copy')}
          onPress={() => copyLink(link)}
          style={buttonRowStyles.button}
        />
        <Button
          size="compact"
          variant="secondary"
          icon="share-outline"
          label={t('common.share')}
          onPress={sharing.shareLink}
          style={buttonRowStyles.button}
        />
        {symbol && (
          <Button
            size="compact"
            variant="secondary"
            icon="download-outline"
            label={t('linkDetail.qrCode.save')}
            isBusy={sharing.isSavingImage}
            onPress={sharing.saveImage}
            style={buttonRowStyles.button}
          />
        )}
      </ButtonRow>
      {symbol ? (
        <QrCodeSheet
          isOpen={isSheetOpen}
          shortUrl={link.shortUrl}
          symbol={symbol}
          sharing={sharing}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : (
        <AppText variant="caption" color="textMuted">
          {t('linkDetail.qrCode.unavailable')}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacingScale.md,
    marginBottom: spacingScale.xs,
  },
  texts: { flexGrow: 1, flexBasis: 0, minWidth: 0, gap: 6 },
  fullLine: { flexBasis: '100%' },
  badge: { flexDirection: 'row' },
});
