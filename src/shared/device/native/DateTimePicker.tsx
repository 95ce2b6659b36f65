import type {ReactNode} from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type {DateTimePickerProps} from '@/shared/device/DeviceServices';

export function DateTimePicker({
  value,
  ...props
}: DateTimePickerProps): ReactNode {
  return <DateTimePickerModal {...props} date={value} is24Hour isVisible />;
}
