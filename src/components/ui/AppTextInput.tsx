import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { textStyles } from '../../styles/textStyles';

export interface AppTextInputProps extends TextInputProps {
  ref?: React.Ref<TextInput>;
}

/** A text input in the theme's colors, without a frame. It fills the remaining width of a row. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): React.JSX.Element {
  const { colorScheme, palette } = useAppearance();

  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.accent}
      {...inputProps}
      style={[styles.input, { color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacingScale.sm,
    // A `lineHeight` would move the text of a single-line input off center on iOS.
    fontSize: textStyles.body.fontSize,
    // The surrounding frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
