import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { checks } from './checks';
import { openStage } from './openStage';
import { crashUnderLoad, takeAudit } from './runCrashes';

/** One kill at each of the three chosen moments, under a light load. */
const PLAN = { seed: 1, kills: 3, operationsBetweenFaults: 8, callerPauseMs: 400 };
let stage;

beforeAll(async () => {
  stage = await openStage();
  await crashUnderLoad(stage, PLAN);
}, 180_000);
afterAll(() => stage?.stop());

describe('after servers were killed under load, and their connections cut', () => {
  test.each(Object.entries(checks))('%s', async (_claim, check) => {
    await expect(check(stage)).resolves.toBeUndefined();
  });
});

describe('the checks notice the damage left by', () => {
  const check = (claim: string, changes = {}) => checks[claim]({ ...stage, ...changes });

  /** The database as this statement would leave it. The change is rolled back when the test ends. */
  async function damagedBy(statement) {
    const commit = await stage.db.startTransaction().execute();
    onTestFinished(() => commit.rollback().execute());
    await statement.execute(commit);
    return commit;
  }

  test('a retry that booked a sale twice', async () => {
    const db = await damagedBy(sql`
      insert into transactions overriding system value
      select (jsonb_populate_record(sale, jsonb_build_object('id', md5('a second row')))).*
      from transactions as sale where type = 'cash_in' limit 1`);

    await expect(check('every acknowledged operation is there exactly once', { db })).rejects.toThrow('differ');
  });

  test('a failed payout that was returned twice', async () => {
    const db = await damagedBy(sql`
      insert into transfers overriding system value
      select (jsonb_populate_record(returned, jsonb_build_object('sequence', 0))).*
      from transfers as returned where from_account = 'payouts' limit 1`);

    await expect(check('the money of each failed payout and top-up came back exactly once', { db })).rejects.toThrow(
      'returns differ',
    );
  });

  test('an event that reached no socket', async () => {
    const db = await damagedBy(sql`insert into events values (${stage.shops[0].id}, 0, '{"type": "merchant"}')`);

    await expect(check('each socket has had all the events that it may see, in order', { db })).rejects.toThrow(
      'socket',
    );
  });

  test('a transaction with no event', async () => {
    const acknowledged = [...stage.acknowledged, { type: 'qris_in', rrn: '1', gross: 1 }];

    await expect(check('the owner was told of each transaction once', { acknowledged })).rejects.toThrow('differ');
  });

  test('a balance that was wrong for a moment', async () => {
    const audits = [];
    for (const change of [0, 1, -1]) {
      await sql`update merchants set balance = balance + ${change} where id = ${stage.shops[0].id}`.execute(stage.db);
      await takeAudit({ ...stage, audits });
    }

    await expect(check('the audit held in every snapshot', { audits })).rejects.toThrow('1 of 3 audits failed');
  });

  test('top-ups that were never followed up', async () => {
    const db = await damagedBy(sql`update transactions set status = 'pending' where type = 'topup'`);

    await expect(check('nothing is pending', { db })).rejects.toThrow('still pending');
  });

  test('payouts that the bank paid and we call failed', async () => {
    const db = await damagedBy(sql`update withdrawals set status = 'failed', fail_reason = 'Timed out'`);

    await expect(check("the providers' books equal ours", { db })).rejects.toThrow('payouts differ');
  });

  // It comes last, since the server stays dead.
  test('a death that nobody planned', async () => {
    process.kill(stage.servers.pidOf(0));

    await vi.waitFor(() => expect(check('no server ended by itself')).rejects.toThrow('ended by itself'), 10_000);
  });
});
