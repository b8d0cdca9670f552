import { QRIS_TYPES } from '@qris/core/api/transactions';
import { deepStrictEqual, ok } from 'node:assert';
import type { Stage } from './openStage';

const TYPES_HIDDEN_FROM_A_CASHIER = ['withdrawal', 'fee', 'topup'];

/** What must hold after a run. Each throws if it doesn't. */
export const checks = {
  'every acknowledged operation is there exactly once': checkAcknowledged,
  'the money of each failed payout and top-up came back exactly once': checkReturns,
  'each socket has had all the events that it may see, in order': checkStreams,
  'the owner was told of each transaction once': checkOwnersWereTold,
  'the audit held in every snapshot': checkAudits,
  'nothing is pending': checkNothingPending,
  "the providers' books equal ours": checkProviders,
  'no server ended by itself': checkServersLived,
};

/** Callers never give up, so what succeeded is just what was acknowledged and wasn't meant to fail. */
async function checkAcknowledged(stage: Stage) {
  const booked = await stage.db.selectFrom('transactions').selectAll().execute();
  requireSame('transactions', { booked: booked.filter(isDoneOperation).map(lineOf), acknowledged: successesOf(stage) });
}

async function checkReturns({ db, acknowledged }: Stage) {
  const returned = await db
    .selectFrom('transfers')
    .innerJoin('transactions', 'transactions.id', 'transfers.transactionId')
    .select(['type', 'sourceId', 'amount as gross'])
    .where('toAccount', '=', 'merchant')
    .where('type', 'not in', QRIS_TYPES)
    .execute();
  const failed = acknowledged.filter(({ fails }) => fails);
  const fees = failed.filter(({ fee }) => fee > 0).map(({ sourceId, fee }) => ({ type: 'fee', sourceId, gross: fee }));

  requireSame('returns', { returned: returned.map(lineOf), owed: [...failed, ...fees].map(lineOf) });
}

async function checkStreams({ db, shops }: Stage) {
  for (const { id, streams } of shops) {
    const events = await db.selectFrom('events').selectAll().where('merchantId', '=', id).orderBy('number').execute();
    const visible = { owner: events, cashier: events.filter(({ body }) => mayCashierSee(body)) };
    for (const role of ['owner', 'cashier']) {
      const [heard, due] = [streams[role].events, visible[role]].map((list) => list.map(({ number }) => number));
      deepStrictEqual(heard, due, `A socket of the ${role} didn't get just its own events, in order`);
    }
  }
}

/** The check above would pass if an event had never been stored. */
async function checkOwnersWereTold(stage: Stage) {
  const heard = stage.shops.flatMap(({ streams }) =>
    streams.owner.events.flatMap(({ event }) => event.transaction ?? []),
  );
  requireSame('events', { heard: heard.filter(isDoneOperation).map(lineOf), acknowledged: successesOf(stage) });
}

async function checkAudits({ audits }: Stage) {
  const failed = audits.filter((discrepancies) => discrepancies.length > 0);
  ok(failed.length === 0, `${failed.length} of ${audits.length} audits failed: ${JSON.stringify(failed[0])}`);
}

async function checkNothingPending(stage: Stage) {
  const count = await countPending(stage);
  ok(count === 0, `${count} transactions and orders are still pending`);
}

async function checkProviders({ db, snap: { fake }, digiflazz }: Stage) {
  const ended = (table, status) => db.selectFrom(table).selectAll().where('status', '=', status).execute();
  const line = ({ reference, amount }) => `${reference} ${amount}`;
  const credits = await db.selectFrom('transactions').selectAll().where('type', 'in', QRIS_TYPES).execute();

  requireSame('payments', {
    ours: credits.map(({ rrn, gross }) => `${rrn} ${gross}`),
    theirs: fake.books.latestPayments().map(({ rrn, amount }) => `${rrn} ${amount}`),
  });
  requireSame('payouts', {
    ours: (await ended('withdrawals', 'completed')).map(line),
    theirs: fake.banks.payouts('completed').map(line),
  });
  requireSame('refunds', {
    ours: (await ended('refunds', 'completed')).map(line),
    theirs: fake.refunds.list('completed').map(line),
  });
  requireSame('top-ups', {
    ours: (await ended('topups', 'success')).map(({ reference }) => reference),
    theirs: [...digiflazz.purchases],
  });
}

async function checkServersLived({ servers }: Stage) {
  ok(servers.counts.unplannedExits === 0, 'A server ended by itself');
}

export async function countPending({ db }: Stage) {
  const money = db.selectFrom('transactions').select('id').where('status', '=', 'pending');
  const orders = db.selectFrom('qrOrders').select('id').where('status', '=', 'open');
  return (await money.unionAll(orders).execute()).length;
}

/** Restates the server's rule, so that a mistake there shows. */
function mayCashierSee(event) {
  return event.type !== 'invoice' && !TYPES_HIDDEN_FROM_A_CASHIER.includes(event.transaction?.type);
}

/** A fee is a part of its withdrawal. */
function isDoneOperation({ type, status }) {
  return status === 'success' && type !== 'fee';
}

function successesOf({ acknowledged }: Stage) {
  return acknowledged.filter(({ fails }) => !fails).map(lineOf);
}

function lineOf({ type, rrn, sourceId, gross }) {
  return `${type} ${rrn ?? sourceId} ${gross}`;
}

/** Two named lists must hold the same lines, as often each, in any order. */
function requireSame(what: string, lists: Record<string, string[]>) {
  const [first, second] = Object.values(lists).map((lines) => lines.toSorted());
  const sizes = Object.entries(lists).map(([name, lines]) => `${lines.length} ${name}`);
  deepStrictEqual(first, second, `The ${what} differ: ${sizes.join(', ')}`);
}
