import dayjs from 'dayjs';
import {useState, type ReactNode} from 'react';
import {Modal, StyleSheet} from 'react-native';

import type {DateTimePickerProps} from '@/shared/device/DeviceServices';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Column, Row} from '@/shared/ui/Stack';
import {TextField} from '@/shared/ui/TextField';

const FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};

/** A text field in place of Android's dialog. */
export function FakeDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(dayjs(value).format(FORMATS[mode]));
  const pickedValue = dayjs(mode === 'time' ? `2000-01-01 ${text}` : text);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <Column fill align="center" justify="center" style={styles.backdrop}>
        <Card>
          <TextField
            label={`Pick a ${mode}`}
            hint={FORMATS[mode]}
            value={text}
            autoFocus
            onChangeText={setText}
          />
          <Row>
            <Button fill label="Cancel" tone="primary" onPress={onCancel} />
            <Button
              fill
              label="OK"
              isDisabled={!pickedValue.isValid()}
              onPress={() => onConfirm(pickedValue.toDate())}
            />
          </Row>
        </Card>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {backgroundColor: 'rgba(0, 0, 0, 0.5)'},
});
