module.exports = {
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  testTimeout: 60_000,
  // gluestack ships JSX.
  transform: {'\\.jsx$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@gluestack-ui|@gorhom|@shopify|standard-navigation)',
  ],
};
