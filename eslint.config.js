const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const regexp = require('eslint-plugin-regexp');

/** A layer may import only from the layers after it. */
const LAYERS = [
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['domain'],
  ['data', 'types', 'constants', 'utils'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(@test/|(\\.\\./)+(dev|test|scripts)/)',
  message: 'Shipped code must not import from dev/, test/ or scripts/.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|node:|@react-native|@expo/)',
  message: 'src/domain must not import React or perform I/O.',
};

function createLayerConfig(directories, layerIndex) {
  const earlierLayers = ['app', ...LAYERS.slice(0, layerIndex).flat()].join('|');
  const patterns = [
    DEVELOPMENT_IMPORTS,
    ...(layerIndex > 0
      ? [
          {
            regex: `^(@/|(\\.\\./)+)(${earlierLayers})/`,
            message: `src/${directories[0]} must not import from ${earlierLayers}.`,
          },
        ]
      : []),
    ...(directories.includes('domain') ? [PLATFORM_IMPORTS] : []),
  ];
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/build/', '**/.expo/', 'functions/lib/', '**/test-results/']),
  expoConfig,
  {
    plugins: { regexp },
    rules: {
      'regexp/no-super-linear-backtracking': 'error',
      // A Playwright fixture must destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'max-params': ['error', 4],
      // tsc checks imports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({
          property,
          message: `Hermes does not implement ${property}.`,
        })),
      ],
    },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: TEST_FILES,
    languageOptions: { globals: { jest: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
