const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { tsImport } = require('tsx/esm/api');
const { WebSocket } = require('ws');

// The server is loaded outside Jest's sandbox: once for all of a worker's files, and untouched by the phone's Babel.
let worldModule;

async function startWorld() {
  worldModule ??= tsImport('../../test/support/world.ts', __filename);
  return (await worldModule).startWorld();
}

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.startWorld = startWorld;
    // Node 20 has none of its own.
    this.global.WebSocket = WebSocket;
  }
};
