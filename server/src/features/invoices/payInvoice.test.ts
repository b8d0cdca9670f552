import { expect } from 'vitest';
import { askForCode, makeInvoice, payByLink, rereadInvoice } from '../../../../test/support/invoices';
import { test } from '../../../../test/support/serverTest';

test("a payment makes one invoice_in row, at the shop's rate", async ({ world, shop }) => {
  const invoice = await makeInvoice(shop);

  await payByLink(world, invoice);

  expect(await shop.transactions()).toMatchObject([
    { type: 'invoice_in', gross: 150_000, fee: 450, sourceId: invoice.id, note: 'INV-0001 Nasi kotak rapat' },
  ]);
});

test('a one-time invoice that is paid stays paid when deactivated', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop);
  await payByLink(world, invoice);

  const { body } = await shop.owner.post(`/invoices/${invoice.id}/deactivate`);

  expect(body).toMatchObject({ status: 'paid', usesCount: 1 });
});

test('an underpayment leaves the invoice open', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop);

  await world.gateway.pay({ ...(await askForCode(world, invoice)), amount: 149_999 });

  expect(await rereadInvoice(shop, invoice)).toMatchObject({ status: 'open', usesCount: 0 });
});

test('one code paid twice is one use', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop, { type: 'reusable' });
  const order = await askForCode(world, invoice);

  await world.gateway.pay(order);
  await world.gateway.pay({ ...order, late: true });

  expect(await rereadInvoice(shop, invoice)).toMatchObject({ usesCount: 1 });
});

test("the last use withdraws the other payers' codes", async ({ world, shop }) => {
  const invoice = await makeInvoice(shop, { type: 'reusable', maxUses: 1 });
  const slowerPayers = await askForCode(world, invoice);

  await payByLink(world, invoice);
  await world.runDueWork();

  expect(await shop.order(slowerPayers.id)).toMatchObject({ status: 'cancelled', confirmedUnpaid: true });
});

test('money for a deactivated invoice is credited as an extra payment, and is no use', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop);
  const order = await askForCode(world, invoice);
  await shop.owner.post(`/invoices/${invoice.id}/deactivate`);

  await world.gateway.pay({ ...order, late: true });

  expect(await shop.transactions()).toMatchObject([{ net: 149_550, oddities: ['extra'] }]);
  expect(await rereadInvoice(shop, invoice)).toMatchObject({ status: 'inactive', usesCount: 0 });
});

test('too little money for a deactivated invoice is marked as underpaid too', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop);
  const order = await askForCode(world, invoice);
  await shop.owner.post(`/invoices/${invoice.id}/deactivate`);

  await world.gateway.pay({ ...order, amount: 1_000, late: true });

  expect(await shop.transactions()).toMatchObject([{ oddities: ['extra', 'underpaid'] }]);
});

test('when ten payers race for two uses, two count and all the money is recorded', async ({ world, shop }) => {
  const invoice = await makeInvoice(shop, { type: 'reusable', maxUses: 2 });
  const orders = await Promise.all(Array.from({ length: 10 }, () => askForCode(world, invoice)));

  await Promise.all(orders.map((order) => world.gateway.pay(order)));

  const extras = (await shop.transactions()).filter(({ oddities }) => oddities.includes('extra'));
  expect(await rereadInvoice(shop, invoice)).toMatchObject({ status: 'inactive', usesCount: 2 });
  expect(extras).toHaveLength(8);
  expect(await shop.balance()).toBe(10 * 149_550);
});
