const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { createPageServer } = require('./createPageServer');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(PROJECT_ROOT, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/[^\w/]/g, '\\$&')}`);
}

/** Selects react-native-web as the renderer and keeps `.native.js` files out of the bundle. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  resolver: {
    blockList: ['android', 'ios', 'build'].map(createDirectoryPattern),
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  server: {
    enhanceMiddleware: metroMiddleware => createPageServer().use(metroMiddleware),
  },
});
