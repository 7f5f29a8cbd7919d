// `npm run test:postgres` provides the server.
const NEED_POSTGRES = '<rootDir>/test/faults/';
// These use the embedded database or none, so there they would only run a second time.
const NOT_ABOUT_POSTGRES = '/(bundled-data|embedded-database|engine|full-disk|media/limits)\\.test';

module.exports = {
  displayName: 'backend',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: [process.env.TEST_DATABASE_URL ? NOT_ABOUT_POSTGRES : NEED_POSTGRES],
  transform: { '\\.js$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
  transformIgnorePatterns: ['/node_modules/', '/generated/'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
};
