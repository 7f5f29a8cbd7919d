const mobile = require('./mobile/jest.config');

module.exports = {
  maxWorkers: '100%',
  testSequencer: '<rootDir>/scripts/test/longest-first.js',
  projects: ['<rootDir>/rules', '<rootDir>/backend', ...mobile.projects, '<rootDir>/scripts'],
};
