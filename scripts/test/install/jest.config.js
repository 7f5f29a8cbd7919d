const backend = require('../../../backend/jest.config');

module.exports = {
  rootDir: '../../..',
  roots: ['<rootDir>/scripts/test/install'],
  transform: backend.transform,
  testTimeout: 900_000,
};
