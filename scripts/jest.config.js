module.exports = { displayName: 'scripts', testMatch: ['<rootDir>/test/*.test.js'], transform: {} };
