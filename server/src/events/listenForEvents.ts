import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { EVENTS_CHANNEL } from './appendEvents';

/** A connection that only listens can die in silence, so it is asked something this often. */
const PROBE_INTERVAL_MS = 2_000;
const ANSWER_TIMEOUT_MS = 3_000;
const RECONNECT_DELAY_MS = 250;

/** Whatever holds connections in this process, and must look again when something has been committed. */
type Sleeper = { wake(id: string): void; wakeAll(): void };

/** While the server listens, passes on each id that PostgreSQL names, from a connection of its own. */
export function listenForEvents(api: Api, services: Services, sleepers: Sleeper[]): void {
  const stop = new AbortController();
  let listening: Promise<void> | undefined;

  api.addHook('onListen', async () => {
    listening = listenUntilStopped(services, sleepers, stop.signal);
  });
  api.addHook('onClose', async () => {
    stop.abort();
    await listening;
  });
}

async function listenUntilStopped(services: Services, sleepers: Sleeper[], stopped: AbortSignal): Promise<void> {
  while (!stopped.aborted) {
    try {
      await listenUntilLost(services.settings.databaseUrl, sleepers, stopped);
    } catch (error) {
      if (stopped.aborted) return;
      services.log.warn(error, 'Lost the connection that listens for events');
      await sleep(RECONNECT_DELAY_MS);
    }
  }
}

async function listenUntilLost(databaseUrl: string, sleepers: Sleeper[], stopped: AbortSignal): Promise<never> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'event listener',
    connectionTimeoutMillis: ANSWER_TIMEOUT_MS,
    query_timeout: ANSWER_TIMEOUT_MS,
  });
  const lost = new AbortController();
  const signal = AbortSignal.any([stopped, lost.signal]);
  client.on('error', (error) => lost.abort(error));
  client.on('notification', ({ payload: id }) => {
    if (id) sleepers.forEach((sleeper) => sleeper.wake(id));
  });

  try {
    await client.connect();
    await client.query(`listen ${EVENTS_CHANNEL}`);
    // Notifications aren't stored, so any shop may have had events while nobody listened.
    sleepers.forEach((sleeper) => sleeper.wakeAll());
    for (;;) {
      await sleep(PROBE_INTERVAL_MS, undefined, { signal });
      await client.query('select 1');
    }
  } finally {
    const ended = client.end();
    client.connection.stream.destroy(); // On a dead connection, the goodbye would wait for ever for its answer.
    await ended;
  }
}
