import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { cornerRadius } from '../../styles/cornerRadius';
import type { Tone } from '../../styles/palette';

interface ProgressBarProps {
  /** From 0 to 1. A value outside that range is clamped. */
  ratio: number;
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ ratio, label, tone = 'accent', style }: ProgressBarProps): React.JSX.Element {
  const { palette } = useAppearance();
  // A ratio of 0 / 0 is NaN, which the native accessibility value rejects.
  const percentage = Number.isNaN(ratio) ? 0 : Math.round(Math.min(Math.max(ratio, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: palette.neutral }, style]}
    >
      <View style={{ width: `${percentage}%`, backgroundColor: palette[tone] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: cornerRadius.full },
});
