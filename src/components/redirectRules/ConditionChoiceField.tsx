import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { SelectableRow } from '../ui/SelectableRow';
import { Sheet } from '../ui/Sheet';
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

  function selectOption(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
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
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {options.map(option => (
            <SelectableRow
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => selectOption(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
