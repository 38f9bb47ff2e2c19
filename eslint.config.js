const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const UI_LAYERS = ['router', 'pages', 'components', 'hooks', 'theme'];

// The layers below the UI also run in Node: in tests, benchmarks and `npm run scan`.
const NATIVE_PACKAGES = {
  regex: '^(react$|react-native|@react-native|@react-navigation|expo)',
  allowTypeImports: true,
  message: 'This layer is portable. Use a service interface instead.',
};

const HERMES_MESSAGE = 'The JavaScript runtime of the phone lacks this API.';

// Node and TypeScript accept all of these, so only a phone would show the error.
const HERMES_RESTRICTIONS = {
  files: ['src/**'],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-globals': [
      'error',
      ...[
        'Buffer',
        'crypto',
        'FinalizationRegistry',
        'Iterator',
        'SharedArrayBuffer',
      ].map(name => ({ name, message: HERMES_MESSAGE })),
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { property: 'groupBy' },
        { property: 'fromAsync' },
        { property: 'throwIfAborted' },
        { object: 'signal', property: 'reason' },
        { object: 'AbortSignal', property: 'abort' },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
        },
      ].map(api => ({ ...api, message: HERMES_MESSAGE })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
        message: 'TextDecoder supports only UTF-8 on the phone.',
      },
      {
        selector:
          'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
        message: 'Hermes has no iterator helpers. Spread into an array first.',
      },
    ],
  },
};

function restrictImports(files, forbiddenLayers, extraPatterns = []) {
  const patterns = [
    {
      regex: `^(@/|\\./|(\\.\\./)+)(${forbiddenLayers.join('|')})(/|$)`,
      message:
        'Imports go one way: pages → components, hooks → store → services → domain.',
    },
    {
      regex: '^(@|\\./|(\\.\\./)+)(dev|test)/',
      message: 'The app must build without dev/ and test/.',
    },
    ...extraPatterns,
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'coverage', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // TypeScript reports these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'no-nested-ternary': 'error',
    },
  },
  HERMES_RESTRICTIONS,
  restrictImports(['src/*.tsx', 'src/{router,pages,theme}/**'], ['platform']),
  restrictImports(['src/{components,hooks}/**'], ['platform', 'pages']),
  restrictImports(
    ['src/store/**'],
    ['platform', ...UI_LAYERS],
    [NATIVE_PACKAGES],
  ),
  restrictImports(
    ['src/services/**'],
    ['platform', 'store', ...UI_LAYERS],
    [NATIVE_PACKAGES],
  ),
  restrictImports(
    ['src/domain/**'],
    ['platform', 'services', 'store', ...UI_LAYERS],
    [NATIVE_PACKAGES],
  ),
  restrictImports(['src/platform/**'], ['store', ...UI_LAYERS]),
]);
