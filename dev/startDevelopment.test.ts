import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { auditLedger } from '../server/src/ledger/auditLedger';
import { test } from '../test/support/developmentTest';

const OWNER = '081200000001';
const CASHIER = '081200000002';

const balanceSeenBy = async (owner) => (await owner.get('/merchant')).body.balance;

// This one comes first, since the others share the shop and make payments of their own.
test("the demo shop's soundbox says a new payment, and none of its history", async ({ development }) => {
  const simulator = development.simulator();

  await simulator.post('/notices', { rrn: '1', nmid: 'ID1020000000001', amount: 77_000 });

  await expect.poll(async () => (await simulator.get('/soundbox')).body.said).toMatchObject([{ amount: 77_000 }]);
});

test('the sample notice adds 49,850 to the demo shop', async ({ development }) => {
  const owner = await development.signIn(OWNER);
  const before = await balanceSeenBy(owner);

  const reply = await development.simulator().post('/notices', {
    rrn: '412300998877',
    nmid: 'ID1020000000001',
    orderRef: 'QO-7F3A',
    amount: 50000,
    issuer: 'Sample Bank',
    paidAt: '2025-03-01T10:15:00+07:00',
  });

  expect(reply.status).toBe(200);
  expect(await balanceSeenBy(owner)).toBe(before + 49_850);
});

test('the demo shop has a cashier', async ({ development }) => {
  const cashier = await development.signIn(CASHIER);

  expect((await cashier.get('/auth/account')).body.member.role).toBe('cashier');
});

test('the demo shop has a history, and its books balance', async ({ development }) => {
  const owner = await development.signIn(OWNER);

  expect((await owner.get('/home')).body.latest).toHaveLength(5);
  expect(await auditLedger(development.db)).toEqual([]);
});

test('seeding that was interrupted adds nothing twice, even days later', async ({ development }) => {
  const before = await balanceSeenBy(await development.signIn(OWNER));
  await sql`delete from fakes.memory where collection = 'demo.finishedParts'`.execute(development.db);
  await development.simulator().post('/clock', { advanceMinutes: 3 * 24 * 60 });

  await development.restart();

  expect(await balanceSeenBy(await development.signIn(OWNER))).toBe(before);
  expect(await development.db.selectFrom('cases').selectAll().execute()).toEqual([]);
});

test("the clock doesn't go back after a restart", async ({ development }) => {
  const before = await development.simulator().post('/clock', { advanceMinutes: 600 });

  await development.restart();

  const after = await development.simulator().post('/clock', { advanceMinutes: 0 });
  expect(Date.parse(after.body.now)).toBeGreaterThanOrEqual(Date.parse(before.body.now));
});

test('a code made before a restart can be paid after it', async ({ development }) => {
  const ownerBefore = await development.signIn(OWNER);
  const { body: order } = await ownerBefore.post('/qr-orders', { id: randomUUID(), amount: 25_000 });
  await development.restart();

  await development.simulator().post('/pay', { payload: order.payload });

  const ownerAfter = await development.signIn(OWNER);
  expect((await ownerAfter.get(`/qr-orders/${order.id}`)).body.status).toBe('paid');
});
