import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { cornerRadius } from '../../styles/cornerRadius';
import { metrics } from '../../styles/metrics';
import type { ColorName } from '../../styles/palette';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableOpacity } from './PressableOpacity';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorName; foreground: ColorName }> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surface', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
};

const LABEL_VARIANTS = { regular: 'button', compact: 'bodyStrong', small: 'captionStrong' } as const;
const SMALL_HEIGHT = 34;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): React.JSX.Element {
  const { palette } = useAppearance();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <PressableOpacity
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={size === 'small' ? (metrics.touchTarget - SMALL_HEIGHT) / 2 : undefined}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: palette[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {/* The content stays in the layout, so that a busy button keeps its width. */}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <AppText variant={LABEL_VARIANTS[size]} color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={palette[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: spacingScale.sm, borderRadius: cornerRadius.full },
  regular: { minHeight: metrics.buttonHeight, paddingHorizontal: 20 },
  compact: { minHeight: metrics.touchTarget, paddingHorizontal: spacingScale.md },
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: 14 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: metrics.disabledOpacity },
  hidden: { opacity: 0 },
});
