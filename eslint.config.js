const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'utils', 'constants'];
const APP_SOURCES = ['AppRoot.tsx', ...LAYERS];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((higherLayer) => ({
    target: layer,
    from: higherLayer,
    except: higherLayer === 'services' ? ['./api/generated'] : [],
    message: `Imports run ${LAYERS.join(' → ')}.`,
  })),
);

const entryZones = [
  {
    target: ['index.tsx', ...APP_SOURCES],
    from: ['dev', 'test'],
    message: 'The release must build without dev/ and test/.',
  },
  {
    target: [
      'AppRoot.tsx',
      'app',
      'components',
      'hooks',
      'store',
      'dev',
      'services/!(device)/**',
      'services/*.ts',
    ],
    from: 'services/device/native',
    message: 'Only index.tsx imports the native adapters.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'server',
    'services/api/generated',
    '**/dist',
    '**/.expo',
    '.cache',
    'ios',
    'android',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    // TypeScript checks imports from packages, so the import plugin need not parse them.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryZones] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.config.js', 'test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
