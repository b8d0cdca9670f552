import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { INVOICE, makeInvoice } from '../../../../test/support/invoices';
import { test } from '../../../../test/support/serverTest';
import { openStream } from '../../../../test/support/stream';

test('a published invoice has a number, a total and a link with a 128-bit token', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop);

  expect(invoice).toMatchObject({ number: 'INV-0001', total: 150_000, status: 'open', usesCount: 0 });
  expect(invoice.link.replace(world.url, '')).toMatch(/^\/pay\/[0-9a-f]{32}$/);
});

test('numbers run per shop, even for invoices made at once', async ({ world, shop }) => {
  await makeInvoice(await world.openShop());

  const invoices = await Promise.all([makeInvoice(shop), makeInvoice(shop), makeInvoice(shop)]);

  expect(invoices.map(({ number }) => number).sort()).toEqual(['INV-0001', 'INV-0002', 'INV-0003']);
});

test('a retry gives the same invoice, even after it was extended', async ({ shop }) => {
  const { id } = await makeInvoice(shop, { dueDate: '2025-03-20' });
  await shop.owner.post(`/invoices/${id}/extend`, { dueDate: '2025-03-27' });

  const retried = await makeInvoice(shop, { id, dueDate: '2025-03-20' });

  expect(retried).toMatchObject({ number: 'INV-0001', dueDate: '2025-03-27' });
});

test('the same id with another title is refused', async ({ shop }) => {
  const { id } = await makeInvoice(shop);

  await expect(makeInvoice(shop, { id, title: 'Lain' })).rejects.toThrow('id_reused');
});

test.for([
  { fields: { type: 'reusable', recurrence: 'monthly' }, message: 'dueDate is required' },
  { fields: { recurrence: 'weekly', dueDate: '2025-04-01' }, message: 'recurrence is only for a reusable invoice' },
  { fields: { maxUses: 2 }, message: 'maxUses is only for a reusable invoice' },
  { fields: { lines: [{ desc: 'Gratis', qty: 1, price: 0 }] }, message: 'lines is too small' },
  {
    fields: { lines: [{ desc: 'Mahal', qty: 2, price: 9_999_999_999_999 }] },
    message: 'lines has more than 13 digits',
  },
  { fields: { dueDate: '0000-01-01' }, message: 'dueDate must be a day between 2000 and 2099' },
  { fields: { dueDate: '2025-03-13' }, message: 'The due date has passed' },
])('an invoice is refused with $message', async ({ fields, message }, { shop }) => {
  const { body } = await shop.owner.post('/invoices', { id: randomUUID(), ...INVOICE, ...fields });

  expect(body.message).toBe(message);
});

test('a total above the national cap is accepted', async ({ shop }) => {
  const invoice = await makeInvoice(shop, { lines: [{ desc: 'Katering', qty: 1, price: 10_000_001 }] });

  expect(invoice.status).toBe('open');
});

test("a suspended shop can't make an invoice", async ({ shop }) => {
  await shop.update({ status: 'suspended' });

  await expect(makeInvoice(shop)).rejects.toThrow('merchant_not_active');
});

test("a cashier's stream skips invoices' events", async ({ world, shop }) => {
  const cashier = await shop.addCashier();
  await makeInvoice(shop, { status: 'draft' });

  const stream = await openStream(world.url, cashier.token, 0);

  expect(stream.messages[0]).toMatchObject({ events: [], cursor: 1 });
});
