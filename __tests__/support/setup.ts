import {configure} from '@testing-library/react-native';

// Friday 10:24 in Lagos.
const NOW = new Date('2027-01-08T09:24:00Z');

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.requireActual('@shopify/flash-list/jestSetup');

configure({asyncUtilTimeout: 5000});

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  jest.clearAllMocks();
});
