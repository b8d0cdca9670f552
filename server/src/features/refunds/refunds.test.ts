import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { toPayment } from '../../../../dev/fakes/standInNotice';
import { signInToBackOffice } from '../../../../test/support/backOffice';
import { makeInvoice, payByLink, rereadInvoice } from '../../../../test/support/invoices';
import { lockPin, PIN } from '../../../../test/support/pin';
import { refund } from '../../../../test/support/refunds';
import { goodsSold, qrisSale } from '../../../../test/support/sales';
import { test as serverTest } from '../../../../test/support/serverTest';
import { tally } from '../../../../test/support/signIn';
import type { World } from '../../../../test/support/world';
import { withMerchantLock } from '../../db/withMerchantLock';
import { decideOutgoing } from '../outgoing/decideOutgoing';
import { recordEnding } from '../outgoing/results';
import { creditReusedReference } from '../payments/creditCase';
import { refundChannel } from './refundChannel';

/** One of two payments of 50,000, which leave a balance of 99,700. */
const test = serverTest.extend('payment', async ({ shop }) => {
  await Promise.all([shop.paySticker(50_000), shop.paySticker(50_000)]);
  return (await shop.transactions())[0];
});

function operatorFails({ db, clock }: World, id: string) {
  const ending = { status: 'failed', failReason: 'Ditolak' } as const;
  return db.transaction().execute((commit) => decideOutgoing(commit, refundChannel, id, ending, clock.now()));
}

test('a refund takes the gross amount from the balance', async ({ shop, payment }) => {
  await refund(shop, payment.id);

  expect((await shop.owner.get('/statement')).body).toMatchObject({
    changes: { payments: 99_700, refunds: -50_000 },
    closingBalance: 49_700,
  });
});

test("a refund that the balance can't cover names the shortfall", async ({ shop }) => {
  await shop.paySticker(50_000);
  const [payment] = await shop.transactions();

  expect((await refund(shop, payment.id)).body).toMatchObject({ code: 'insufficient_balance', shortfall: 150 });
});

test("a suspended shop can't refund", async ({ shop, payment }) => {
  await shop.update({ status: 'suspended' });

  expect((await refund(shop, payment.id)).body.code).toBe('merchant_not_active');
});

test('no refund leaves while a PIN reset holds the money', async ({ world, shop, payment }) => {
  await shop.owner.post('/pin', { id: randomUUID(), pin: PIN });
  await world.db
    .updateTable('pins')
    .set({ moneyHeldUntil: new Date('2025-03-15T00:00:00Z') })
    .execute();

  expect((await refund(shop, payment.id)).body.code).toBe('money_held');
});

test("a second payment under one reference can't be refunded", async ({ world, shop, payment }) => {
  const notice = shop.notice({ rrn: payment.rrn, amount: 7_000 });
  await world.gateway.sendNotice(notice);
  const [theCase] = await world.cases();
  await withMerchantLock(world.db, shop.id, (commit, payee) =>
    creditReusedReference(commit, toPayment(notice), { theCase, payee, now: world.clock.now() }),
  );

  const { body } = await refund(shop, (await shop.transactions())[2].id);

  expect(body.code).toBe('not_refundable');
});

test('of ten refunds of one payment at once, one is made', async ({ shop, payment }) => {
  const replies = await Promise.all(Array.from({ length: 10 }, () => refund(shop, payment.id)));

  expect(tally(replies)).toEqual({ ok: 1, already_refunded: 9 });
});

test('a retry gives the first result, even while the PIN is locked', async ({ shop, payment }) => {
  const first = await refund(shop, payment.id);
  await lockPin(shop);

  expect((await refund(shop, payment.id, { id: first.body.id })).body).toEqual(first.body);
});

test("a refused refund returns the money, with the acquirer's words", async ({ world, shop, payment }) => {
  world.gateway.setNextOutcome('refund', 'refuse', 'Refund Not Allowed');

  const { body } = await refund(shop, payment.id);

  expect(body).toMatchObject({ status: 'failed', failReason: 'Refund Not Allowed' });
  expect(await shop.balance()).toBe(99_700);
});

test('a payment whose refund failed can be refunded again', async ({ world, shop, payment }) => {
  world.gateway.setNextOutcome('refund', 'refuse');
  await refund(shop, payment.id);

  expect((await refund(shop, payment.id)).body.status).toBe('completed');
});

test('a refund that was made and then timed out is completed by polling', async ({ world, shop, payment }) => {
  world.gateway.setNextOutcome('refund', 'succeed_then_timeout');
  const { id } = (await refund(shop, payment.id)).body;

  await world.advanceMinutes(1);

  expect((await shop.owner.get(`/refunds/${id}`)).body.status).toBe('completed');
});

test('"still paid", and a refusal of the second attempt, return nothing', async ({ world, shop, payment }) => {
  world.gateway.goDown();
  await refund(shop, payment.id);
  world.gateway.comeBack();
  world.gateway.setNextOutcome('refund', 'refuse');

  await world.advanceMinutes(1);

  expect(await shop.balance()).toBe(49_700);
});

test('a refund with no result after an hour is a case for the operator', async ({ world, shop, payment }) => {
  world.gateway.goDown();
  await refund(shop, payment.id);

  await world.advanceMinutes(60);

  const [{ id }] = await world.cases();
  const operator = await signInToBackOffice(world);
  expect((await operator.get(`/back-office/cases/${id}`)).text).toContain('Settle the refund');
});

test('a refund found to be made after an operator failed it becomes a case', async ({ world, shop, payment }) => {
  world.gateway.setNextOutcome('refund', 'succeed_then_timeout');
  await operatorFails(world, (await refund(shop, payment.id)).body.id);

  await world.advanceMinutes(1);

  expect(await world.cases()).toMatchObject([{ kind: 'refund_completed_after_failure' }]);
});

test('a payment found refunded after two failed refunds of it is one case', async ({ world, shop, payment }) => {
  world.gateway.goDown();
  await operatorFails(world, (await refund(shop, payment.id)).body.id);
  world.gateway.comeBack();
  world.gateway.setNextOutcome('refund', 'succeed_then_timeout');
  await operatorFails(world, (await refund(shop, payment.id)).body.id);

  await world.advanceMinutes(1);

  expect(await world.cases()).toMatchObject([{ kind: 'refund_completed_after_failure' }]);
});

test("a payment found refunded after its refund was failed can't be refunded again", async ({
  world,
  shop,
  payment,
}) => {
  world.gateway.setNextOutcome('refund', 'succeed_then_timeout');
  await operatorFails(world, (await refund(shop, payment.id)).body.id);
  await world.advanceMinutes(1);
  world.gateway.setNextOutcome('refund', 'timeout');

  const { body } = await refund(shop, payment.id);
  await world.advanceMinutes(1);

  expect(await shop.balance()).toBe(99_700);
  expect(body.code).toBe('already_refunded');
});

test('a second refund is not mistaken for the one that an operator failed', async ({ world, shop, payment }) => {
  world.gateway.goDown();
  await operatorFails(world, (await refund(shop, payment.id)).body.id);
  world.gateway.comeBack();
  await refund(shop, payment.id);

  await world.advanceMinutes(1);

  expect(await world.cases()).toEqual([]);
});

test("a second refund made just as the acquirer's word on the first arrives leaves no case", async ({
  world,
  shop,
  payment,
}) => {
  world.gateway.goDown();
  const first = (await refund(shop, payment.id)).body;
  await operatorFails(world, first.id);
  await refund(shop, payment.id);

  await recordEnding(world.services, refundChannel, first.id, { status: 'completed' });

  expect(await world.cases()).toEqual([]);
});

test('a cart paid twice keeps its goods until both payments are refunded', async ({ world }) => {
  const shop = await world.openShop({ balance: 1_000 });
  const { qrOrder } = (await shop.owner.post('/sales', qrisSale(world))).body;
  await world.gateway.pay(qrOrder);
  await world.gateway.pay({ ...qrOrder, late: true });
  const [, first, second] = await shop.transactions();

  await refund(shop, first.id);
  const [afterOne] = await goodsSold(world);
  await refund(shop, second.id);
  const [afterBoth] = await goodsSold(world);

  expect([afterOne.quantity, afterBoth.quantity]).toEqual([2, 0]);
});

test('an invoice stays paid, and shows its payment as refunded', async ({ world }) => {
  const shop = await world.openShop({ balance: 1_000 });
  const invoice = await makeInvoice(shop);
  await payByLink(world, invoice);

  await refund(shop, (await shop.transactions())[1].id);

  const { items } = (await shop.owner.get(`/invoices/${invoice.id}/payments`)).body;
  expect(items).toMatchObject([{ refund: { status: 'success' } }]);
  expect(await rereadInvoice(shop, invoice)).toMatchObject({ status: 'paid' });
});
