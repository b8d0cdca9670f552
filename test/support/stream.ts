import { STREAM_PATH, streamMessageSchema, type StreamMessage } from '@qris/core/api/stream';
import { once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';

/** A real socket that has not said hello, and keeps all that it is sent. It ends with its server. */
export async function connectSocket(url: string, options?: ClientOptions) {
  const socket = new WebSocket(url + STREAM_PATH, options);
  const messages: StreamMessage[] = [];
  socket.on('message', (data: Buffer) => messages.push(streamMessageSchema.parse(JSON.parse(data.toString()))));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  const events = () => messages.flatMap((message) => message.events);
  const payments = () => events().flatMap(({ event }) => (event.type === 'payment' ? [event.transaction] : []));
  return { socket, messages, closeCode, events, payments };
}

/** Resolves when the server has answered the hello. Wait for more with `expect.poll(stream.payments)`. */
export async function openStream(url: string, token: string, cursor: number | null = null, options?: ClientOptions) {
  const stream = await connectSocket(url, options);
  stream.socket.send(JSON.stringify({ token, cursor }));
  await once(stream.socket, 'message');
  return stream;
}
