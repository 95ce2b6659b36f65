const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

const defaultConfig = getDefaultConfig(__dirname);
const {APP_API_URL = '', APP_SENTRY_DSN = ''} = process.env;

const config = mergeConfig(defaultConfig, {
  // Babel inlines these variables, so a change in either must invalidate the transform cache.
  cacheVersion: defaultConfig.cacheVersion + APP_API_URL + APP_SENTRY_DSN,
  resolver: {
    blockList: [
      /[\\/](\.dev|\.venv|\.\w+_cache|__pycache__|test-results)([\\/]|$)/,
    ],
  },
});

// Adds the debug id that matches a crash to its source map, and omits Sentry's browser features.
module.exports = withSentryConfig(config, {
  includeWebFeedback: false,
  includeWebReplay: false,
  optionsFile: false,
});
