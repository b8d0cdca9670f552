// First, because it installs the globals that Hermes lacks, such as URL.
import 'expo';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhoneDevice } from './src/native/createPhoneDevice';

const device = createPhoneDevice({ serverUrl: process.env.PUBLIC_URL, sentryDsn: process.env.APP_SENTRY_DSN });

function Root() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
