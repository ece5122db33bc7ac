import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { formatApiDate } from '../../utils/formatApiDate';
import { DatePickerDialog } from '../ui/DatePickerDialog';
import { PickerField } from './PickerField';

interface ConditionDateFieldProps {
  label: string;
  value: string | null;
  error?: string;
  onChange: (value: string) => void;
}

export function ConditionDateField({
  label,
  value,
  error,
  onChange,
}: ConditionDateFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  // Another client can store a date in a form that only the server parses.
  const date = value === null || Number.isNaN(Date.parse(value)) ? null : new Date(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(date ?? startOfTomorrow());
  }

  function confirmDate(pickedDate: Date): void {
    setPickerDate(null);
    onChange(formatApiDate(pickedDate));
  }

  return (
    <>
      <PickerField
        label={label}
        text={date ? formatDateTime(date) : value}
        placeholder={t('redirectRules.form.choose')}
        error={error}
        onPress={openPicker}
      />
      {pickerDate && (
        <DatePickerDialog
          date={pickerDate}
          title={label}
          onConfirm={confirmDate}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
