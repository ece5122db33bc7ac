import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseLongUrl } from '../../utils/urls/parseLongUrl';
import { TextField } from '../ui/TextField';
import type { LinkFormControl } from './useLinkForm';

interface LongUrlFieldProps {
  control: LinkFormControl;
  savedUrl?: string;
  onNext: () => void;
}

export function LongUrlField({ control, savedUrl, onNext }: LongUrlFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'longUrl' });

  function showParsedUrl(): void {
    const result = parseLongUrl(value);
    if (result.ok && result.value !== value && value !== savedUrl) {
      onChange(result.value);
    }
  }

  return (
    <TextField
      ref={ref}
      label={t('linkForm.longUrl.label')}
      placeholder={t('linkForm.longUrl.placeholder')}
      value={value}
      error={fieldState.error?.message}
      isClearable
      autoFocus={value === ''}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="url"
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={onChange}
      onBlur={showParsedUrl}
      onSubmitEditing={onNext}
    />
  );
}
