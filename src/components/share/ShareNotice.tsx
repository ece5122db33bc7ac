import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type Tone } from '../../styles/palette';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from '../ui/AppText';
import { type IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';

const DISC_SIZE = 64;

interface ShareNoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

export function ShareNotice({ icon, tone = 'accent', title, message }: ShareNoticeProps): React.JSX.Element {
  useAnnouncement(title);

  return (
    <View style={styles.notice}>
      <IconDisc icon={icon} tone={tone} size={DISC_SIZE} />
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
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
