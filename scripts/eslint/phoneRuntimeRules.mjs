const MISSING_MESSAGE = 'It exists in Node and Chromium, but not on a phone.';

const DOM_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
];
const MISSING_GLOBALS = ['Buffer', 'crypto', 'DOMException', 'Iterator', 'structuredClone', 'TextDecoder'];
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  signal: ['reason'],
};
const MISSING_METHODS = ['throwIfAborted', 'toSorted'];

/** Jest and the preview run on V8, so no test would notice the use of these APIs. */
export const phoneRuntimeRules = {
  'no-console': 'error',
  'no-restricted-globals': [
    'error',
    ...[...DOM_GLOBALS, ...MISSING_GLOBALS].map(name => ({ name, message: MISSING_MESSAGE })),
    ...['URL', 'URLSearchParams'].map(name => ({
      name,
      message: "React Native's own class parses incorrectly. Import it from react-native-url-polyfill.",
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message: MISSING_MESSAGE })),
    ),
    ...MISSING_METHODS.map(property => ({ property, message: MISSING_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
      message: 'The app has no browser branch. Pass a stand-in from dev/ instead.',
    },
    {
      selector: "Property[key.name='notation'][value.value='compact']",
      message: 'Hermes has no compact number notation on iOS.',
    },
  ],
};
