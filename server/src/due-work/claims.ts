import dayjs from 'dayjs';
import { setTimeout } from 'node:timers/promises';
import type { Database } from '../db/database';
import { PROVIDER_TIMEOUT_SECONDS } from '../ports/Outcome';
import type { Services } from '../services';

type ClaimableTable = 'qrOrders' | 'reconciliations' | 'topups' | 'withdrawals' | 'refunds' | 'outgoingMail';

/** Outlasts the few provider calls made under one claim. If the process dies, the row is due again after it. */
const CLAIM_SECONDS = 5 * PROVIDER_TIMEOUT_SECONDS;
const ROWS_AT_ONCE = 20;
/** Two seconds in all, which a provider's usual call fits in. */
const CLAIM_ATTEMPTS = 10;
const CLAIM_PAUSE_MS = 200;

/**
 * Whoever is about to call a provider about a row claims it first, so no two processes make the same call.
 * A new row is inserted with these values, claimed by its maker.
 */
export function claimedAt(now: Date): { nextCheckAt: Date; claimedUntil: Date } {
  const until = dayjs(now).add(CLAIM_SECONDS, 'seconds').toDate();
  return { nextCheckAt: until, claimedUntil: until };
}

/** Claims a row, due or not, for someone who is waiting. False if another call about it doesn't end soon. */
export async function claimWhenFree(services: Services, table: ClaimableTable, id: string): Promise<boolean> {
  for (let attempt = 0; attempt < CLAIM_ATTEMPTS; attempt++) {
    if (await claim(services, table, id)) return true;
    await setTimeout(CLAIM_PAUSE_MS);
  }
  return false;
}

async function claim({ db, clock }: Services, table: ClaimableTable, id: string): Promise<boolean> {
  const now = clock.now();
  const { numUpdatedRows } = await db
    .updateTable(table)
    .set(claimedAt(now))
    .where('id', '=', id)
    .where((row) => row('claimedUntil', 'is', null).or('claimedUntil', '<=', now))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function release(
  db: Database,
  table: ClaimableTable,
  id: string,
  nextCheckAt: Date | null,
): Promise<void> {
  await db.updateTable(table).set({ nextCheckAt, claimedUntil: null }).where('id', '=', id).execute();
}

/**
 * Claims some of the rows that are due and follows each up. `followUp` releases its row; if it throws, the claim runs
 * out and the row comes round again. Returns whether more rows may be due.
 */
export async function followUpDue(
  { db, clock, log }: Services,
  table: ClaimableTable,
  followUp: (id: string) => Promise<unknown>,
): Promise<boolean> {
  const now = clock.now();
  const due = db
    .selectFrom(table)
    .select('id')
    .where('nextCheckAt', '<=', now)
    .orderBy('nextCheckAt')
    .limit(ROWS_AT_ONCE)
    .forNoKeyUpdate()
    .skipLocked();
  const rows = await db.updateTable(table).set(claimedAt(now)).where('id', 'in', due).returningAll().execute();

  await Promise.all(
    rows.map(({ id, merchantId }) =>
      followUp(id).catch((err: unknown) => log.error({ err, table, id, merchantId }, 'A follow-up failed')),
    ),
  );
  return rows.length > 0;
}
