import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { cornerRadius } from '../../styles/cornerRadius';
import { getTintColor, type Tone } from '../../styles/palette';
import { spacingScale } from '../../styles/spacingScale';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.46;

interface IconDiscProps {
  icon: IconName;
  tone: Tone;
  size: number;
}

/** The illustration above the title of an empty or error state. */
export function IconDisc({ icon, tone, size }: IconDiscProps): React.JSX.Element {
  const { palette } = useAppearance();

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: getTintColor(palette, tone) }]}
    >
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacingScale.md,
    borderRadius: cornerRadius.full,
  },
});
