import { useTranslation } from 'react-i18next';

import { useAppearance } from '../../contexts/AppearanceContext';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import type { DateTimePickerProps } from '../../types/deviceServices';

type DatePickerDialogProps = Pick<
  DateTimePickerProps,
  'title' | 'date' | 'minimumDate' | 'onConfirm' | 'onCancel'
>;

/** The phone's date and time picker in the app's language and theme. It is open while it is mounted. */
export function DatePickerDialog(pickerProps: DatePickerDialogProps): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const { colorScheme } = useAppearance();
  const { DateTimePicker } = useDeviceServices();

  return (
    <DateTimePicker
      {...pickerProps}
      isOpen
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      languageTag={i18n.language}
      colorScheme={colorScheme}
    />
  );
}
