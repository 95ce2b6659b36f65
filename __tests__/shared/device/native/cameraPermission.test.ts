import {check, openSettings, request} from 'react-native-permissions';

import {cameraPermission} from '@/shared/device/native/cameraPermission';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

describe.each([
  {status: 'granted', expected: true},
  {status: 'denied', expected: false},
  {status: 'blocked', expected: false},
  {status: 'unavailable', expected: false},
] as const)('with status $status', ({status, expected}) => {
  it(`isGranted resolves with ${expected}`, async () => {
    jest.mocked(check).mockResolvedValueOnce(status);

    expect(await cameraPermission.isGranted()).toBe(expected);
  });

  it(`requestAccess resolves with ${expected}`, async () => {
    jest.mocked(request).mockResolvedValueOnce(status);

    expect(await cameraPermission.requestAccess()).toBe(expected);
  });
});

it("requests Android's camera permission", async () => {
  await cameraPermission.requestAccess();

  expect(request).toHaveBeenCalledWith('android.permission.CAMERA');
});

it("opens the app's page in the system settings", async () => {
  await cameraPermission.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
