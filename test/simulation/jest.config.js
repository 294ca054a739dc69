/** The sync code runs in plain Node here, because the React Native presets have no network. */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/simulation'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: ['/node_modules/(?!sql-template-tag|expo/)'],
};
