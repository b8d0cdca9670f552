import websocket from '@fastify/websocket';
import type { Api } from './api';

/** Clients only ever send us a line or two. */
const MAX_MESSAGE_BYTES = 1_024;

/** Comes before any hook that can refuse a request, since its own hooks close the connection of a refused upgrade. */
export function acceptWebSockets(api: Api): void {
  api.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler(error, socket, request) {
      request.log.warn(error, 'Dropped a WebSocket');
      socket.terminate();
    },
    // A closing handshake would make the shutdown wait on every phone that has lost its signal.
    async preClose() {
      api.websocketServer.clients.forEach((socket) => socket.terminate());
    },
  });
}
