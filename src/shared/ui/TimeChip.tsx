import dayjs from 'dayjs';
import {useState, type ReactNode} from 'react';

import {useDevice} from '@/shared/device/DeviceContext';

import {Chip} from './Chip';

interface TimeChipProps {
  label: string;
  /** HH:mm */
  time: string;
  onChange(time: string): void;
}

/** Shows a time of day, and opens the system's time picker. */
export function TimeChip({label, time, onChange}: TimeChipProps): ReactNode {
  const {DateTimePicker} = useDevice();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);

  function confirmTime(value: Date): void {
    setPickerValue(null);
    onChange(dayjs(value).format('HH:mm'));
  }

  return (
    <>
      <Chip
        label={time}
        accessibilityLabel={label}
        onPress={() => setPickerValue(dayjs(`2000-01-01 ${time}`).toDate())}
      />
      {pickerValue && (
        <DateTimePicker
          mode="time"
          value={pickerValue}
          onConfirm={confirmTime}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
