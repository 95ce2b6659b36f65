import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '@/shared/device/DeviceServices';

const DATABASE_NAME = 'station';

export const keyValueStorage: KeyValueStorage =
  createAsyncStorage(DATABASE_NAME);
