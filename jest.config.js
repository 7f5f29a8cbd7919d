const mobile = require('./mobile/jest.config');

module.exports = {
  projects: ['<rootDir>/rules', '<rootDir>/backend', ...mobile.projects, '<rootDir>/scripts'],
};
