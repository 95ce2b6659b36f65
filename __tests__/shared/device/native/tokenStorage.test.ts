import * as Keychain from 'react-native-keychain';

import {tokenStorage} from '@/shared/device/native/tokenStorage';

jest.mock('react-native-keychain', () => ({
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
}));

const SESSION = {userId: 'user-1', token: 'token-1'};

it('saves the session under a key that requires no authentication', async () => {
  await tokenStorage.saveSession(SESSION);

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'user-1',
    'token-1',
    {service: 'session', storage: 'KeystoreAESGCM_NoAuth'},
  );
});

it('loads the session from the stored credentials', async () => {
  jest.mocked(Keychain.getGenericPassword).mockResolvedValue({
    username: 'user-1',
    password: 'token-1',
    service: 'session',
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });

  expect(await tokenStorage.loadSession()).toEqual(SESSION);
});

it('loads null when the keychain has no entry', async () => {
  jest.mocked(Keychain.getGenericPassword).mockResolvedValue(false);

  expect(await tokenStorage.loadSession()).toBeNull();
});

it('clears the session entry', async () => {
  await tokenStorage.clearSession();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'session',
  });
});
