const LOOPBACK_HOST = /^(localhost|.+\.localhost|127\.[\d.]+|0\.0\.0\.0|\[::1\])$/;

/** The values that a build fixes in the app's JavaScript, where they read as `process.env.NAME`. */
function readBuildSettings(environment, { isRelease }) {
  return {
    PUBLIC_URL: (isRelease ? releaseServerUrl(environment) : debugServerUrl(environment)).replace(/\/+$/, ''),
    APP_SENTRY_DSN: environment.APP_SENTRY_DSN ?? '',
    // Expo would replace `fetch` with one that needs a ReadableStream, which only Expo's own Metro setup provides.
    EXPO_PUBLIC_USE_RN_FETCH: '1',
  };
}

function debugServerUrl({ PUBLIC_URL, PORT = '3000' }) {
  return PUBLIC_URL ?? `http://localhost:${PORT}`;
}

function releaseServerUrl({ PUBLIC_URL = '' }) {
  const url = URL.parse(PUBLIC_URL);
  if (url?.protocol !== 'https:' || LOOPBACK_HOST.test(url.hostname)) {
    throw new Error(
      `A release needs the server's public https address, such as PUBLIC_URL=https://pay.example.com, not "${PUBLIC_URL}".`,
    );
  }
  return url.origin + url.pathname;
}

module.exports = { readBuildSettings };
