const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const metroConfig = getSentryExpoConfig(__dirname, {
  includeWebFeedback: false,
  includeWebReplay: false,
});

if (process.env.NODE_ENV === 'production') {
  require('@swc-node/register');
  // Throws, so that an invalid config fails the build instead of the installed app.
  const appConfig = require('./config.ts').readConfig();
  // Babel inlines the config, but Metro's cache key ignores environment variables.
  metroConfig.cacheVersion = JSON.stringify(appConfig);
}

module.exports = withNativeWind(metroConfig, { input: './global.css', inlineRem: 16 });
