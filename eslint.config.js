const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const { parser: typescriptParser } = require('typescript-eslint');

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

/** Each entry forbids the directories in `target` to import from those in `from`. */
const importZones = [
  { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test', './e2e', './server'] },
  { target: toSourcePaths(['components', 'hooks', 'context', 'services', 'device']), from: './src/screens' },
  { target: toSourcePaths(['services', 'context']), from: './src/components' },
  {
    target: toSourcePaths(['utils', 'i18n', 'themes']),
    from: toSourcePaths(['screens', 'components', 'hooks', 'context', 'navigation']),
  },
  {
    target: toSourcePaths(['screens', 'components', 'hooks', 'context', 'services']),
    from: './src/device/native',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'screenshots/',
    'test-results/',
    'src/services/generated/',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // These parse every imported package; the type checker reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'I18nManager'],
          message: 'Use the Dialog component and useDirection().',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  // Expo's configuration does not match this extension.
  { files: ['**/*.mts'], languageOptions: { parser: typescriptParser } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['dev/index.tsx', 'test/support/setup.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['test/**'], ...jestPlugin.configs['flat/recommended'] },
  // Playwright names a fixture's callback `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
