import { Text, type TextProps } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import type { ColorName } from '../../styles/palette';
import { tabularNumerals, textStyles, type TextVariant } from '../../styles/textStyles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits the same width, for counts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): React.JSX.Element {
  const { palette } = useAppearance();
  return (
    <Text
      {...textProps}
      style={[textStyles[variant], { color: palette[color] }, isTabular && tabularNumerals, style]}
    />
  );
}
