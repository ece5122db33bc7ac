import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui/TextField';
import type { ServerFormControl } from './useServerForm';

interface ServerUrlFieldProps {
  control: ServerFormControl;
  onNext: () => void;
}

export function ServerUrlField({ control, onNext }: ServerUrlFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'baseUrl', rules: { deps: ['apiKey', 'headers'] } });

  return (
    <TextField
      ref={ref}
      label={t('servers.form.url')}
      placeholder={t('servers.form.urlPlaceholder')}
      value={value}
      error={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="url"
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={onChange}
      onSubmitEditing={onNext}
    />
  );
}
