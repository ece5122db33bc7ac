import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { mergeTags, splitTagText } from '../../utils/tags/normalizeTags';
import type { TagEntry } from '../../utils/tags/parseTags';
import { AppTextInput } from '../ui/AppTextInput';
import { Chip } from '../ui/Chip';
import { FormField } from '../ui/FormField';
import { InputFrame } from '../ui/InputFrame';
import { TagSuggestions } from './TagSuggestions';

interface TagInputProps {
  /** Pass it to `parseTags` on submit, which counts the remaining text as a tag. */
  value: TagEntry;
  onChange: (value: TagEntry) => void;
  error?: string;
  isOptional?: boolean;
  autoFocus?: boolean;
  ref?: React.Ref<TextInput>;
}

export function TagInput({
  value,
  onChange,
  error,
  isOptional,
  autoFocus,
  ref,
}: TagInputProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  // The suggestions load the server's tags, so they mount on first use and then stay mounted.
  const [hasBeenUsed, setHasBeenUsed] = useState(false);

  function handleChangeText(text: string): void {
    const segments = splitTagText(text);
    const remainingText = segments.pop() ?? '';
    setHasBeenUsed(true);
    onChange({ tags: mergeTags(value.tags, segments.join(',')), text: remainingText.trimStart() });
  }

  return (
    <View style={styles.container}>
      <FormField label={t('linkForm.tags.label')} isOptional={isOptional} error={error}>
        <InputFrame isFocused={isFocused} hasError={Boolean(error)} style={styles.frame}>
          {value.tags.map(tag => (
            <View key={tag} style={styles.chip}>
              <Chip
                label={tag}
                variant="accent"
                onRemove={() => onChange({ ...value, tags: value.tags.filter(otherTag => otherTag !== tag) })}
              />
            </View>
          ))}
          <AppTextInput
            ref={ref}
            aria-label={t('linkForm.tags.label')}
            accessibilityHint={error}
            placeholder={value.tags.length === 0 ? t('linkForm.tags.placeholder') : undefined}
            value={value.text}
            autoFocus={autoFocus}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior={value.text === '' ? 'blurAndSubmit' : 'submit'}
            onChangeText={handleChangeText}
            onSubmitEditing={() => onChange({ tags: mergeTags(value.tags, value.text), text: '' })}
            onFocus={() => {
              setIsFocused(true);
              setHasBeenUsed(true);
            }}
            onBlur={() => setIsFocused(false)}
            style={value.text === '' ? styles.emptyInput : styles.input}
          />
        </InputFrame>
      </FormField>
      {hasBeenUsed && (
        <TagSuggestions entry={value} onSelect={tag => onChange({ tags: [...value.tags, tag], text: '' })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.sm },
  frame: { flexWrap: 'wrap', alignContent: 'center', columnGap: spacingScale.sm },
  // Contains the part of the chip's touch target that extends beyond its pill.
  chip: { maxWidth: '100%', paddingVertical: 6 },
  input: { minWidth: 80 },
  // Narrow, so that it seldom adds a blank line below the chips.
  emptyInput: { minWidth: metrics.touchTarget },
});
