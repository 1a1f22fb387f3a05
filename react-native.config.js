module.exports = {
  dependencies: {
    // It has a podspec but no iOS sources.
    'react-native-otp-verify': { platforms: { ios: null } },
  },
};
