import DatePicker from 'react-native-date-picker';

import type { DateTimePickerProps } from '../../types/deviceServices';

export function NativeDateTimePicker(props: DateTimePickerProps): React.JSX.Element | null {
  // On Android, each mounted picker removes the listeners of all others when it renders.
  if (!props.isOpen) return null;

  return (
    <DatePicker
      modal
      open
      mode="datetime"
      title={props.title}
      date={props.date}
      minimumDate={props.minimumDate}
      confirmText={props.confirmLabel}
      cancelText={props.cancelLabel}
      locale={props.languageTag}
      theme={props.colorScheme}
      onConfirm={props.onConfirm}
      onCancel={props.onCancel}
    />
  );
}
