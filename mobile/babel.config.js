// Expo's preset is React Native's plus the `process.env` values that Expo modules expect to find inlined.
module.exports = { presets: ['babel-preset-expo'] };
