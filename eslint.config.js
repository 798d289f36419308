const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer may import those after it, never those before. */
const LAYERS = ['pages', 'components', 'hooks', 'stores', 'widget', 'services', 'utils', 'types'];
const folders = (names) => names.map((name) => `./src/${name}`);

const zones = [
  { target: './src', from: './app' },
  ...LAYERS.slice(1).map((layer, i) => ({ target: `./src/${layer}`, from: folders(LAYERS.slice(0, i + 1)) })),
  { target: folders(['theme', 'i18n']), from: folders(LAYERS.slice(0, -1)) },
  { target: folders(['utils', 'types']), from: folders(['theme', 'i18n']) },
  { target: './src/components/ui', from: './src/components', except: ['./ui'] },
  { target: './src/components/ui', from: folders(['stores', 'services', 'utils']) },
];

const DEVICE = [
  '@react-native-async-storage/*',
  'expo-clipboard',
  'expo-document-picker',
  'expo-file-system',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-network',
  'expo-screen-orientation',
  'expo-sensors',
  'expo-sharing',
  'expo-speech',
  'expo-splash-screen',
  'expo-system-ui',
];
const TESTS = ['**/*.test.*', 'tests/**'];

module.exports = defineConfig([
  expo,
  { ignores: ['dist', '.expo', 'android', 'ios', 'expo-env.d.ts'] },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // The phone tests load modules afresh after each restart of the app.
  { files: ['tests/phone/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/services/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE, message: 'Only services touch the device.' }] },
      ],
    },
  },
  {
    files: ['src/utils/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', ...DEVICE] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The core has no clock: pass the time in.',
        },
      ],
    },
  },
]);
