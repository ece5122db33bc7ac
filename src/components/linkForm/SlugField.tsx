import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui/TextField';
import { DomainPicker } from './DomainPicker';
import type { LinkFormControl } from './useLinkForm';

interface SlugFieldProps {
  control: LinkFormControl;
  onNext: () => void;
}

export function SlugField({ control, onNext }: SlugFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'customSlug' });
  // A slug that is taken on one domain can be free on another, so a new domain clears that error.
  const { field: domain } = useController({ control, name: 'domain', rules: { deps: 'customSlug' } });

  return (
    <TextField
      ref={ref}
      label={t('linkForm.slug.label')}
      placeholder={t('linkForm.slug.placeholder')}
      prefix={<DomainPicker value={domain.value} onChange={domain.onChange} />}
      value={value}
      error={fieldState.error?.message}
      isOptional
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="ascii-capable"
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={onChange}
      onSubmitEditing={onNext}
    />
  );
}
