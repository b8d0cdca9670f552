import { expect } from 'vitest';
import { makeInvoice, payByLink } from '../../../../test/support/invoices';
import { test } from '../../../../test/support/serverTest';

test('invoices come newest first, in pages of 50', async ({ shop }) => {
  await Promise.all(Array.from({ length: 51 }, () => makeInvoice(shop)));

  const first = await shop.owner.get('/invoices');
  const second = await shop.owner.get(`/invoices?cursor=${first.body.nextCursor}`);

  expect(first.body.items[0].number).toBe('INV-0051');
  expect(second.body).toMatchObject({ items: [{ number: 'INV-0001' }], nextCursor: null });
});

test("an invoice's payments are its own, in pages of 50", async ({ world, shop }) => {
  await payByLink(world, await makeInvoice(shop));
  const invoice = await makeInvoice(shop, { type: 'reusable' });
  const oldest = await payByLink(world, invoice);
  await Promise.all(Array.from({ length: 50 }, () => payByLink(world, invoice)));

  const first = await shop.owner.get(`/invoices/${invoice.id}/payments`);
  const second = await shop.owner.get(`/invoices/${invoice.id}/payments?cursor=${first.body.nextCursor}`);

  expect(second.body).toMatchObject({ items: [{ rrn: oldest.rrn }], nextCursor: null });
});
