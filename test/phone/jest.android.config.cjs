const iosConfig = require('../../jest.config.js');

/** Resolves `.android` files, React Native's included, as Metro does for an Android bundle. */
module.exports = {
  ...iosConfig,
  rootDir: '../..',
  preset: 'jest-expo/android',
  testMatch: ['**/{dev,release}Entry.test.tsx'],
};
