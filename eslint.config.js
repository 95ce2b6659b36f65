const fs = require('node:fs');
const eslint = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig, globalIgnores} = require('eslint/config');
const typescript = require('typescript-eslint');

const NATIVE_LIBRARIES = {
  regex: [
    '^@(bam.tech|dr.pogodin|sentry)/',
    '^@react-native-(async-storage|clipboard|community)/',
    '^react-native-(image-picker|keychain|modal-datetime|permissions|print|share|skeleton|view-shot|vision-camera)',
    '/device/native/',
  ].join('|'),
  message: 'Use a library that needs a phone through DeviceServices.',
};

function forbidLayers(layerPattern) {
  return {
    regex: `^(@dev/|@tests/|@/(${layerPattern})|\\.\\./\\.\\./)`,
    message:
      'Imports go app → features → entities → shared, through the @/ alias.',
  };
}

function restrictImports(directory, ...patterns) {
  return {
    files: [`${directory}/**`],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = defineConfig(
  globalIgnores([
    '.dev',
    'android',
    'build',
    'server',
    'test-results',
    'src/shared/api/schema.d.ts',
  ]),
  eslint.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        __DEV__: false,
        __dirname: false,
        module: false,
        process: false,
        require: false,
        URL: false,
      },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      curly: 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  {
    // `satisfies` checks these objects against the OpenAPI types and DeviceServices.
    files: ['dev/fake-api/routes/**', 'dev/preview/browser/**'],
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'off'},
  },
  restrictImports('src/app', forbidLayers('dev/'), NATIVE_LIBRARIES),
  fs
    .readdirSync(`${__dirname}/src/features`)
    .map(name =>
      restrictImports(
        `src/features/${name}`,
        forbidLayers(`app/|features/(?!${name}/)`),
        NATIVE_LIBRARIES,
      ),
    ),
  restrictImports(
    'src/entities',
    forbidLayers('app/|features/'),
    NATIVE_LIBRARIES,
  ),
  restrictImports(
    'src/shared',
    forbidLayers('app/|features/|entities/'),
    NATIVE_LIBRARIES,
  ),
  restrictImports(
    'src/shared/device/native',
    forbidLayers('app/|features/|entities/'),
  ),
);
