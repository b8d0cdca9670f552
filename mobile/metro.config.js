const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // `core` and the hoisted packages lie in the repository's root.
  watchFolders: [path.resolve(__dirname, '..')],
  // Settings are inlined, so a file compiled under other settings must not come from the cache.
  cacheVersion: JSON.stringify(readBuildSettings(process.env, { isRelease: false })),
});
