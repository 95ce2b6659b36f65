import {keyValueStorage} from '@/shared/device/native/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

it('reads a stored value', async () => {
  await keyValueStorage.setItem('key', 'value');

  expect(await keyValueStorage.getItem('key')).toBe('value');
});

it('reads null for a removed key', async () => {
  await keyValueStorage.setItem('key', 'value');

  await keyValueStorage.removeItem('key');

  expect(await keyValueStorage.getItem('key')).toBeNull();
});
