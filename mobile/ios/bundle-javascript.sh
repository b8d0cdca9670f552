# Xcode runs this to bundle the app's JavaScript. Given a token, Sentry's wrapper also uploads the source map.
set -e

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
bundle="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
if [[ -z "$SENTRY_AUTH_TOKEN" ]]; then
  exec "$bundle"
fi

sentry_package=$("$NODE_BINARY" --print "require.resolve('@sentry/react-native/package.json')")
exec /bin/bash "$(dirname "$sentry_package")/scripts/sentry-xcode.sh" "$bundle"
