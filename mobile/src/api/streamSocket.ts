import {
  HEARTBEAT_SECONDS,
  STREAM_PATH,
  streamCloseCodes,
  streamMessageSchema,
  type Hello,
} from '@qris/core/api/stream';
import { transactionSchema } from '@qris/core/api/transactions';
import { z } from 'zod';
import type { Device, Stop } from '../device/Device';

/** A heartbeat's interval, and time for it to cross a slow network. */
const SILENCE_LIMIT_MILLISECONDS = (HEARTBEAT_SECONDS + 10) * 1_000;

// Only what an alert needs is read, so that nothing added by a newer server can silence one.
const paymentSchema = transactionSchema
  .pick({ gross: true, createdAt: true })
  .extend({ oddities: z.array(z.string()) });
export type StreamedPayment = z.infer<typeof paymentSchema>;

const eventSchema = z.union([
  z.object({ type: z.literal('payment'), transaction: paymentSchema }),
  z.object({ type: z.string().refine((type) => type !== 'payment') }),
]);
const messageSchema = streamMessageSchema.extend({ events: z.array(z.object({ event: eventSchema })) });
export type SocketMessage = z.infer<typeof messageSchema>;

type SocketListener = {
  onMessage: (message: SocketMessage) => void;
  onLost: () => void;
  onSessionEnded: () => void;
};

/** One socket's life. Once it is lost or stopped, the listener hears no more from it. */
export function openStreamSocket({ serverUrl, clock }: Device, hello: Hello, listener: SocketListener): Stop {
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + STREAM_PATH);
  let stopWatching = watchForSilence();

  function watchForSilence(): Stop {
    return clock.after(SILENCE_LIMIT_MILLISECONDS, () => {
      stop();
      listener.onLost();
    });
  }

  function stop(): void {
    stopWatching();
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  socket.onopen = () => socket.send(JSON.stringify(hello));
  socket.onmessage = ({ data }) => {
    stopWatching();
    stopWatching = watchForSilence();
    listener.onMessage(messageSchema.parse(JSON.parse(data)));
  };
  // Every error is followed by a close.
  socket.onerror = () => undefined;
  socket.onclose = ({ code }) => {
    stop();
    if (code === streamCloseCodes.signedOut) {
      listener.onSessionEnded();
    } else {
      listener.onLost();
    }
  };

  return stop;
}
