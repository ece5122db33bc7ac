import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { cornerRadius } from '../../styles/cornerRadius';
import { getTintColor, type Tone } from '../../styles/palette';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

const DISC_SIZE = 64;

interface ShareNoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

export function ShareNotice({ icon, tone = 'accent', title, message }: ShareNoticeProps): React.JSX.Element {
  const { palette } = useAppearance();
  useAnnouncement(title);

  return (
    <View style={styles.notice}>
      <View aria-hidden style={[styles.disc, { backgroundColor: getTintColor(palette, tone) }]}>
        <Icon name={icon} size={30} color={tone} />
      </View>
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacingScale.xs, padding: spacingScale.sm },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacingScale.md,
    borderRadius: cornerRadius.full,
  },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
