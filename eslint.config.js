const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const FEATURES = ['today', 'tracker', 'qibla', 'events', 'more', 'reminders'];

// Each directory of client/, with the other directories that it may import.
const ALLOWED_IMPORTS = {
  lib: [],
  theme: [],
  i18n: ['lib'],
  print: ['i18n', 'theme/palettes.ts', 'lib'],
  components: ['theme', 'i18n'],
  services: ['lib'],
  stores: ['services', 'lib'],
  runtime: ['stores', 'services', 'i18n', 'lib'],
  hooks: ['components/Notice.ts', 'runtime', 'stores', 'services', 'i18n', 'theme', 'lib'],
  screens: [
    'hooks',
    'components',
    'print',
    'runtime',
    'stores',
    'services',
    'i18n',
    'theme',
    'lib',
  ],
};

const DEVICE_PACKAGES = [
  '@react-native-async-storage/*',
  'expo',
  'expo-calendar',
  'expo-clipboard',
  'expo-file-system',
  'expo-haptics',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-print',
  'expo-sensors',
  'expo-web-browser',
];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `client/${directory}`,
    from: 'client',
    except: [directory, ...allowedDirectories],
    message: `client/${directory} may import only: ${allowedDirectories.join(', ') || 'itself'}.`,
  })),
  ...FEATURES.map((feature) => ({
    target: `client/screens/${feature}`,
    from: 'client/screens',
    except: [feature],
    message: "A feature must not import another feature's screens.",
  })),
  {
    target: ['client/*.tsx', 'client/!(services)/**', 'client/services/*.ts'],
    from: 'client/services/device',
    message: 'Only an entry point may import services/device.',
  },
  {
    target: ['client', 'index.ts'],
    from: ['bench', 'dev', 'scripts', 'test'],
    message: 'Phone code must not import development code.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // It misses types and enums; tsc checks the same.
      'import/namespace': 'off',
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['client/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
      ],
    },
  },
  {
    files: ['client/**'],
    ignores: [...TEST_FILES, 'client/services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_PACKAGES, message: 'Use an interface of AppServices.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take now as a parameter, or read it from the Clock service.',
        },
      ],
    },
  },
  {
    files: ['client/lib/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^@?(react|expo)', message: 'client/lib must also run in Node.' }],
        },
      ],
    },
  },
]);
