const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedConfig = {
  roots: ['<rootDir>/test'],
  testPathIgnorePatterns: ['/test/simulation/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // sql-template-tag ships as an ES module only.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(sql-template-tag|@shopify/flash-list|'),
  ),
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, preset: 'jest-expo/ios', testMatch: ['**/*.test.ts?(x)'] },
    // Only screens and native adapters can differ by platform.
    { ...sharedConfig, preset: 'jest-expo/android', testMatch: ['**/test/(screens|device)/**/*.test.ts?(x)'] },
  ],
};
