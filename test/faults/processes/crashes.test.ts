import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { checkAcknowledged, checkAudit, checkNothingPending, checkProviders, checkStreams } from './checks';
import { openStage } from './openStage';
import { checkEveryKindSucceeded, crashUnderLoad } from './runCrashes';

const PLAN = { seed: 1, kills: 3 };
let stage;

beforeAll(async () => {
  stage = await openStage();
  await crashUnderLoad(stage, PLAN);
}, 180_000);
afterAll(() => stage?.stop());

describe('after servers were killed under load, and their connections cut', () => {
  test.each([
    ['every acknowledged operation is there exactly once', checkAcknowledged],
    ['each socket has had all of its events, in order', checkStreams],
    ['the audit holds', checkAudit],
    ['nothing is pending', checkNothingPending],
    ["the providers' books equal ours", checkProviders],
  ])('%s', async (_claim, check) => {
    await expect(check(stage)).resolves.toBeUndefined();
  });

  test('each kind of operation has succeeded many times', () => {
    expect(() => checkEveryKindSucceeded(stage, PLAN)).not.toThrow();
  });
});

describe('the checks notice a planted bug', () => {
  /** The stage as this statement would leave it. The change is rolled back when the test ends. */
  async function damagedBy(statement) {
    const commit = await stage.db.startTransaction().execute();
    onTestFinished(() => commit.rollback().execute());
    await statement.execute(commit);
    return { ...stage, db: commit };
  }

  test('a retry that booked a sale twice', async () => {
    const damaged = await damagedBy(sql`
      insert into transactions overriding system value
      select (jsonb_populate_record(sale, jsonb_build_object('id', md5('a second row')))).*
      from transactions as sale where type = 'cash_in' limit 1`);

    await expect(checkAcknowledged(damaged)).rejects.toThrow('not there exactly once');
  });

  test('an event that reached no socket', async () => {
    const damaged = await damagedBy(sql`insert into events values (${stage.shops[0].id}, 0, '{"type": "merchant"}')`);

    await expect(checkStreams(damaged)).rejects.toThrow("didn't get each of its events");
  });

  test('top-ups that were never followed up', async () => {
    const damaged = await damagedBy(sql`update transactions set status = 'pending' where type = 'topup'`);

    await expect(checkNothingPending(damaged)).rejects.toThrow('still pending');
  });

  test('payouts that the bank paid and we call failed', async () => {
    const damaged = await damagedBy(sql`update withdrawals set status = 'failed', fail_reason = 'Timed out'`);

    await expect(checkProviders(damaged)).rejects.toThrow('payouts differ');
  });

  test('a balance that changed with no transfer', async () => {
    await sql`update merchants set balance = balance + 1`.execute(stage.db);
    onTestFinished(() => sql`update merchants set balance = balance - 1`.execute(stage.db));

    await expect(checkAudit(stage)).rejects.toThrow('The audit fails');
  });

  test('refunds that were all refused', () => {
    const acknowledged = stage.acknowledged.filter(({ kind }) => kind !== 'refunds');

    expect(() => checkEveryKindSucceeded({ ...stage, acknowledged }, PLAN)).toThrow('Only 0 refunds');
  });
});
