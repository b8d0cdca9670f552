import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Services } from '../services';
import { EVENTS_CHANNEL } from './appendEvents';
import type { Feed } from './createFeed';

/** A connection that only listens can die in silence, so it is asked something this often. */
const PROBE_INTERVAL_MS = 2_000;
const ANSWER_TIMEOUT_MS = 3_000;
const RECONNECT_DELAY_MS = 250;

/** Wakes the feed for each shop that PostgreSQL names, on a connection of its own. Resolves once it is stopped. */
export async function listenForEvents(services: Services, feed: Feed, stopped: AbortSignal): Promise<void> {
  while (!stopped.aborted) {
    try {
      await listenUntilLost(services.settings.databaseUrl, feed, stopped);
    } catch (error) {
      if (stopped.aborted) return;
      services.log.warn(error, 'Lost the connection that listens for events');
      await sleep(RECONNECT_DELAY_MS);
    }
  }
}

async function listenUntilLost(databaseUrl: string, feed: Feed, stopped: AbortSignal): Promise<never> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'event listener',
    connectionTimeoutMillis: ANSWER_TIMEOUT_MS,
    query_timeout: ANSWER_TIMEOUT_MS,
  });
  const lost = new AbortController();
  const signal = AbortSignal.any([stopped, lost.signal]);
  client.on('error', (error) => lost.abort(error));
  client.on('notification', ({ payload: merchantId }) => {
    if (merchantId) feed.wakeShop(merchantId);
  });

  try {
    await client.connect();
    await client.query(`listen ${EVENTS_CHANNEL}`);
    feed.wakeAll(); // Notifications aren't stored, so any shop may have had events while nobody listened.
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
