const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each layer imports only the layers after it in this list. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components', 'contexts', 'hooks'],
  ['services', 'stores'],
  ['utils'],
  ['constants', 'locales'],
];
const APP_FILES = LAYERS.flat().map((directory) => `${directory}/**/*.js`);

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(['adapters', ...LAYERS.slice(0, index).flat()]),
    message: 'Imports point down the LAYERS of eslint.config.js; adapters come from the runtime.',
  })),
  {
    target: toPaths(['index.js', 'adapters', ...LAYERS.flat()]),
    from: toPaths(['dev', 'scripts', '__tests__']),
    message: 'Production code must build without dev/, scripts/ and __tests__/.',
  },
];

const NATIVE_MODULES = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-router',
    '!expo-status-bar',
    'expo-router/unstable-native-tabs',
    '@react-native-async-storage/*',
    '@react-native-community/*',
  ],
  message: 'Only adapters/ imports native modules. Use runtime.adapters.',
};

const REACT_MODULES = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@tanstack/react-query'],
  message: 'services/, stores/ and utils/ must load in plain Node.',
};

const ALL_ICON_FONTS = {
  name: '@expo/vector-icons',
  message: 'This entry bundles every icon font. Use components/Icon.',
};

const TEXT_PROPS =
  /^(aria-label|label|title|subtitle|message|description|hint|footnote|placeholder)$|(Label|Hint)$/;

const UNTRANSLATED_TEXT = {
  selector: `JSXText[value=/[A-Za-z]/], JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/[A-Za-z]/]`,
  message: 'Text that users see or hear comes from locales/. Use t().',
};

const API_REQUEST = {
  selector: 'MemberExpression[object.name="api"]',
  message: 'Screens and components reach the API through a hook in hooks/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'coverage/', 'screenshots/', 'server/', '**/generated/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', UNTRANSLATED_TEXT],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { paths: [ALL_ICON_FONTS], patterns: [NATIVE_MODULES] }],
    },
  },
  {
    files: ['{components,screens}/**/*.js'],
    rules: { 'no-restricted-syntax': ['error', UNTRANSLATED_TEXT, API_REQUEST] },
  },
  {
    files: ['{services,stores,utils}/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_MODULES, REACT_MODULES] }] },
  },
  {
    files: ['*.config.js', '**/*.mjs', '{dev,scripts,__tests__}/**/*.js'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
  },
  {
    files: ['__tests__/**/*.{js,mjs}', 'scripts/bench/app/*.js'],
    languageOptions: { globals: globals.jest },
  },
]);
