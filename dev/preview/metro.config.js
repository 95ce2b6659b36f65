const fs = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');

const phoneConfig = require('../../metro.config');

const ROBOTO_DIRECTORY = path.join(__dirname, '../../src/shared/assets/fonts');

const FILES_BY_PATH = {
  '/': {type: 'text/html', file: path.join(__dirname, 'index.html')},
  '/preview.css': {type: 'text/css', file: path.join(__dirname, 'preview.css')},
  '/logo.svg': {
    type: 'image/svg+xml',
    file: path.join(
      __dirname,
      '../../server/parcel_post/core/static/core/logo.svg',
    ),
  },
  '/fonts/MaterialDesignIcons.ttf': {
    type: 'font/ttf',
    file: require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  },
  ...Object.fromEntries(
    fs
      .readdirSync(ROBOTO_DIRECTORY)
      .map(name => [
        `/fonts/${name}`,
        {type: 'font/ttf', file: path.join(ROBOTO_DIRECTORY, name)},
      ]),
  ),
};

function servePage(request, response, next) {
  const {pathname} = new URL(request.url, 'http://localhost');
  const asset = FILES_BY_PATH[pathname];
  if (asset) {
    response.setHeader('Content-Type', asset.type);
    fs.createReadStream(asset.file).pipe(response);
  } else if (pathname === '/config.js') {
    response.setHeader('Content-Type', 'text/javascript');
    response.end(
      `window.previewApiUrl = ${JSON.stringify(process.env.PREVIEW_API_URL)};`,
    );
  } else {
    next();
  }
}

module.exports = mergeConfig(phoneConfig, {
  projectRoot: path.join(__dirname, '../..'),
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: {assetRegistryPath: 'react-native-web/asset-registry'},
  serializer: {getPolyfills: () => [], getModulesRunBeforeMainModule: () => []},
  server: {
    enhanceMiddleware: metro => (request, response, next) =>
      servePage(request, response, () => metro(request, response, next)),
  },
});
