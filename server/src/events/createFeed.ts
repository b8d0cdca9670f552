import type { WebSocket } from '@fastify/websocket';
import { streamCloseCodes, type StreamMessage } from '@qris/core/api/stream';
import type { Services } from '../services';
import { readPages, type Reader } from './readPages';

const MAX_SUBSCRIBERS_A_READ = 50;

export type Subscriber = Reader & { socket: WebSocket };

/** Waking a subscriber sends it whatever follows its cursor, even if that is nothing. */
export type Feed = {
  /** Wakes the subscriber, and keeps it until its socket closes. */
  add(subscriber: Subscriber): void;
  wake(subscriber: Subscriber): void;
  wakeShop(merchantId: string): void;
  wakeAll(): void;
};

/**
 * Sends this process's sockets their events. Catching up, live delivery and the heartbeat are all one thing: a wake.
 * Subscribers that are woken during a read share the next one, so any number of sockets take one database connection.
 */
export function createFeed(services: Services): Feed {
  const subscribersByShop = new Map<string, Set<Subscriber>>();
  const woken = new Set<Subscriber>();
  /** These wait for their last message to leave, so a phone that doesn't read holds one page of our memory. */
  const sending = new Set<Subscriber>();
  let reading = false;

  function add(subscriber: Subscriber): void {
    const { merchantId } = subscriber.member;
    const subscribers = subscribersByShop.get(merchantId) ?? new Set();
    subscribersByShop.set(merchantId, subscribers.add(subscriber));
    subscriber.socket.once('close', () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) subscribersByShop.delete(merchantId);
    });
    wake(subscriber);
  }

  function wake(subscriber: Subscriber): void {
    woken.add(subscriber);
    void serveWoken();
  }

  async function serveWoken(): Promise<void> {
    if (reading) return;
    reading = true;
    for (let batch = takeBatch(); batch.length > 0; batch = takeBatch()) await serve(batch.filter(isConnected));
    reading = false;
  }

  /** A subscriber leaves `woken` before its read begins, so an event committed during the read wakes it again. */
  function takeBatch(): Subscriber[] {
    const batch = [...woken].filter((subscriber) => !sending.has(subscriber)).slice(0, MAX_SUBSCRIBERS_A_READ);
    batch.forEach((subscriber) => woken.delete(subscriber));
    return batch;
  }

  async function serve(batch: Subscriber[]): Promise<void> {
    if (batch.length === 0) return;
    try {
      const messages = await readPages(services, batch);
      for (const [index, subscriber] of batch.entries()) {
        const message = messages[index];
        if (message) send(subscriber, message);
        else subscriber.socket.close(streamCloseCodes.signedOut);
      }
    } catch (error) {
      services.log.warn(error, "Couldn't read events");
      // Each phone then knows that it may be missing payments, and resumes from its cursor.
      batch.forEach(({ socket }) => socket.terminate());
    }
  }

  function send(subscriber: Subscriber, message: StreamMessage): void {
    subscriber.cursor = message.cursor;
    if (!message.caughtUp) woken.add(subscriber);
    sending.add(subscriber);
    subscriber.socket.send(JSON.stringify(message), () => {
      sending.delete(subscriber);
      void serveWoken();
    });
  }

  return {
    add,
    wake,
    wakeShop: (merchantId) => subscribersByShop.get(merchantId)?.forEach(wake),
    wakeAll: () => subscribersByShop.forEach((subscribers) => subscribers.forEach(wake)),
  };
}

export function isConnected({ socket }: Subscriber): boolean {
  return socket.readyState === socket.OPEN;
}
