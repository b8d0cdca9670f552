import { expect } from 'vitest';
import { askForCode, makeInvoice, payByLink } from '../../../../test/support/invoices';
import { test } from '../../../../test/support/serverTest';
import type { Shop } from '../../../../test/support/shop';
import type { World } from '../../../../test/support/world';

const customerContact = 'pelanggan@example.com';

async function sentMail(world: World) {
  await world.runDueWork();
  return world.mailer.inbox();
}

function haveSentToday(world: World, shop: Shop, count: number) {
  return world.db.insertInto('invoiceMailCounts').values({ merchantId: shop.id, day: '2025-03-14', count }).execute();
}

test('a published invoice is mailed, with its link', async ({ world, shop }) => {
  const { link } = await makeInvoice(shop, { customerContact });

  expect(await sentMail(world)).toMatchObject([
    { to: customerContact, subject: 'Tagihan INV-0001 dari Warung Sederhana', text: expect.stringContaining(link) },
  ]);
});

test("mail is in the language of the owner's app", async ({ world, shop }) => {
  await makeInvoice(shop, { customerContact, language: 'en' });

  expect(await sentMail(world)).toMatchObject([{ subject: 'Invoice INV-0001 from Warung Sederhana' }]);
});

test('a draft is not mailed', async ({ world, shop }) => {
  await makeInvoice(shop, { customerContact, status: 'draft' });

  expect(await sentMail(world)).toEqual([]);
});

test('publishing twice mails once', async ({ world, shop }) => {
  const { id } = await makeInvoice(shop, { customerContact, status: 'draft' });

  await shop.owner.post(`/invoices/${id}/publish`);
  await shop.owner.post(`/invoices/${id}/publish`);

  expect(await sentMail(world)).toHaveLength(1);
});

test.for(['0812 3456 7890', 'a@example.com, b@example.com'])(
  '"%s" is not an address to mail',
  async (contact, { world, shop }) => {
    await makeInvoice(shop, { customerContact: contact });

    expect(await sentMail(world)).toEqual([]);
  },
);

test('a payment is answered with one receipt, though its notice repeats', async ({ world, shop }) => {
  const notice = await payByLink(world, await makeInvoice(shop, { customerContact }));
  await world.gateway.sendNotice(notice);

  const receipts = (await sentMail(world)).filter(({ subject }) => subject.startsWith('Struk'));

  expect(receipts).toMatchObject([{ text: expect.stringContaining('Dibayar: Rp150.000') }]);
});

test("a second payment's receipt says that it wasn't owed", async ({ world, shop }) => {
  const { payload } = await askForCode(world, await makeInvoice(shop, { customerContact, language: 'en' }));
  await world.gateway.pay({ payload });

  await world.gateway.pay({ payload, late: true });

  expect((await sentMail(world)).filter(({ text }) => text.includes('was not owed'))).toHaveLength(1);
});

test("a part payment's receipt says that the invoice is still unpaid", async ({ world, shop }) => {
  const { payload } = await askForCode(world, await makeInvoice(shop, { customerContact, language: 'en' }));

  await world.gateway.pay({ payload, amount: 100_000 });

  expect((await sentMail(world)).filter(({ text }) => text.includes('still unpaid'))).toHaveLength(1);
});

test("a shop's 201st mail of a day is not sent, and the invoice says so", async ({ world, shop }) => {
  await haveSentToday(world, shop, 199);

  const invoices = [await makeInvoice(shop, { customerContact }), await makeInvoice(shop, { customerContact })];

  expect(invoices).toMatchObject([{ mailStatus: 'queued' }, { status: 'open', mailStatus: 'over_limit' }]);
  expect(await sentMail(world)).toHaveLength(1);
});

test('the limit starts again the next day', async ({ world, shop }) => {
  await haveSentToday(world, shop, 200);

  world.clock.advanceMinutes(24 * 60);

  expect(await makeInvoice(shop, { customerContact })).toMatchObject({ mailStatus: 'queued' });
});
