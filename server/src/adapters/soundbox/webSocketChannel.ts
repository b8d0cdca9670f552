import type { WebSocket } from '@fastify/websocket';
import { soundboxLinkSchema } from '@qris/core/api/soundboxes';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import { readMessage } from '../../http/readMessage';
import type { AdmitSoundbox, SoundboxChannel, SoundboxListener } from '../../ports/SoundboxChannel';

export const SOUNDBOX_PATH = '/soundbox-channel';

const HEARTBEAT_MS = 15_000;
const closeCodes = { badHello: 4400, wrongCredentials: 4401 };

const helloSchema = soundboxLinkSchema.extend({ secret: z.string() });
const acknowledgementSchema = z.object({ ack: z.string() });

/** The protocol of docs/soundbox.md. */
export const webSocketChannel: SoundboxChannel = {
  listen(http, admit): void {
    // The secret comes in the first message, which keeps it out of URLs and their logs.
    http.get(
      SOUNDBOX_PATH,
      { websocket: true, config: { access: 'anyone' }, schema: { hide: true } },
      (socket, request) => serveDevice(socket, admit, request.log),
    );
  },
};

/** A device has until the first heartbeat to be admitted, and from then on until the next one to answer each ping. */
function serveDevice(socket: WebSocket, admit: AdmitSoundbox, log: FastifyBaseLogger): void {
  let listener: SoundboxListener | null = null;
  let hasAnswered = true;
  const send = (message: object): void => socket.send(JSON.stringify(message));

  async function greet(text: string): Promise<void> {
    const credentials = readMessage(helloSchema, text);
    if (!credentials) return socket.close(closeCodes.badHello, 'Expected {serial, secret}');

    listener = await admit(credentials, {
      send: (announcement) => send({ type: 'announcement', ...announcement }),
      close: () => socket.terminate(),
    });
    if (!listener) socket.close(closeCodes.wrongCredentials);
    else if (socket.readyState === socket.OPEN) send({ type: 'ready' });
    else listener.closed(); // It left while its secret was being checked.
  }

  const heartbeat = setInterval(() => {
    if (!listener || !hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
  }, HEARTBEAT_MS);

  socket.once('message', (data) => {
    greet(String(data)).catch((error: unknown) => {
      log.warn(error, "Couldn't admit a soundbox");
      socket.terminate();
    });
  });
  socket.on('message', (data) => {
    const acknowledgement = readMessage(acknowledgementSchema, String(data));
    if (acknowledgement) listener?.acknowledged(acknowledgement.ack);
  });
  socket.on('pong', () => {
    hasAnswered = true;
  });
  socket.once('close', () => {
    clearInterval(heartbeat);
    listener?.closed();
  });
}
