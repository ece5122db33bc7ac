import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/types/deviceServices';
import { SYSTEM_COLORS } from './systemColors';
import { SystemDialog } from './SystemDialog';

/**
 * Accepts ISO 8601 text, which is local time unless it has an offset. It ignores `minimumDate`: a date that
 * the native picker allowed can have passed by the time the form is submitted.
 */
export function FakeDateTimePicker(props: DateTimePickerProps): React.JSX.Element | null {
  return props.isOpen ? <OpenDateTimePicker {...props} /> : null;
}

function OpenDateTimePicker({ date, onConfirm, ...dialogProps }: DateTimePickerProps): React.JSX.Element {
  const [text, setText] = useState(() => format(date, "yyyy-MM-dd'T'HH:mm"));
  const enteredDate = parseISO(text.trim());
  const colors = SYSTEM_COLORS[dialogProps.colorScheme];

  return (
    <SystemDialog
      {...dialogProps}
      isConfirmDisabled={!isValid(enteredDate)}
      onConfirm={() => onConfirm(enteredDate)}
    >
      <TextInput
        accessibilityLabel="Date and time"
        style={[styles.input, { color: colors.text, borderColor: colors.separator }]}
        value={text}
        onChangeText={setText}
      />
    </SystemDialog>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 44, borderRadius: 8, borderWidth: 1, fontSize: 17, textAlign: 'center' },
});
