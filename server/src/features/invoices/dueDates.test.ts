import { expect } from 'vitest';
import { askForCode, makeInvoice, payByLink, rereadInvoice } from '../../../../test/support/invoices';
import { test } from '../../../../test/support/serverTest';

const LAST_MINUTE_OF_14_MARCH = new Date('2025-03-14T23:59:00+07:00');
const MONTHLY = { type: 'reusable', recurrence: 'monthly', dueDate: '2025-01-31' };

test('a one-time invoice expires as its due date ends in Jakarta, with no due work', async ({ world, shop }) => {
  world.clock.setTo(LAST_MINUTE_OF_14_MARCH);
  const invoice = await makeInvoice(shop, { dueDate: '2025-03-14' });

  world.clock.advanceMinutes(1);

  expect([invoice.status, (await rereadInvoice(shop, invoice)).status]).toEqual(['open', 'expired']);
});

test("a code made in an invoice's last minutes ends when the invoice does", async ({ world, shop }) => {
  world.clock.setTo(LAST_MINUTE_OF_14_MARCH);

  const order = await askForCode(world, await makeInvoice(shop, { dueDate: '2025-03-14' }));

  expect(order.expiresAt).toEqual(new Date('2025-03-15T00:00:00+07:00'));
});

test('an expired invoice is listed as expired', async ({ world, shop }) => {
  const { id } = await makeInvoice(shop, { dueDate: '2025-03-14' });
  await makeInvoice(shop, { dueDate: '2025-03-15' });

  await world.advanceMinutes(24 * 60);

  expect((await shop.owner.get('/invoices?status=expired')).body.items).toMatchObject([{ id }]);
});

test('money that arrives after an invoice expired pays it, and is marked late', async ({ world, shop }) => {
  world.clock.setTo(LAST_MINUTE_OF_14_MARCH);
  const invoice = await makeInvoice(shop, { dueDate: '2025-03-14' });
  const order = await askForCode(world, invoice);
  await world.advanceMinutes(1);

  await world.gateway.pay({ ...order, late: true });

  expect(await rereadInvoice(shop, invoice)).toMatchObject({ status: 'paid' });
  expect(await shop.transactions()).toMatchObject([{ oddities: ['late'] }]);
});

test('extending an expired invoice reopens the same link', async ({ world, shop }) => {
  const { id, link } = await makeInvoice(shop, { dueDate: '2025-03-14' });
  await world.advanceMinutes(24 * 60);

  const { body } = await shop.owner.post(`/invoices/${id}/extend`, { dueDate: '2025-03-15' });

  expect(body).toMatchObject({ status: 'open', dueDate: '2025-03-15', link });
});

test("extending doesn't reopen a deactivated invoice", async ({ shop }) => {
  const { id } = await makeInvoice(shop);
  await shop.owner.post(`/invoices/${id}/deactivate`);

  const { body } = await shop.owner.post(`/invoices/${id}/extend`, { dueDate: '2025-04-01' });

  expect(body.code).toBe('invoice_not_open');
});

test.for([
  { fields: {}, dueDate: '2025-03-13', code: 'due_date_past' },
  { fields: MONTHLY, dueDate: '2025-04-01', code: 'invoice_recurs' },
])('extending is refused with $code', async ({ fields, dueDate, code }, { shop }) => {
  const { id } = await makeInvoice(shop, fields);

  expect((await shop.owner.post(`/invoices/${id}/extend`, { dueDate })).body.code).toBe(code);
});

test('an overdue reusable invoice stays open, and says how far behind it is', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop, MONTHLY);

  await world.runDueWork();

  expect(await rereadInvoice(shop, invoice)).toMatchObject({ status: 'open', periodsBehind: 2 });
});

test('each payment moves the date on from the date due, and keeps the original day', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop, MONTHLY);

  await payByLink(world, invoice);
  const afterOne = await rereadInvoice(shop, invoice);
  await payByLink(world, invoice);
  const afterTwo = await rereadInvoice(shop, invoice);

  expect([afterOne.dueDate, afterTwo.dueDate]).toEqual(['2025-02-28', '2025-03-31']);
});
