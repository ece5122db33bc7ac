const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'immer',
  'nanoid',
  'p-map',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // A worker's heap grows with every test file, and Jest kills a worker that takes over 500 ms to exit.
  workerIdleMemoryLimit: '500MB',
};
