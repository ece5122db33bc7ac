import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { cornerRadius } from '../../styles/cornerRadius';
import { getTintColor, type Tone } from '../../styles/palette';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone | 'neutral';
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): React.JSX.Element {
  const { palette } = useAppearance();
  const color = tone === 'neutral' ? 'textMuted' : tone;
  const backgroundColor = tone === 'neutral' ? palette.surface : getTintColor(palette, tone);

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="chip" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.sm,
    paddingVertical: 3,
    borderRadius: cornerRadius.full,
  },
  label: { flexShrink: 1 },
});
