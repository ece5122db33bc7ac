import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSettings } from '../../store/settingsSlice';
import { spacingScale } from '../../styles/spacingScale';
import type { ShortLink } from '../../types/links';
import { splitShortUrl, stripUrlScheme } from '../../utils/urls/urlDisplay';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow, buttonRowStyles } from '../ui/ButtonRow';
import { Icon } from '../ui/Icon';

interface ShareResultProps {
  link: ShortLink;
  onDone: () => void;
}

export function ShareResult({ link, onDone }: ShareResultProps): React.JSX.Element {
  const { t } = useTranslation();
  const { clipboard, haptics } = useDeviceServices();
  const isAutoCopyEnabled = useAppSelector(state => selectSettings(state).autoCopy);
  const [isCopied, setIsCopied] = useState(isAutoCopyEnabled);
  const { hostPart, shortCode } = splitShortUrl(link);
  useAnnouncement(t(isAutoCopyEnabled ? 'share.createdAndCopied' : 'share.created'));

  // An effect, so that a response that arrives after the sheet has closed leaves the clipboard unchanged.
  useEffect(() => {
    if (isAutoCopyEnabled) {
      clipboard.writeText(link.shortUrl);
    }
    haptics.playLightImpact();
  }, [clipboard, haptics, isAutoCopyEnabled, link.shortUrl]);

  function copyShortUrl(): void {
    clipboard.writeText(link.shortUrl);
    haptics.playLightImpact();
    AccessibilityInfo.announceForAccessibility(t('share.copied'));
    setIsCopied(true);
  }

  return (
    <>
      <View style={styles.summary}>
        <Icon name="checkmark-circle" size={56} color="success" />
        <AppText variant="title" style={styles.text}>
          {hostPart}
          <AppText variant="title" color="accent">
            {shortCode}
          </AppText>
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2} style={styles.text}>
          {stripUrlScheme(link.longUrl)}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label={t('common.done')}
          variant="secondary"
          onPress={onDone}
          style={buttonRowStyles.halfButton}
        />
        <Button
          label={t(isCopied ? 'share.copied' : 'common.copy')}
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          onPress={copyShortUrl}
          style={buttonRowStyles.halfButton}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacingScale.xs, paddingVertical: spacingScale.sm },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
