/** Each directory of src/ imports only from the directories after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'store',
  'services',
  'localization',
  'styles',
  'utils',
  'constants',
  'types',
];

const SOURCE_PATTERNS = [
  { regex: '^[./]+/(dev|tests|scripts|benchmarks)/', message: 'The app must not import development code.' },
  { regex: '^zod(/(v4|mini).*)?$', message: 'Import zod/v3, which is a fifth of the size.' },
  {
    regex: '^date-fns(/locale)?$',
    message: 'Import a subpath, because Metro does not remove unused exports.',
  },
  { regex: '^(node:|react-dom|react-native-web)', message: 'This module does not exist on a phone.' },
];

const DEVICE_PATTERN = {
  regex: '^[./]+/(src/)?(services/)?device/',
  message: 'Only index.js imports the adapters. Use the DeviceServices that it passes in.',
};

const NATIVE_LIBRARY_PATTERN = {
  regex:
    '^(@react-native-(async-storage|camera-roll|clipboard|community)/|react-native-(date-picker|haptic-feedback|keychain|localize|share|view-shot)$)',
  message: 'Only services/device imports native libraries. Use DeviceServices.',
};

const FRAMEWORK_PATTERN = {
  regex: '^(react|react-native|react-redux|react-i18next|redux-persist|@reduxjs/toolkit)(/|$)',
  message: 'The Shlink client is independent of React and Redux.',
};

const APP_PATTERNS = [DEVICE_PATTERN, NATIVE_LIBRARY_PATTERN];

function createLayerPattern(layer) {
  const forbiddenNames = ['App', 'ShareApp', ...LAYERS.slice(0, LAYERS.indexOf(layer))];
  return {
    regex: `^(\\.\\./)+(${forbiddenNames.join('|')})(/|$)`,
    message: `${layer}/ must not import from ${forbiddenNames.join(', ')}.`,
  };
}

/** A later entry replaces the rule's options instead of adding to them, so each entry lists all patterns. */
function restrictImports(filePattern, patterns) {
  return {
    files: [filePattern],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...SOURCE_PATTERNS, ...patterns].map(pattern => ({ ...pattern, caseSensitive: true })) },
      ],
    },
  };
}

export const importRules = [
  restrictImports('index.js', []),
  restrictImports('{App,ShareApp}.tsx', APP_PATTERNS),
  ...LAYERS.map(layer => restrictImports(`src/${layer}/**`, [...APP_PATTERNS, createLayerPattern(layer)])),
  restrictImports('src/services/device/**', [createLayerPattern('services')]),
  restrictImports('src/services/shlink/**', [
    ...APP_PATTERNS,
    createLayerPattern('services'),
    FRAMEWORK_PATTERN,
  ]),
];
