import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { metrics } from '../../styles/metrics';
import { getTintColor, type Tone } from '../../styles/palette';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

interface NoticeBarProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function NoticeBar({ message, tone = 'warning', icon, action }: NoticeBarProps): React.JSX.Element {
  const { palette } = useAppearance();
  useAnnouncement(message);

  return (
    <View style={[styles.bar, { backgroundColor: getTintColor(palette, tone) }]}>
      {icon && <Icon name={icon} size={18} color={tone} />}
      <AppText role="alert" variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton {...action} variant="captionStrong" color={tone} isUnderlined style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: metrics.screenMargin,
  },
  message: { flex: 1, paddingVertical: spacingScale.sm },
  action: { maxWidth: '40%' },
});
