import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_SECONDS, helloSchema, streamCloseCodes, type Hello } from '@qris/core/api/stream';
import type { Database } from '../db/database';
import { readMessage } from '../http/readMessage';
import type { Services } from '../services';
import { resumeSession } from '../sessions/sessions';
import { isConnected, type Feed, type Subscriber } from './createFeed';

const HEARTBEAT_MS = HEARTBEAT_SECONDS * 1_000;

/** A socket has until the first heartbeat to say hello, and from then on until the next one to answer each ping. */
export function serveSocket(services: Services, feed: Feed, socket: WebSocket): void {
  let subscriber: Subscriber | null = null;
  let awaitingPong = false;

  async function greet(hello: Hello | null): Promise<void> {
    if (!hello) return socket.close(streamCloseCodes.badHello, 'Expected {token, cursor}');
    const session = await resumeSession(services, hello.token);
    if (!session) return socket.close(streamCloseCodes.signedOut);
    const { member } = session;
    if (!member) return socket.close(streamCloseCodes.badHello, 'This account has no shop');

    subscriber = { socket, member, cursor: await startingCursor(services.db, member.merchantId, hello.cursor) };
    if (isConnected(subscriber)) feed.add(subscriber);
  }

  function beat(): void {
    if (!subscriber) return socket.close(streamCloseCodes.badHello, 'No hello in time');
    if (awaitingPong) return socket.terminate();
    awaitingPong = true;
    socket.ping();
    feed.wake(subscriber); // A phone's code never sees pings, so it needs a message too.
  }

  const heartbeat = setInterval(beat, HEARTBEAT_MS);
  socket.once('close', () => clearInterval(heartbeat));
  socket.on('pong', () => {
    awaitingPong = false;
  });
  socket.once('message', (data) => {
    greet(readMessage(helloSchema, String(data))).catch((error: unknown) => {
      services.log.warn(error, "Couldn't start a stream");
      socket.terminate();
    });
  });
}

/** A cursor past the shop's last event, as after a backup is restored, would hide new payments. It starts from now. */
async function startingCursor(db: Database, merchantId: string, cursor: number | null): Promise<number> {
  const { last } = await db
    .selectFrom('events')
    .select(({ fn, lit }) => fn.coalesce(fn.max('number'), lit(0)).as('last'))
    .where('merchantId', '=', merchantId)
    .executeTakeFirstOrThrow();
  return cursor === null ? last : Math.min(cursor, last);
}
