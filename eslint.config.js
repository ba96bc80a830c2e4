const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The directories of src that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['features', 'components', 'context'],
  components: ['domain', 'context'],
  context: ['services', 'domain'],
  services: ['domain'],
  domain: [],
  ...Object.fromEntries(
    readdirSync(`${__dirname}/src/features`).map((feature) => [
      `features/${feature}`,
      ['components', 'context', 'services', 'domain'],
    ]),
  ),
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers],
  })),
  { target: ['./src', './index.tsx'], from: ['./dev', './test'] },
  { target: './dev', from: './test' },
];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: the barrel bundles all of them.',
}));

const DEVICE_IMPORTS = {
  message: 'Only src/services/device imports device packages, and only index.tsx imports it.',
  group: [
    '**/device/*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-linking',
    'expo-localization',
    'expo-notifications',
    'expo-print',
    'expo-sharing',
    'expo-splash-screen',
    'expo-sqlite',
    'react-native-zip-archive',
  ],
};

const FRAMEWORK_IMPORTS = {
  message: 'src/domain holds no React and no I/O.',
  regex: '^(react|expo|drizzle)',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes may lack it.' }));

module.exports = defineConfig([
  globalIgnores(['**/build/', '**/.expo/', 'src/services/database/migrations/']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': ['error', { alphabetize: { order: 'asc' } }],
      // big.js and others export one value both by name and as the default.
      'import/no-named-as-default': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'crypto',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        '__DEV__',
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/device/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [DEVICE_IMPORTS] }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [DEVICE_IMPORTS, FRAMEWORK_IMPORTS] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
