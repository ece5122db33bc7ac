import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

interface TextFieldProps extends AppTextInputProps, Omit<FormFieldProps, 'children'> {
  prefix?: React.ReactNode;
  /** Usually an `IconButton`. */
  trailing?: React.ReactNode;
  isClearable?: boolean;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  prefix,
  trailing,
  isClearable = false,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isEditable = inputProps.editable !== false && !inputProps.readOnly;
  const hasClearButton = isClearable && isEditable && Boolean(inputProps.value);

  return (
    <FormField label={label} isOptional={isOptional} hint={hint} error={error}>
      <InputFrame
        isFocused={isFocused && isEditable}
        hasError={Boolean(error)}
        style={(hasClearButton || Boolean(trailing)) && styles.frameWithButton}
      >
        {prefix}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {hasClearButton && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            label={t('common.clearField', { label })}
            onPress={() => inputProps.onChangeText?.('')}
          />
        )}
        {trailing}
      </InputFrame>
    </FormField>
  );
}

const styles = StyleSheet.create({
  frameWithButton: { paddingRight: 0 },
});
