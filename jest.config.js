const mobile = require('./mobile/jest.config');

// Workers inherit these. Babel makes much garbage, and no core is free to help collect it.
process.execArgv.push(
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  '--single-threaded-gc',
);

module.exports = {
  maxWorkers: '100%',
  testSequencer: '<rootDir>/scripts/test/longest-first.js',
  projects: ['<rootDir>/rules', '<rootDir>/backend', ...mobile.projects, '<rootDir>/scripts'],
};
