function projectFor(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/test/support/setup.js'],
    testMatch: [testMatch],
    transform: { '\\.[jt]sx?$': '<rootDir>/test/support/transformer.js' },
    // React's renderer and Expo's streams are large, and compiled already.
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns,
      '/Renderer/implementations/',
      '/expo/virtual/streams',
    ],
    // Under jest-expo, axios's React Native build answers every call with undefined.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
  };
}

// Tests of what differs between the systems are in test/phone, and run as both.
module.exports = {
  projects: [
    projectFor('ios', '<rootDir>/test/**/*.test.js'),
    projectFor('android', '<rootDir>/test/phone/*.test.js'),
  ],
};
