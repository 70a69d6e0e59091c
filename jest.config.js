const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  'uuid',
  'fast-check',
  'pure-rand',
  '@shopify/flash-list',
  'gifted-charts-core',
  'color',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '700MB',
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    // Only screens and device adapters can differ between the platforms.
    createProject('android', [
      '<rootDir>/test/**/*.test.tsx',
      '<rootDir>/test/services/device/**/*.test.ts',
    ]),
  ],
};
