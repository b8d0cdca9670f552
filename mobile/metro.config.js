const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // `core` and the hoisted packages lie in the repository's root.
  watchFolders: [path.resolve(__dirname, '..')],
});
