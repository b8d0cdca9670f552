const { readBuildSettings } = require('./buildSettings');

module.exports = (api) => {
  const isRelease = !api.env(['development', 'test']);
  return {
    // Expo's preset is React Native's plus the values that Expo modules expect to find inlined.
    presets: ['babel-preset-expo'],
    plugins: [[inlineSettings, readBuildSettings(process.env, { isRelease })]],
  };
};

/** Replaces each `process.env.NAME` with that setting's value. Expo's own inlining needs Expo's CLI in debug builds. */
function inlineSettings({ types }, settings) {
  return {
    visitor: {
      MemberExpression(path) {
        const name = Object.keys(settings).find((setting) => path.matchesPattern(`process.env.${setting}`));
        if (name !== undefined) {
          path.replaceWith(types.valueToNode(settings[name]));
        }
      },
    },
  };
}
