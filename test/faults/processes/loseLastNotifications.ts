import { sql } from 'kysely';
import { cutConnections } from './faults';
import type { Stage } from './openStage';
import { waitUntil } from './waitUntil';

const MAX_ATTEMPTS = 3;

/**
 * Under load, a shop's next event brings any that were missed. So each shop gets a last one with no notification, as if
 * that had been lost with the connections. Only a server that catches up when it listens again will send it.
 */
export async function loseLastNotifications(stage: Stage) {
  const streams = stage.shops.flatMap((shop) => Object.values(shop.streams));

  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const heartbeatsBefore = streams.map(({ heartbeats }) => heartbeats);
    const lastEvents = await addSilentEvents(stage);
    await cutConnections(stage);
    await waitUntil('the last events reached every socket', () => haveArrived(stage, lastEvents));

    // A heartbeat also brings what was missed, so only a socket that had none meanwhile shows anything.
    if (streams.some(({ heartbeats }, index) => heartbeats === heartbeatsBefore[index])) return;
  }
  throw new Error('Events whose notifications were lost came only with a heartbeat');
}

async function addSilentEvents({ db }: Stage) {
  const { rows } = await sql`
    insert into events (merchant_id, number, body)
    select merchant_id, max(number) + 1, '{"type": "merchant"}' from events group by merchant_id
    returning merchant_id, number`.execute(db);
  return rows;
}

function haveArrived({ shops }: Stage, events) {
  return events.every(({ merchantId, number }) => {
    const { streams } = shops.find(({ id }) => id === merchantId);
    return Object.values(streams).every(({ cursor }) => cursor >= number);
  });
}
