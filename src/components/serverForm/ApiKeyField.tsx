import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import { TextButton } from '../ui/TextButton';
import { ApiKeyHelpSheet } from './ApiKeyHelpSheet';
import { SecretField } from './SecretField';
import type { ServerFormControl } from './useServerForm';

interface ApiKeyFieldProps {
  control: ServerFormControl;
  /** Whether a blank field stands for the stored key. */
  hasStoredKey: boolean;
  hint?: string;
  onNext: () => void;
}

export function ApiKeyField({ control, hasStoredKey, hint, onNext }: ApiKeyFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'apiKey' });

  function openHelp(): void {
    Keyboard.dismiss();
    setIsHelpOpen(true);
  }

  return (
    <View>
      <SecretField
        ref={ref}
        label={t('servers.form.apiKey')}
        placeholder={hasStoredKey ? t('servers.form.savedPlaceholder') : undefined}
        hint={hint}
        value={value}
        error={fieldState.error?.message}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={onChange}
        onSubmitEditing={onNext}
      />
      <TextButton
        label={t('servers.keyHelp.title')}
        variant="captionStrong"
        onPress={openHelp}
        style={styles.helpButton}
      />
      <ApiKeyHelpSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target is higher than its text and takes the place of the gap to the next field.
  helpButton: { alignSelf: 'flex-start', marginBottom: -spacingScale.md },
});
