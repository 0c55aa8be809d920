const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

const ES_MODULE_PACKAGES = [
  'firebase',
  '@firebase',
  'standard-navigation',
  'pdfjs-dist',
  '@kayahr/text-encoding',
  'immer',
  '@shopify/flash-list',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  moduleNameMapper,
  transform: { ...transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};

/** Component tests, and the tests of services that call a native module. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: sharedOptions.roots,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: sharedOptions.transformIgnorePatterns,
    moduleNameMapper,
    testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.ts$', '<rootDir>/test/(rules|sync)/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...sharedOptions,
      displayName: 'firebase',
      testMatch: ['<rootDir>/test/(rules|sync)/**/*.test.ts'],
    },
  ],
};
