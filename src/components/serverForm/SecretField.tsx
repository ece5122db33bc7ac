import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

type SecretFieldProps = Omit<React.ComponentProps<typeof TextField>, 'trailing' | 'secureTextEntry'>;

/** A masked field with a button that reveals its text. */
export function SecretField(fieldProps: SecretFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      // With the default keyboard, iOS replaces two hyphens in the revealed text with a dash.
      keyboardType="ascii-capable"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'servers.form.hide' : 'servers.form.show', { label: fieldProps.label })}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
