module.exports = {
  displayName: 'backend',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  // These need a PostgreSQL server, which `npm run test:postgres` provides.
  testPathIgnorePatterns: process.env.TEST_DATABASE_URL ? [] : ['<rootDir>/test/faults/'],
  transform: { '\\.js$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
  transformIgnorePatterns: ['/node_modules/', '/generated/'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
};
