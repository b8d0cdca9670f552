import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { AppRegistry } from 'react-native';
import { App } from '../../mobile/src/App';
import { createBrowserDevice } from './createBrowserDevice';

const [device] = await Promise.all([createBrowserDevice(), LoadSkiaWeb({ locateFile: () => canvasKitUrl })]);

AppRegistry.registerComponent('Preview', () => App);
AppRegistry.runApplication('Preview', { initialProps: { device }, rootTag: document.getElementById('phone') });
