module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {alias: {'@': './src', '@dev': './dev', '@tests': './__tests__'}},
    ],
    // Must be last.
    'react-native-worklets/plugin',
  ],
};
