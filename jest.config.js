const mobile = require('./mobile/jest.config');

module.exports = {
  maxWorkers: '100%',
  projects: ['<rootDir>/rules', '<rootDir>/backend', ...mobile.projects, '<rootDir>/scripts'],
};
