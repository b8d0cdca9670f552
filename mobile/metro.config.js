const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { readBuildSettings } = require('./buildSettings');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // `core` and the hoisted packages lie in the repository's root.
  watchFolders: [path.resolve(__dirname, '..')],
  // Settings are inlined, so a file compiled under other settings must not come from the cache.
  cacheVersion: JSON.stringify(readBuildSettings(process.env, { isRelease: false })),
});

// Marks each bundle, so that Sentry can find its source map.
module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
