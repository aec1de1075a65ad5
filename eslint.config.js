const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The layers that each layer may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  ui: [],
  device: ['domain', 'widgets'],
  i18n: ['domain'],
  widgets: ['domain'],
  persistence: ['domain', 'device'],
  store: ['domain', 'device', 'persistence'],
  effects: ['domain', 'device', 'store', 'i18n'],
  features: ['domain', 'device', 'store', 'i18n', 'effects', 'ui'],
  app: ['features', 'ui', 'i18n'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [...new Set([`./${feature}`, './shared'])],
}));

const adapterZones = [
  { target: ['./src/!(device)/**', './src/*.tsx', './src/device/*.ts'], from: './src/device/expo' },
  { target: './src/device/*.ts', from: './src/widgets' },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            ...adapterZones,
            { target: './src', from: ['./test', './dev'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'lucide-react-native'].map((name) => ({
          name,
          message: 'Import the single module: the barrel adds megabytes of bytecode.',
          allowTypeImports: true,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: 'It is unreliable on Hermes.' },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
      ],
    },
  },
]);
