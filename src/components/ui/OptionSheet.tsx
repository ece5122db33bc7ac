import { View } from 'react-native';

import { RowGroup } from './RowGroup';
import { SelectableRow } from './SelectableRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly { value: Value; label: string; trailingText?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Lists radio buttons, and closes when one is pressed. */
export function OptionSheet<Value extends string>({
  isOpen,
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): React.JSX.Element {
  function selectOption(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map(option => (
            <SelectableRow
              key={option.value}
              role="radio"
              label={option.label}
              trailingText={option.trailingText}
              isSelected={option.value === value}
              isInset
              onPress={() => selectOption(option.value)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
