import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Stage } from './openStage';

const PATIENCE_MS = 5_000;
const POLL_MS = 50;

/**
 * Under load, a shop's next event brings any that were missed. So each shop gets a last one with no notification, as if
 * that had been lost with the connections. Only a server that catches up when it listens again will send it.
 */
export async function loseLastNotifications(stage: Stage) {
  const streams = stage.shops.flatMap((shop) => Object.values(shop.streams));
  const heartbeatsBefore = streams.map(({ heartbeats }) => heartbeats);

  const { rows: lastEvents } = await sql`
    insert into events (merchant_id, number, body)
    select merchant_id, max(number) + 1, '{"type": "merchant"}' from events group by merchant_id
    returning merchant_id, number`.execute(stage.db);
  await stage.cutConnections();

  const deadline = AbortSignal.timeout(PATIENCE_MS);
  while (!haveArrived(stage, lastEvents) && !deadline.aborted) await sleep(POLL_MS);

  // A heartbeat also brings what was missed, so if every socket had one meanwhile, nothing has been shown.
  const provesNothing = streams.every(({ heartbeats }, index) => heartbeats > heartbeatsBefore[index]);
  if (provesNothing) await loseLastNotifications(stage);
}

function haveArrived({ shops }: Stage, events) {
  return events.every(({ merchantId, number }) => {
    const { streams } = shops.find(({ id }) => id === merchantId);
    return Object.values(streams).every(({ cursor }) => cursor >= number);
  });
}
