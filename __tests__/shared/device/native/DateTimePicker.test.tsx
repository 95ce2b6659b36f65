import {act, render} from '@testing-library/react-native';

import {DateTimePicker} from '@/shared/device/native/DateTimePicker';

const mockDialog = jest.fn();

jest.mock(
  '@react-native-community/datetimepicker',
  () => (props: object) => mockDialog(props),
);

const value = new Date(2027, 0, 8, 9, 0);
const onConfirm = jest.fn();
const onCancel = jest.fn();

async function openDialog() {
  await render(
    <DateTimePicker
      mode="time"
      value={value}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />,
  );
  return mockDialog.mock.lastCall[0];
}

it('opens a 24-hour dialog at the given value', async () => {
  expect(await openDialog()).toMatchObject({
    mode: 'time',
    is24Hour: true,
    value,
  });
});

it('confirms the selected value', async () => {
  const selectedValue = new Date(2027, 0, 8, 18, 30);
  const dialog = await openDialog();

  await act(() => dialog.onChange({type: 'set'}, selectedValue));

  expect(onConfirm).toHaveBeenCalledWith(selectedValue);
});

it('cancels when the dialog is dismissed', async () => {
  const dialog = await openDialog();

  await act(() => dialog.onChange({type: 'dismissed'}, value));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
