module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {alias: {'@': './src', '@dev': './dev', '@tests': './__tests__'}},
    ],
    [
      'transform-inline-environment-variables',
      {include: ['APP_API_URL', 'APP_SENTRY_DSN']},
    ],
    // Must be last.
    'react-native-worklets/plugin',
  ],
};
