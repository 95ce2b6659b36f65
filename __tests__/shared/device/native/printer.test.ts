import NativePrint from 'react-native-print';

import {printer} from '@/shared/device/native/printer';

jest.mock('react-native-print', () => ({
  __esModule: true,
  default: {print: jest.fn()},
}));

it('prints the HTML as a named job', async () => {
  await printer.printHtml('<p>Label</p>', 'PP11111111');

  expect(NativePrint.print).toHaveBeenCalledWith({
    html: '<p>Label</p>',
    jobName: 'PP11111111',
  });
});

it('rejects when printing fails', async () => {
  jest
    .mocked(NativePrint.print)
    .mockRejectedValueOnce(new Error('print_error'));

  await expect(printer.printHtml('<p>Label</p>', 'PP11111111')).rejects.toThrow(
    'print_error',
  );
});
