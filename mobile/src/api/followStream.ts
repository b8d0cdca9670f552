import type { Hello, ShopEvent } from '@qris/core/api/stream';
import type { Device, Stop } from '../device/Device';
import { openStreamSocket, type SocketMessage } from './streamSocket';

const FIRST_RETRY_MILLISECONDS = 1_000;
/** A customer may be waiting at the counter, so retries never get further apart than this. */
const LONGEST_RETRY_MILLISECONDS = 15_000;

/** All that happened up to `cursor`. With no events and no gap, it is a heartbeat. */
export type StreamUpdate = {
  events: ShopEvent[];
  cursor: number;
  serverTime: string;
  /** True for a socket's first update, whose events happened while the phone wasn't listening. */
  afterGap: boolean;
};

type StreamListener = {
  onUpdate: (update: StreamUpdate) => void;
  onLost: () => void;
  onSessionEnded: () => void;
};

/** Keeps a socket open until stopped. Each new one resumes from the last one's cursor, so every event comes once. */
export function followStream(device: Device, start: Hello, listener: StreamListener): Stop {
  let cursor = start.cursor;
  let undelivered: ShopEvent[] = [];
  let afterGap = true;
  let failures = 0;
  /** Ends the socket, or the wait for the next one. */
  let stopAttempt = connect();

  function connect(): Stop {
    const { onSessionEnded } = listener;
    return openStreamSocket(device, { token: start.token, cursor }, { onMessage, onLost, onSessionEnded });
  }

  function reconnect(): void {
    stopAttempt();
    afterGap = true;
    stopAttempt = connect();
  }

  function onMessage(message: SocketMessage): void {
    failures = 0;
    cursor = message.cursor;
    undelivered.push(...message.events.flatMap(({ event }) => event ?? []));
    if (message.caughtUp) {
      const update = { events: undelivered, cursor, serverTime: message.serverTime, afterGap };
      undelivered = [];
      afterGap = false;
      listener.onUpdate(update);
    }
  }

  function onLost(): void {
    stopAttempt = device.clock.after(retryDelay(failures), reconnect);
    failures += 1;
    listener.onLost();
  }

  // A socket seldom survives a change of network or a spell in the background, and it may die without a word.
  const stopWatchingNetwork = device.connected.subscribe(reconnect);
  const stopWatchingForeground = device.foreground.subscribe(() => {
    if (device.foreground.get()) {
      reconnect();
    }
  });

  return () => {
    stopWatchingNetwork();
    stopWatchingForeground();
    stopAttempt();
  };
}

/** Doubles with each failure. Half of it is random, so that phones don't all return at once to a restarted server. */
function retryDelay(failures: number): number {
  const longest = Math.min(FIRST_RETRY_MILLISECONDS * 2 ** failures, LONGEST_RETRY_MILLISECONDS);
  return (longest / 2) * (1 + Math.random());
}
