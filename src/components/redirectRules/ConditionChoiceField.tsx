import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { OptionSheet } from '../ui/OptionSheet';
import { PickerField } from './PickerField';

interface ConditionChoiceFieldProps {
  label: string;
  options: { value: string; label: string }[];
  value: string | null;
  error?: string;
  onChange: (value: string) => void;
}

export function ConditionChoiceField({
  label,
  options,
  value,
  error,
  onChange,
}: ConditionChoiceFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <PickerField
        label={label}
        text={options.find(option => option.value === value)?.label ?? value}
        placeholder={t('redirectRules.form.choose')}
        error={error}
        onPress={openSheet}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
