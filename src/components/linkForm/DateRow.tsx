import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { formatApiDate } from '../../utils/formatApiDate';
import { DatePickerDialog } from '../ui/DatePickerDialog';
import { GroupRow } from '../ui/GroupRow';
import { ClearableRow } from './ClearableRow';
import type { LinkFormControl } from './useLinkForm';

interface DateRowProps {
  control: LinkFormControl;
  name: 'validSince' | 'validUntil';
}

interface PickerDates {
  date: Date;
  minimumDate?: Date;
}

/** Without a usable value, the picker opens at the start or the end of tomorrow. */
function getPickerDates(name: DateRowProps['name'], value: string | null, now: Date): PickerDates {
  const date = value === null ? null : new Date(value);
  const tomorrow = addDays(now, 1);
  if (name === 'validSince') {
    return { date: date ?? startOfDay(tomorrow) };
  }
  return { date: date && date > now ? date : startOfMinute(endOfDay(tomorrow)), minimumDate: now };
}

export function DateRow({ control, name }: DateRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: ['validSince', 'validUntil'] },
  });
  const [pickerDates, setPickerDates] = useState<PickerDates | null>(null);
  const label = t(`linkForm.${name}.label`);
  const valueText = field.value === null ? t(`linkForm.${name}.empty`) : formatDateTime(field.value);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDates(getPickerDates(name, field.value, new Date()));
  }

  function confirmDate(date: Date): void {
    setPickerDates(null);
    field.onChange(formatApiDate(date));
  }

  return (
    <ClearableRow
      label={label}
      hasValue={field.value !== null}
      error={fieldState.error?.message}
      onClear={() => field.onChange(null)}
    >
      <GroupRow
        icon={name === 'validSince' ? 'calendar-outline' : 'time-outline'}
        label={label}
        value={valueText}
        valueColor={field.value === null ? 'textMuted' : 'text'}
        accessibilityLabel={t('linkForm.dateLabel', { label, date: valueText })}
        onPress={openPicker}
      />
      {pickerDates && (
        <DatePickerDialog
          {...pickerDates}
          title={label}
          onConfirm={confirmDate}
          onCancel={() => setPickerDates(null)}
        />
      )}
    </ClearableRow>
  );
}
