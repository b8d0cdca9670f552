import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { askForCode, makeInvoice, payByLink } from '../../../../test/support/invoices';
import { test } from '../../../../test/support/serverTest';

test('twenty payers opening a one-time invoice at once get one code', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop);

  const orders = await Promise.all(Array.from({ length: 20 }, () => askForCode(world, invoice)));

  expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
});

test('a one-time invoice gives a new code when the last has run out', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop);
  const first = await askForCode(world, invoice);

  world.clock.advanceMinutes(15);

  expect((await askForCode(world, invoice)).payload).not.toBe(first.payload);
});

test('each payer of a reusable invoice gets their own code', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop, { type: 'reusable' });

  const [first, second] = await Promise.all([askForCode(world, invoice), askForCode(world, invoice)]);

  expect(first.payload).not.toBe(second.payload);
});

test('a double tap on Pay makes one code', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop, { type: 'reusable' });
  const id = randomUUID();

  await Promise.all([askForCode(world, invoice, id), askForCode(world, invoice, id)]);

  expect(await world.db.selectFrom('qrOrders').select('id').execute()).toEqual([{ id }]);
});

test("a payer who names an order that isn't the invoice's doesn't get it", async ({ world, shop }) => {
  const { id } = await shop.createOrder(1_000);

  await expect(askForCode(world, await makeInvoice(shop), id)).rejects.toMatchObject({ code: 'id_reused' });
});

test('a paid invoice gives no code', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop);
  await payByLink(world, invoice);

  await expect(askForCode(world, invoice)).rejects.toMatchObject({ code: 'invoice_not_open' });
});

test("a suspended shop's invoice gives no code", async ({ world, shop }) => {
  const invoice = await makeInvoice(shop);
  await shop.update({ status: 'suspended' });

  await expect(askForCode(world, invoice)).rejects.toMatchObject({ code: 'merchant_not_active' });
});

test('an invoice has at most 1,000 live codes', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop, { type: 'reusable' });
  await askForCode(world, invoice);
  const copied = sql`merchant_id, acquirer_merchant_id, invoice_id, amount, status, expires_at, created_by, created_at`;
  await sql`
    insert into qr_orders (id, reference, ${copied})
    select gen_random_uuid(), copy, ${copied} from qr_orders, generate_series(1, 999) as copy`.execute(world.db);

  await expect(askForCode(world, invoice)).rejects.toMatchObject({ code: 'too_many_requests' });
});
