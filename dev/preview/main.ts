import { AppRegistry } from 'react-native';
import { App } from '../../mobile/src/App';
import { createBrowserDevice } from './createBrowserDevice';

const device = await createBrowserDevice();

AppRegistry.registerComponent('Preview', () => App);
AppRegistry.runApplication('Preview', { initialProps: { device }, rootTag: document.getElementById('phone') });
