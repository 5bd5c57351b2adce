const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

/** A directory of mobile/src imports only from its own layer and from later ones. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['sync'],
  ['database', 'services'],
  ['utils'],
  ['constants', 'types'],
];
/** Route types and showToast are available to every layer. */
const LAYER_EXCEPTIONS = { navigation: ['./routes.ts'], components: ['./ToastHost.tsx'] };
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((upperDirectory) => ({
      target: layer.map((directory) => `mobile/src/${directory}`),
      from: `mobile/src/${upperDirectory}`,
      except: LAYER_EXCEPTIONS[upperDirectory] ?? [],
    })),
);

const featureZones = readdirSync(path.join(__dirname, 'mobile/src/screens')).map((feature) => ({
  target: `mobile/src/screens/${feature}`,
  from: 'mobile/src/screens',
  except: [`./${feature}`],
  message: 'Move code that two features share to components/ or hooks/.',
}));

const boundaryZones = [
  { target: 'mobile', from: ['dev', 'e2e'] },
  { target: 'mobile/src', from: 'mobile/test' },
  {
    target: LAYERS.flat().map((directory) => `mobile/src/${directory}`),
    from: 'mobile/src/device/expo',
    message: 'Only an entry point imports a device adapter.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.generated.ts', 'server']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    // Its packages are installed only by `npm run build-tiles`.
    files: ['dev/tiles/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    // Playwright requires a destructuring pattern, even in a fixture without dependencies.
    files: ['e2e/support/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc already reports what these slow rules find.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // An adapter is async so that a synchronous throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...boundaryZones] },
      ],
    },
  },
]);
