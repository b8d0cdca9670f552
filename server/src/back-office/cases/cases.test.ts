import { describe, expect } from 'vitest';
import { signInToBackOffice } from '../../../../test/support/backOffice';
import { openFirstCase } from '../../../../test/support/cases';
import { test } from '../../../../test/support/serverTest';
import type { Shop } from '../../../../test/support/shop';
import type { World } from '../../../../test/support/world';
import { recordPayments } from '../../features/payments/recordPayments';

const UNKNOWN_NMID = 'ID1099999999999';

test('open cases are listed oldest first', async ({ world, shop }) => {
  await world.gateway.sendNotice(shop.notice({ nmid: UNKNOWN_NMID, amount: 20_000 }));
  await world.gateway.sendNotice(shop.notice({ nmid: UNKNOWN_NMID, amount: 10_000 }));
  const operator = await signInToBackOffice(world);

  const page = await operator.get('/back-office/cases');

  expect(page.text.match(/Rp[\d.]+/g)).toEqual(['Rp20.000', 'Rp10.000']);
});

describe('a payment for an unknown NMID', () => {
  const withCase = test
    .extend('notice', ({ shop }) => shop.notice({ nmid: UNKNOWN_NMID }))
    .extend('operator', async ({ world, notice }) => {
      await world.gateway.sendNotice(notice);
      return openFirstCase(world);
    });

  withCase("is credited at the merchant's rate", async ({ shop, operator }) => {
    const page = await operator.credit(shop);

    expect(page.text).toContain('Credited Rp50.000 to Warung Sederhana');
    expect(await shop.balance()).toBe(49_850);
  });

  withCase(
    'is credited once when two operators name different merchants at once',
    async ({ world, shop, operator }) => {
      const [neighbour, colleague] = [await world.openShop(), await openFirstCase(world)];

      await Promise.all([operator.credit(shop), colleague.credit(neighbour)]);

      expect((await shop.balance()) + (await neighbour.balance())).toBe(49_850);
    },
  );

  withCase(
    'changes nothing when its notice comes again after the credit',
    async ({ world, shop, notice, operator }) => {
      await operator.credit(shop);

      await world.gateway.sendNotice(notice);

      expect(await shop.balance()).toBe(49_850);
      expect(await world.cases()).toHaveLength(1);
    },
  );

  withCase('counts on the day that it was paid, not the day of the credit', async ({ world, shop, notice }) => {
    await world.gateway.sendNotice(notice);
    await world.advanceMinutes(3 * 24 * 60);

    await (await openFirstCase(world)).credit(shop);

    expect(await shop.transactions()).toMatchObject([{ createdAt: new Date(notice.paidAt) }]);
  });

  withCase("is not credited when the name isn't that NMID's", async ({ shop, operator }) => {
    const page = await operator.credit(shop, { businessName: 'Toko Lain' });

    expect(page.text).toContain('That NMID belongs to Warung Sederhana');
    expect(await shop.balance()).toBe(0);
  });

  withCase('takes an NMID and a name however they are spaced or cased', async ({ shop, operator }) => {
    await operator.credit(shop, { nmid: ` ${shop.nmid.replace('ID', 'id ')}`, businessName: 'WARUNG  SEDERHANA' });

    expect(await shop.balance()).toBe(49_850);
  });

  withCase("can't be credited once it is closed", async ({ shop, operator }) => {
    await operator.close('Returned to the payer');

    const page = await operator.credit(shop);

    expect(page.text).toContain('This case is closed already');
    expect(await shop.balance()).toBe(0);
  });

  withCase("isn't closed without a reason", async ({ world, operator }) => {
    await operator.close(' ');

    expect(await world.cases()).toMatchObject([{ closedAt: null }]);
  });

  withCase('moves from the open cases to the closed ones', async ({ operator }) => {
    const open = await operator.close('Returned to the payer');
    const closed = await operator.get('/back-office/cases?show=closed');

    expect(open.text).toContain('Nothing needs a decision');
    expect(closed.text).toContain('Rp50.000');
  });

  withCase("appears in the merchant's audit log once credited", async ({ shop, operator }) => {
    await operator.credit(shop);

    const page = await operator.get(`/back-office/audit?merchantId=${shop.id}`);

    expect(page.text).toContain(`${operator.email} Credited a case`);
    expect(page.text).toContain('Reason: The acquirer confirmed it');
  });
});

describe("a payment for another merchant's order", () => {
  async function payNeighboursOrder(world: World, shop: Shop) {
    const neighbour = await world.openShop();
    const order = await neighbour.createOrder(25_000);
    const notice = await world.gateway.pay({ payload: order.payload, notify: false });
    await world.gateway.sendNotice({ ...notice, nmid: shop.nmid });
    return { neighbour, order, operator: await openFirstCase(world) };
  }

  test("pays the order when credited to the order's merchant", async ({ world, shop }) => {
    const { neighbour, order, operator } = await payNeighboursOrder(world, shop);

    await operator.credit(neighbour);

    expect(await neighbour.order(order.id)).toMatchObject({ status: 'paid' });
  });

  test('leaves the order open when credited to the merchant that it names', async ({ world, shop }) => {
    const { neighbour, order, operator } = await payNeighboursOrder(world, shop);

    await operator.credit(shop);

    expect(await shop.balance()).toBe(24_925);
    expect(await neighbour.order(order.id)).toMatchObject({ status: 'open' });
  });

  test('makes no second case when polling finds it after the credit', async ({ world, shop }) => {
    const { operator } = await payNeighboursOrder(world, shop);
    await operator.credit(shop);

    await world.advanceMinutes(1);

    expect(await world.cases()).toHaveLength(1);
  });
});

describe('a reference used twice', () => {
  async function reuseReference(world: World, shop: Shop) {
    const first = shop.notice({ rrn: '412300998877' });
    const second = { ...first, amount: 60_000 };
    await world.gateway.sendNotice(first);
    await world.gateway.sendNotice(second);
    return { second, operator: await openFirstCase(world) };
  }

  test('shows the earlier payment', async ({ world, shop }) => {
    const { operator } = await reuseReference(world, shop);

    expect((await operator.view()).text).toContain('Rp50.000 on 14 Mar 2025, 10:00 WIB');
  });

  test('makes no second case when another source leaves out its time', async ({ world, shop }) => {
    const { operator } = await reuseReference(world, shop);
    await operator.credit(shop);
    const [{ details }] = await world.cases();

    await recordPayments(world.services, [{ ...details, paidAt: null }]);

    expect(await world.cases()).toHaveLength(1);
  });

  test('shows the other cases with that reference', async ({ world, shop }) => {
    const { second, operator } = await reuseReference(world, shop);

    await world.gateway.sendNotice({ ...second, amount: 70_000 });

    expect((await operator.view()).text).toContain('Rp70.000');
  });

  test('is credited once, under the RRN that the payer sees', async ({ world, shop }) => {
    const { second, operator } = await reuseReference(world, shop);

    await operator.credit(shop);
    await world.gateway.sendNotice(second);

    expect(await shop.transactions()).toMatchObject([{ gross: 50_000 }, { gross: 60_000, rrn: '412300998877' }]);
  });
});

describe('an unreadable notice', () => {
  test('is credited as typed, and counts once when a readable notice follows', async ({ world, shop }) => {
    const notice = shop.notice();
    await world.gateway.sendNotice({ ...notice, amount: 'lima puluh ribu' });

    await (await openFirstCase(world)).credit(shop, { reference: notice.rrn, amount: 'Rp 50.000' });
    expect(await shop.balance()).toBe(49_850);

    await world.gateway.sendNotice(notice);
    expect(await shop.balance()).toBe(49_850);
  });

  test('counts once when its reference was pasted with spaces and invisible marks', async ({ world, shop }) => {
    const notice = shop.notice({ rrn: '412300998877' });
    await world.gateway.sendNotice({ ...notice, amount: 'lima puluh ribu' });

    await (await openFirstCase(world)).credit(shop, { reference: '\u200e4123 0099 8877', amount: '50000' });
    await world.gateway.sendNotice(notice);

    expect(await shop.balance()).toBe(49_850);
  });

  test.for(['412300998878', '41230099887'])(
    'is not credited under the mistyped reference %s',
    async (reference, { world, shop }) => {
      await world.gateway.sendNotice(shop.notice({ rrn: '412300998877', amount: 'lima puluh ribu' }));

      const page = await (await openFirstCase(world)).credit(shop, { reference, amount: '50000' });

      expect(page.text).toContain("The notice doesn't hold this reference");
      expect(await shop.balance()).toBe(0);
    },
  );

  test('that lacks its reference is credited under the one that the acquirer gave', async ({ world, shop }) => {
    await world.gateway.sendNotice(shop.notice({ rrn: undefined }));

    await (
      await openFirstCase(world)
    ).credit(shop, { reference: '412300998877', amount: '50000', isNotInNotice: 'on' });

    expect(await shop.balance()).toBe(49_850);
  });

  test('pays the order that it names', async ({ world, shop }) => {
    const order = await shop.createOrder(25_000);
    const notice = await world.gateway.pay({ payload: order.payload, notify: false });
    await world.gateway.sendNotice({ ...notice, amount: 'dua puluh lima ribu' });

    await (await openFirstCase(world)).credit(shop, { reference: notice.rrn, amount: '25000' });

    expect(await shop.order(order.id)).toMatchObject({ status: 'paid' });
  });

  test('is not credited when its payment has since been recorded', async ({ world, shop }) => {
    const notice = shop.notice();
    await world.gateway.sendNotice({ ...notice, amount: 'lima puluh ribu' });
    await world.gateway.sendNotice(notice);

    const page = await (await openFirstCase(world)).credit(shop, { reference: notice.rrn, amount: '50000' });

    expect(page.text).toContain('A payment with this reference is recorded already');
    expect(await shop.balance()).toBe(49_850);
  });
});
