import type { Hello } from '@qris/core/api/stream';
import type { Device, Stop } from '../device/Device';
import { openStreamSocket, type SocketMessage, type StreamedPayment } from './streamSocket';

const FIRST_RETRY_MILLISECONDS = 1_000;
/** A customer may be waiting at the counter, so retries never get further apart than this. */
const LONGEST_RETRY_MILLISECONDS = 15_000;

/** What happened up to `cursor`. With no changes and no gap, it is a heartbeat. */
export type StreamUpdate = {
  payments: StreamedPayment[];
  /** True if there were events of any kind. */
  hasChanges: boolean;
  eventTypes: ReadonlySet<string>;
  /** True for a socket's first update, whose events happened while the phone wasn't listening. */
  afterGap: boolean;
  cursor: number;
  serverTime: string;
  /** When the socket was opened, by the phone's clock. */
  openedAt: number;
};

type StreamListener = {
  onUpdate: (update: StreamUpdate) => void;
  onLost: () => void;
  onSessionEnded: () => void;
};

/** Keeps a socket open until stopped. Each new one resumes from the last one's cursor, so every event comes once. */
export function followStream(device: Device, start: Hello, listener: StreamListener): Stop {
  let cursor = start.cursor;
  let deliveredCursor = start.cursor;
  const undelivered: StreamedPayment[] = [];
  let eventTypes = new Set<string>();
  let failures = 0;
  /** Ends the socket, or the wait for the next one. */
  let stopAttempt = connect();

  function connect(): Stop {
    const openedAt = device.clock.now();
    let updates = 0;

    function onMessage({ events, caughtUp, serverTime, cursor: nextCursor }: SocketMessage): void {
      failures = 0;
      cursor = nextCursor;
      undelivered.push(...events.flatMap(({ event }) => ('transaction' in event ? event.transaction : [])));
      events.forEach(({ event }) => eventTypes.add(event.type));
      if (caughtUp) {
        const hasChanges = cursor !== deliveredCursor;
        const afterGap = updates === 0;
        deliveredCursor = cursor;
        updates += 1;
        listener.onUpdate({
          payments: undelivered.splice(0),
          hasChanges,
          eventTypes,
          afterGap,
          cursor,
          serverTime,
          openedAt,
        });
        eventTypes = new Set();
      }
    }

    function onLost(): void {
      // Android runs no timers in the background, so a socket that had been working is replaced without one.
      const skipsWait = updates > 1 && !device.foreground.get();
      stopAttempt = skipsWait ? connect() : device.clock.after(retryDelay(failures), reconnect);
      failures += 1;
      listener.onLost();
    }

    const { onSessionEnded } = listener;
    return openStreamSocket(device, { token: start.token, cursor }, { onMessage, onLost, onSessionEnded });
  }

  function reconnect(): void {
    stopAttempt();
    stopAttempt = connect();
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
