const DEVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/*',
    '@sentry/*',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-share',
    'react-native-vision-camera*',
    '**/services/native/*',
  ],
  message: 'Only src/services/native imports a library that needs a device.',
};
const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', 'react-native-web', 'react-dom'],
  message: 'Release code must not import development code.',
};
const UI_LAYERS = {
  group: ['**/screens/**', '**/components/**', '**/navigation/**'],
  message: 'Imports point from screens to queries and sync, then api and db.',
};
const STATE_LAYERS = {...UI_LAYERS, group: ['**/queries/**', '**/sync/**']};
const REACT_AND_IO = {
  group: ['react', 'react-*', 'axios', '**/api/**', '**/db/**'],
  message: 'src/domain imports no React and does no I/O.',
};

// Jest and the browser preview have these APIs, so no test would catch a use.
const HERMES_MESSAGE = 'Hermes lacks this API, or implements only part of it.';
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
].map(name => ({name, message: HERMES_MESSAGE}));
const MISSING_MEMBERS = [
  '[property.name=/^(toSorted|groupBy|fromAsync|toBase64|fromBase64|formatToParts|throwIfAborted)$/]',
  "[object.name='AbortSignal']",
  "[object.name='RegExp'][property.name='escape']",
  "[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
  // Iterator helpers, as in `map.values().filter(...)`.
  "[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
  "[object.callee.property.name='matchAll']",
  // These valibot actions use Intl.Segmenter or URL.
  "[object.name='v'][property.name=/([gG]raphemes|[wW]ords|^url)$/]",
].map(attributes => ({
  selector: `MemberExpression${attributes}`,
  message: HERMES_MESSAGE,
}));

function restrictImports(files, ...patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEVELOPMENT_CODE, ...patterns]},
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['*.gen.ts', 'android', 'ios', 'server', 'test-results'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'document',
          'window',
          ...MISSING_GLOBALS,
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'Release code must not branch on the web platform.',
          },
          ...MISSING_MEMBERS,
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-raw-text': ['error', {skip: ['AppText']}],
      },
    },
    {
      files: ['bench/**', 'e2e/**', 'scripts/**', 'test/**', '*.test.*'],
      env: {node: true},
      rules: {'no-restricted-globals': 'off'},
    },
    restrictImports(['App.tsx', 'src/**'], DEVICE_LIBRARIES),
    restrictImports(['src/services/native/**']),
    restrictImports(['src/{queries,sync}/**'], DEVICE_LIBRARIES, UI_LAYERS),
    restrictImports(
      ['src/{api,db}/**'],
      DEVICE_LIBRARIES,
      UI_LAYERS,
      STATE_LAYERS,
    ),
    restrictImports(
      ['src/domain/**'],
      DEVICE_LIBRARIES,
      UI_LAYERS,
      STATE_LAYERS,
      REACT_AND_IO,
    ),
  ],
};
