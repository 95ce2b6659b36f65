import NativeClipboard from '@react-native-clipboard/clipboard';

import {clipboard} from '@/shared/device/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

it('copies the text', () => {
  clipboard.copyText('PP11111111');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('PP11111111');
});
