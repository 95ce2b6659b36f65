import {locator} from '@/shared/device/native/locator';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const requestMultiple: jest.Mock = jest.requireMock(
  'react-native-permissions',
).requestMultiple;
const getCurrentPosition: jest.Mock = jest.requireMock(
  '@react-native-community/geolocation',
).getCurrentPosition;

function setPermissionStatuses({coarse, fine}: {coarse: string; fine: string}) {
  requestMultiple.mockResolvedValue({
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
    'android.permission.ACCESS_FINE_LOCATION': fine,
  });
}

beforeEach(() => {
  setPermissionStatuses({coarse: 'granted', fine: 'granted'});
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 6.5, longitude: 3.4}}),
  );
});

it('resolves with the coordinates', async () => {
  expect(await locator.getPosition()).toEqual({lat: 6.5, lon: 3.4});
});

it('accepts access to the approximate location only', async () => {
  setPermissionStatuses({coarse: 'granted', fine: 'denied'});

  expect(await locator.getPosition()).toEqual({lat: 6.5, lon: 3.4});
});

it.each(['denied', 'blocked'])(
  'resolves with null when access is %s',
  async status => {
    setPermissionStatuses({coarse: status, fine: status});

    expect(await locator.getPosition()).toBeNull();
  },
);

it('resolves with null when the request times out', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code: 3, message: 'Location request timed out'}),
  );

  expect(await locator.getPosition()).toBeNull();
});
