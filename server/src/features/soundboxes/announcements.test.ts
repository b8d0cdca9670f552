import { describe, expect } from 'vitest';
import { makeInvoice, payByLink } from '../../../../test/support/invoices';
import { cashSale } from '../../../../test/support/sales';
import { test } from '../../../../test/support/serverTest';
import { linkNewSoundbox, soundboxesOf, switchOnSoundbox } from '../../../../test/support/soundboxes';

const LAST = 1_234;
const amountsHeard = (device) => device.heard.map(({ amount }) => amount);

/** Announcements come in order, so once one more payment is heard, nothing earlier is still to come. */
async function allHeardBy(device, shop) {
  await shop.paySticker(LAST);
  await expect.poll(() => amountsHeard(device)).toContain(LAST);
  return amountsHeard(device).filter((amount) => amount !== LAST);
}

describe('a soundbox announces', () => {
  test("a payment's gross amount, in words", async ({ world, shop }) => {
    const device = await switchOnSoundbox(world, shop);

    await shop.paySticker(50_000);

    const words = 'Pembayaran QRIS sebesar lima puluh ribu rupiah berhasil diterima.';
    await expect.poll(() => device.heard).toMatchObject([{ kind: 'payment', amount: 50_000, words }]);
  });

  test("an invoice's payment", async ({ world, shop }) => {
    const device = await switchOnSoundbox(world, shop);

    await payByLink(world, await makeInvoice(shop));

    expect(await allHeardBy(device, shop)).toEqual([150_000]);
  });

  test('each of 20 payments that arrive together, once', async ({ world, shop }) => {
    const device = await switchOnSoundbox(world, shop);
    const amounts = Array.from({ length: 20 }, (_, index) => 10_000 + index);

    await Promise.all(amounts.map((amount) => shop.paySticker(amount)));

    expect((await allHeardBy(device, shop)).sort()).toEqual(amounts);
  });

  test('an old payment as an earlier one', async ({ world, shop }) => {
    const device = await switchOnSoundbox(world, shop);

    await world.gateway.sendNotice(shop.notice({ paidAt: '2025-03-14T09:54:00+07:00' }));

    await expect.poll(() => device.heard[0]?.words).toMatch(/^Pembayaran sebelumnya/);
  });

  test('an underpayment as one', async ({ world, shop }) => {
    const device = await switchOnSoundbox(world, shop);

    await world.gateway.pay({ ...(await shop.createOrder(25_000)), amount: 20_000 });

    await expect.poll(() => device.heard[0]?.words).toBe('Kurang bayar. Baru diterima dua puluh ribu rupiah.');
  });

  test('a test, alone, in words that are nothing like a payment', async ({ world, shop }) => {
    const [device, other] = [await switchOnSoundbox(world, shop), await switchOnSoundbox(world, shop)];

    await shop.owner.post(`/soundboxes/${device.id}/test`);

    await expect.poll(() => device.heard).toMatchObject([{ kind: 'test', amount: null }]);
    expect(device.heard[0].words).not.toMatch(/rupiah|bayar|diterima|berhasil/i);
    expect(await allHeardBy(other, shop)).toEqual([]);
  });
});

describe('a soundbox is silent about', () => {
  test('cash', async ({ world, shop }) => {
    const device = await switchOnSoundbox(world, shop);

    expect((await shop.owner.post('/sales', cashSale(world))).status).toBe(200);

    expect(await allHeardBy(device, shop)).toEqual([]);
  });

  test('a repeated notice', async ({ world, shop }) => {
    const device = await switchOnSoundbox(world, shop);

    await world.gateway.sendNotice(await shop.paySticker(50_000));

    expect(await allHeardBy(device, shop)).toEqual([50_000]);
  });

  test("its former shop's payments, and its new shop's from before it was linked", async ({ world, shop }) => {
    const device = await switchOnSoundbox(world, shop);
    const newShop = await world.openShop({ balance: 10_000 });

    await shop.owner.delete(`/soundboxes/${device.id}`);
    await newShop.owner.post('/soundboxes', { serial: device.serial });
    await shop.paySticker(50_000);

    expect(await allHeardBy(device, newShop)).toEqual([]);
  });
});

describe('an announcement', () => {
  test('is sent again, under the same id, until it is acknowledged', async ({ world, shop }) => {
    const device = await switchOnSoundbox(world, shop, { acknowledges: false });
    await shop.paySticker(50_000);
    await expect.poll(() => device.heard).toHaveLength(1);

    await world.advanceMinutes(0.1);

    await expect.poll(() => device.heard).toEqual([device.heard[0], device.heard[0]]);
  });

  test('waits two minutes for a soundbox that is offline, and no longer', async ({ world, shop }) => {
    const soundbox = await linkNewSoundbox(world, shop);
    await shop.paySticker(10_000);
    await world.advanceMinutes(0.5);
    await shop.paySticker(20_000);
    await world.advanceMinutes(1.5);

    const device = await world.soundboxChannel.connect(soundbox);

    expect(await allHeardBy(device, shop)).toEqual([20_000]);
  });

  test('that was acknowledged is not repeated after a reconnection', async ({ world, shop }) => {
    const device = await switchOnSoundbox(world, shop);
    await shop.paySticker(50_000);
    await expect.poll(() => device.heard).toHaveLength(1);
    device.disconnect();
    await expect.poll(() => soundboxesOf(shop)).toMatchObject([{ online: false }]);

    expect(await allHeardBy(await world.soundboxChannel.connect(device), shop)).toEqual([]);
  });
});
