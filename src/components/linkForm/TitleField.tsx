import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui/TextField';
import type { LinkFormControl } from './useLinkForm';

interface TitleFieldProps {
  control: LinkFormControl;
  isNewLink: boolean;
  onNext: () => void;
}

export function TitleField({ control, isNewLink, onNext }: TitleFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'title' });

  return (
    <TextField
      ref={ref}
      label={t('linkForm.title.label')}
      placeholder={isNewLink ? t('linkForm.title.placeholder') : t('linkForm.title.editPlaceholder')}
      value={value}
      error={fieldState.error?.message}
      isOptional
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={onChange}
      onSubmitEditing={onNext}
    />
  );
}
