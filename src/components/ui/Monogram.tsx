import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { cornerRadius } from '../../styles/cornerRadius';
import { metrics } from '../../styles/metrics';
import type { Palette } from '../../styles/palette';
import { AppText } from './AppText';

/** 13% opacity, as the alpha digits of a hexadecimal color. */
const TINT_ALPHA = '21';

function getSeriesColor(text: string, { seriesColors }: Palette): string {
  const checksum = Array.from(text).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return seriesColors[checksum % seriesColors.length] ?? seriesColors[0];
}

interface MonogramProps {
  /** Its first character is shown, and the whole value selects the color. */
  text: string;
}

export function Monogram({ text }: MonogramProps): React.JSX.Element {
  const { palette } = useAppearance();
  const color = getSeriesColor(text, palette);
  const [initial] = Array.from(text.toUpperCase());

  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: `${color}${TINT_ALPHA}` }]}>
      <AppText variant="heading" allowFontScaling={false} style={{ color }}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: metrics.monogramSize,
    height: metrics.monogramSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
  },
});
