import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { metrics } from '../../styles/metrics';
import type { ColorName } from '../../styles/palette';
import type { TextVariant } from '../../styles/textStyles';
import { AppText } from './AppText';
import { PressableOpacity } from './PressableOpacity';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: TextVariant;
  isUnderlined?: boolean;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
  variant = 'bodyStrong',
  isUnderlined = false,
  isDisabled = false,
  maxFontSizeMultiplier,
  style,
}: TextButtonProps): React.JSX.Element {
  return (
    <PressableOpacity
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <AppText
        variant={variant}
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: metrics.touchTarget,
    minHeight: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
  disabled: { opacity: metrics.disabledOpacity },
});
