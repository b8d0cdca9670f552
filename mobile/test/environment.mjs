import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';
import { WebSocket } from 'ws';

// The server is loaded outside Jest's sandbox: once for all of a worker's files, and untouched by the phone's Babel.
let worldModule;

async function startWorld() {
  worldModule ??= tsImport('../../test/support/world.ts', import.meta.url);
  return (await worldModule).startWorld();
}

export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.startWorld = startWorld;
    // Node 20 has none of its own.
    this.global.WebSocket = WebSocket;
  }
}
