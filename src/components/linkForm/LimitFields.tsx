import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '../ui/AppTextInput';
import { FormField } from '../ui/FormField';
import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';
import { ClearableRow } from './ClearableRow';
import { DateRow } from './DateRow';
import type { LinkFormControl } from './useLinkForm';

interface LimitFieldsProps {
  control: LinkFormControl;
}

export function LimitFields({ control }: LimitFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'maxVisits' });
  const label = t('linkForm.maxVisits.label');

  return (
    <FormField
      label={t('linkForm.limitsTitle')}
      hint={value === '' ? undefined : t('linkForm.maxVisits.hint')}
    >
      <RowGroup>
        <DateRow control={control} name="validUntil" />
        <ClearableRow
          label={label}
          hasValue={value !== ''}
          error={error?.message}
          onClear={() => onChange('')}
        >
          <GroupRow
            icon="speedometer-outline"
            label={label}
            trailing={
              <AppTextInput
                ref={ref}
                aria-label={label}
                accessibilityHint={error?.message ?? t('linkForm.maxVisits.hint')}
                placeholder={t('linkForm.maxVisits.empty')}
                value={value}
                keyboardType="number-pad"
                returnKeyType="done"
                onChangeText={onChange}
                style={styles.input}
              />
            }
          />
        </ClearableRow>
      </RowGroup>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'right' },
});
