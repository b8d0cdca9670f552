import { expect } from 'vitest';
import { askForCode, INVOICE, makeInvoice } from '../../../../test/support/invoices';
import { test as serverTest } from '../../../../test/support/serverTest';

const test = serverTest.extend('draft', ({ shop }) => makeInvoice(shop, { status: 'draft' }));

test('a draft has no live link', async ({ world, draft }) => {
  const { linkToken } = await world.db.selectFrom('invoices').select('linkToken').executeTakeFirstOrThrow();

  expect(draft.link).toBeNull();
  await expect(askForCode(world, { link: `/pay/${linkToken}` })).rejects.toThrow('Not found');
});

test('editing a draft works out its total again', async ({ shop, draft }) => {
  const lines = [{ desc: 'Tumpeng', qty: 2, price: 200_000 }];

  const { body } = await shop.owner.put(`/invoices/${draft.id}`, { ...INVOICE, status: 'draft', lines });

  expect(body).toMatchObject({ status: 'draft', lines, total: 400_000 });
});

test('publishing a draft twice gives it one link', async ({ shop, draft }) => {
  const first = await shop.owner.post(`/invoices/${draft.id}/publish`);
  const second = await shop.owner.post(`/invoices/${draft.id}/publish`);

  expect(second.body).toMatchObject({ status: 'open', link: first.body.link });
});

test('an edit that publishes can be sent again after a lost reply', async ({ shop, draft }) => {
  await shop.owner.put(`/invoices/${draft.id}`, { ...INVOICE, title: 'Baru' });

  const { body } = await shop.owner.put(`/invoices/${draft.id}`, { ...INVOICE, title: 'Baru' });

  expect(body).toMatchObject({ status: 'open', title: 'Baru' });
});

test("a published invoice can't be edited", async ({ shop }) => {
  const { id } = await makeInvoice(shop);

  expect((await shop.owner.put(`/invoices/${id}`, { ...INVOICE, title: 'Baru' })).body.code).toBe('invoice_not_draft');
});

test("a published invoice can't be deleted", async ({ shop }) => {
  const { id } = await makeInvoice(shop);

  expect((await shop.owner.delete(`/invoices/${id}`)).body.code).toBe('invoice_not_draft');
});

test("a deleted draft is not listed, and can't be published", async ({ shop, draft }) => {
  await shop.owner.delete(`/invoices/${draft.id}`);

  expect((await shop.owner.get('/invoices')).body.items).toEqual([]);
  expect((await shop.owner.post(`/invoices/${draft.id}/publish`)).status).toBe(404);
});

test("a deleted draft's number is not used again", async ({ shop, draft }) => {
  await shop.owner.delete(`/invoices/${draft.id}`);

  expect(await makeInvoice(shop)).toMatchObject({ number: 'INV-0002' });
});

test("a suspended shop can't publish a draft", async ({ shop, draft }) => {
  await shop.update({ status: 'suspended' });

  expect((await shop.owner.post(`/invoices/${draft.id}/publish`)).body.code).toBe('merchant_not_active');
});
