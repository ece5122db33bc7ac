import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { InlineError } from '../ui/InlineError';
import { InputFrame } from '../ui/InputFrame';
import { PressableOpacity } from '../ui/PressableOpacity';

interface PickerFieldProps {
  /** For screen readers. The condition's heading is the visible label. */
  label: string;
  text: string | null;
  placeholder: string;
  error?: string;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  label,
  text,
  placeholder,
  error,
  onPress,
}: PickerFieldProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <PressableOpacity
        aria-label={t('redirectRules.form.pickerLabel', { label, value: text ?? placeholder })}
        onPress={onPress}
      >
        <InputFrame isFocused={false} hasError={Boolean(error)}>
          <AppText color={text === null ? 'textMuted' : 'text'} style={styles.text}>
            {text ?? placeholder}
          </AppText>
          <Icon name="chevron-down" size={16} color="textMuted" />
        </InputFrame>
      </PressableOpacity>
      {error ? <InlineError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  text: { flex: 1, paddingVertical: spacingScale.sm },
});
