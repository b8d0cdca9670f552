import { QRIS_TYPES } from '@qris/core/api/transactions';
import { deepStrictEqual, ok } from 'node:assert';
import { eventAsSeenBy } from '../../../server/src/events/eventView';
import { auditLedger } from '../../../server/src/ledger/auditLedger';
import type { Stage } from './openStage';

export async function checkAudit({ db }: Stage) {
  const discrepancies = await auditLedger(db);
  ok(discrepancies.length === 0, `The audit fails: ${JSON.stringify(discrepancies)}`);
}

/** These providers never fail anything, so whatever was acknowledged must end in success. */
export async function checkAcknowledged({ db, acknowledged }: Stage) {
  const succeeded = await db.selectFrom('transactions').selectAll().where('status', '=', 'success').execute();
  const booked = new Map<string, number[]>();
  for (const { type, rrn, sourceId, gross } of succeeded) {
    const key = `${type} ${rrn ?? sourceId}`;
    booked.set(key, [...(booked.get(key) ?? []), gross]);
  }
  for (const { key, gross } of acknowledged) {
    deepStrictEqual(booked.get(key), [gross], `${key} was acknowledged, but is not there exactly once`);
  }
}

export async function checkStreams({ db, shops }: Stage) {
  for (const shop of shops) {
    const events = await db
      .selectFrom('events')
      .selectAll()
      .where('merchantId', '=', shop.id)
      .orderBy('number')
      .execute();
    for (const [role, stream] of Object.entries(shop.streams)) {
      const visible = events.filter(({ body }) => eventAsSeenBy(role, body)).map(({ number }) => number);
      deepStrictEqual(stream.numbers, visible, `A socket of the ${role} didn't get each of its events, in order`);
    }
  }
}

export async function countPending({ db }: Stage) {
  const money = db.selectFrom('transactions').select('id').where('status', '=', 'pending');
  const orders = db.selectFrom('qrOrders').select('id').where('status', '=', 'open');
  return (await money.unionAll(orders).execute()).length;
}

export async function checkNothingPending(stage: Stage) {
  const count = await countPending(stage);
  ok(count === 0, `${count} transactions and orders are still pending`);
}

export async function checkProviders({ db, snap: { fake }, digiflazz }: Stage) {
  const ours = (table, status) => db.selectFrom(table).selectAll().where('status', '=', status).execute();
  const line = ({ reference, amount }) => `${reference} ${amount}`;
  const credits = await db
    .selectFrom('transactions')
    .select(['rrn', 'gross'])
    .where('type', 'in', QRIS_TYPES)
    .execute();

  requireSame(
    'payments',
    credits.map(({ rrn, gross }) => `${rrn} ${gross}`),
    fake.books.latestPayments().map(({ rrn, amount }) => `${rrn} ${amount}`),
  );
  requireSame('payouts', (await ours('withdrawals', 'completed')).map(line), fake.banks.payouts('completed').map(line));
  requireSame('refunds', (await ours('refunds', 'completed')).map(line), fake.refunds.list('completed').map(line));
  requireSame(
    'top-ups',
    (await ours('topups', 'success')).map(({ reference }) => reference),
    [...digiflazz.purchases],
  );
}

function requireSame(what: string, ours: string[], theirs: string[]) {
  deepStrictEqual(ours.sort(), theirs.sort(), `Our ${ours.length} ${what} differ from the provider's ${theirs.length}`);
}
