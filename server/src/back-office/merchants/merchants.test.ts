import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test } from '../../../../test/support/backOfficeTest';
import { asReseller } from '../../../../test/support/topups';

const nextPath = (page) => /rel="next" href="([^"]+)"/.exec(page.html)?.[1].replaceAll('&amp;', '&');
const searchFor = (operator, search) => operator.get(`/back-office/merchants?${new URLSearchParams({ search })}`);

describe('finding a merchant', () => {
  test.for([
    ['the starts of words in its name', () => 'jam KOP'],
    ['a name with punctuation', () => 'H.Jamal'],
    ['its city', () => 'depok'],
    ['its NMID', (shop) => ` ${shop.nmid.toLowerCase()} `],
    ["the acquirer's id", (shop) => shop.acquirerMerchantId],
    ["its owner's phone", (shop) => shop.owner.phone.replace('+62', '0')],
  ])('by %s', async ([, searchOf], { world, operator }) => {
    await world.openShop({ businessName: 'Kopi Lain' });
    const shop = await world.openShop({ businessName: 'Kopi H.Jamal', city: 'Depok' });

    const { text } = await searchFor(operator, searchOf(shop));

    expect(text).toContain('Kopi H.Jamal');
    expect(text).not.toContain('Kopi Lain');
  });

  test.for(["' & !(:*", '%'])('%s is only text', async (search, { operator, shop }) => {
    const { text } = await searchFor(operator, search);

    expect(text).toContain('No merchant matches');
    expect(text).not.toContain(shop.businessName);
  });

  test('the next page keeps the search, and holds the rest', async ({ world, operator }) => {
    await world.openShop({ businessName: 'Toko Lain' });
    await Promise.all(Array.from({ length: 51 }, () => world.openShop({ businessName: 'Kopi Kita' })));

    const { text } = await operator.get(nextPath(await searchFor(operator, 'kopi')));

    expect(text.match(/Kopi Kita|Toko Lain/g)).toEqual(['Kopi Kita']);
  });

  test('an unknown one is not found', async ({ operator }) => {
    expect((await operator.submit(`/back-office/merchants/${randomUUID()}/restore`)).status).toBe(404);
  });
});

describe('the ledger', () => {
  test('a payment shows as its net and its fee, with the balance after', async ({ operator, shop }) => {
    const { rrn } = await shop.paySticker(50_000);

    const { text } = await operator.get(`/back-office/merchants/${shop.id}/ledger`);

    expect(text).toContain(`${rrn} acquirer → merchant Rp49.850 Rp49.850`);
    expect(text).toContain(`${rrn} acquirer → fees Rp150 Rp49.850`);
  });

  test("money out shows the provider's reference", async ({ world, operator }) => {
    const shop = await asReseller(await world.openShop({ balance: 20_000 }));
    const { reference } = await shop.buy();

    expect((await operator.get(`/back-office/merchants/${shop.id}/ledger`)).text).toContain(reference);
  });

  test('the oldest lines are on the last page', async ({ operator, shop }) => {
    const oldest = await shop.paySticker(50_000);
    await Promise.all(Array.from({ length: 25 }, () => shop.paySticker(10_000)));

    const page = await operator.get(nextPath(await operator.get(`/back-office/merchants/${shop.id}/ledger`)));

    expect(page.text.match(/\d{12}/g)).toEqual([oldest.rrn, oldest.rrn]);
    expect(nextPath(page)).toBeUndefined();
  });
});

describe('pricing', () => {
  const setPricing = (operator, shop, fields) =>
    operator.submit(`/back-office/merchants/${shop.id}/pricing`, {
      rate: '0.3',
      freeUpTo: '0',
      withdrawalFee: '2500',
      ...fields,
    });

  test.for(['0.7', '0,70 %', '.7'])('at a rate typed as %s, 10,500 costs 74', async (rate, { operator, shop }) => {
    await setPricing(operator, shop, { rate });

    await shop.paySticker(10_500);

    expect(await shop.transactions()).toMatchObject([{ fee: 74 }]);
  });

  test.for([
    [{ rate: '30' }, 'A rate can be at most 2%'],
    [{ rate: '0.705' }, 'up to two decimals'],
    [{ withdrawalFee: '20,5' }, 'must be a whole number of rupiah'],
  ])('%j is refused with the reason, and changes nothing', async ([fields, reason], { operator, shop }) => {
    const page = await setPricing(operator, shop, fields);

    expect(page.text).toContain(reason);
    expect(await operator.auditOf(shop.id)).toEqual([]);
  });

  test('the audit log keeps the old pricing beside the new', async ({ operator, shop }) => {
    await setPricing(operator, shop, { rate: '0.57', freeUpTo: 'Rp100.000', withdrawalFee: '3.000' });

    expect(await operator.auditOf(shop.id)).toEqual([
      {
        email: operator.email,
        action: 'pricing_set',
        detail: '0.57%, free up to Rp100.000, withdrawal fee Rp3.000. It was 0.3%, withdrawal fee Rp2.500.',
      },
    ]);
  });
});

describe('suspending', () => {
  test('the owner is told the reason', async ({ operator, shop }) => {
    await operator.submit(`/back-office/merchants/${shop.id}/suspend`, { reason: 'Hubungi kami' });

    expect((await shop.owner.get('/merchant')).body).toMatchObject({
      status: 'suspended',
      statusReason: 'Hubungi kami',
    });
  });

  test('a blank reason suspends nobody', async ({ operator, shop }) => {
    await operator.submit(`/back-office/merchants/${shop.id}/suspend`, { reason: ' ' });

    expect((await shop.owner.get('/merchant')).body.status).toBe('active');
  });

  test('a restored shop is active', async ({ operator, shop }) => {
    await shop.update({ status: 'suspended' });

    await operator.submit(`/back-office/merchants/${shop.id}/restore`);

    expect((await shop.owner.get('/merchant')).body.status).toBe('active');
  });
});
