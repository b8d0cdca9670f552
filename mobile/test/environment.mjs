import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';
import { fileURLToPath } from 'node:url';
import { tsImport } from 'tsx/esm/api';
import { WebSocket } from 'ws';

const tsconfig = fileURLToPath(new URL('../../tsconfig.base.json', import.meta.url));

// The server is loaded outside Jest's sandbox: once for all of a worker's files, and untouched by the phone's Babel.
let worldModule;
let canvasKit;

async function startWorld() {
  worldModule ??= tsImport('../../test/support/world.ts', { parentURL: import.meta.url, tsconfig });
  return (await worldModule).startWorld();
}

export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.startWorld = startWorld;
    // Node 20 has none of its own.
    this.global.WebSocket = WebSocket;
    // Skia's own Jest set-up draws with this.
    canvasKit ??= loadCanvasKit();
    this.global.CanvasKit = await canvasKit;
  }
}
