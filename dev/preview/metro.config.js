const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { createPageServer } = require('./createPageServer');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(PROJECT_ROOT, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/[^\w/]/g, '\\$&')}`);
}

function resolveRequest(context, moduleName, platform) {
  // React Navigation's browser variant of this hook uses the address bar and ignores the app's URL source.
  const preferNativePlatform = moduleName === './useLinking';

  return context.resolveRequest(
    { ...context, preferNativePlatform },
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
