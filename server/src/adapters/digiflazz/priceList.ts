import type { TopupProduct } from '@qris/core/api/topups';
import dayjs from 'dayjs';
import { z } from 'zod';
import type { ListedProduct } from '../../db/tables/digiflazzPrices';
import type { Outcome } from '../../ports/Outcome';
import { post, type Connection } from './post';
import { productsAt, readBillRow, readPrepaidRow } from './products';
import { verdictSchema } from './responseCodes';

/** Digiflazz allows one reading in five minutes. The rest is for a request that is slow to arrive. */
const SECONDS_BETWEEN_READINGS = 310;

/** Bills have a list of their own, with no prices, which takes the second reading of every twelve. */
const READINGS_IN_A_ROUND = 12;
const BILLS_TURN = 2;

/** The lists are kept in the database, so that all processes share one limit. A failed reading leaves the last list. */
export async function listProducts(connection: Connection): Promise<Outcome<TopupProduct[]>> {
  const { db, clock } = connection;
  await readIfDue(connection);

  const { prepaid, bills } = await db
    .selectFrom('digiflazzPrices')
    .select(['prepaid', 'bills'])
    .executeTakeFirstOrThrow();
  if (prepaid === null) return { kind: 'unknown' };
  return { kind: 'succeeded', value: productsAt([...prepaid, ...bills], clock.now()) };
}

async function readIfDue(connection: Connection): Promise<void> {
  const { db, clock } = connection;
  const now = clock.now();
  const nextReadingAt = dayjs(now).add(SECONDS_BETWEEN_READINGS, 'seconds').toDate();
  const claimed = await db
    .insertInto('digiflazzPrices')
    .values({ isOnlyRow: true, bills: '[]', readings: 1, nextReadingAt })
    .onConflict((conflict) =>
      conflict.column('isOnlyRow').doUpdateSet({ nextReadingAt }).where('digiflazzPrices.nextReadingAt', '<=', now),
    )
    .returning('readings')
    .executeTakeFirst();
  if (!claimed) return;

  const list = claimed.readings % READINGS_IN_A_ROUND === BILLS_TURN ? 'bills' : 'prepaid';
  const products = await read(connection, list);
  const update = db.updateTable('digiflazzPrices');
  if (products !== null) {
    await update
      .set(list, JSON.stringify(products))
      .set('readings', claimed.readings + 1)
      .execute();
  } else if (list === 'bills') {
    // Prices get a turn before bills are tried again, so that they can't go stale.
    await update.set('readings', claimed.readings - 1).execute();
  }
}

async function read(connection: Connection, list: 'prepaid' | 'bills'): Promise<ListedProduct[] | null> {
  const call = { path: '/price-list', signed: 'pricelist', fields: { cmd: list === 'bills' ? 'pasca' : 'prepaid' } };
  const reply = await post(connection, call, z.array(z.unknown()).or(verdictSchema));
  if (!Array.isArray(reply)) {
    connection.log.error({ list, responseCode: reply?.rc }, "Digiflazz's price list couldn't be read");
    return null;
  }
  return reply.map(list === 'bills' ? readBillRow : readPrepaidRow).filter((product) => product !== null);
}
