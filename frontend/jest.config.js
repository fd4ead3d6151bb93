const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship as ES modules, like the Expo packages that the preset already lets through.
const [packagesToSkip, ...otherSkips] = transformIgnorePatterns;

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.js'],
  setupFiles: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: [
    packagesToSkip.replace('(?!(', '(?!(@shopify|@openspacelabs|standard-navigation|'),
    ...otherSkips,
  ],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 90_000 };
