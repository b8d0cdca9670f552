import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { openPage } from '../support/browser';
import { decodeQr } from '../support/decodeQr';
import { makeInvoice } from '../support/invoices';
import { openCode, payShownCode, waitForPaid } from '../support/payPage';
import { test } from '../support/serverTest';

/** Headless Chromium never hides a page, so the page is told what a phone would tell it. */
function setHidden(page, hidden) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}

test('the saved image pays the invoice, and the page becomes its receipt', async ({ world, shop }) => {
  const page = await openCode(await makeInvoice(shop));
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByText('Save QR image').click()]);

  const { rrn } = await world.gateway.pay({ payload: decodeQr(await readFile(await download.path())) });

  await waitForPaid(page);
  expect(await page.getByRole('main').innerText()).toContain(rrn);
});

test('the page turns to Paid on return from a minute in the banking app', async ({ world, shop }) => {
  const page = await openCode(await makeInvoice(shop));
  await page.clock.install();
  await page.reload({ waitUntil: 'networkidle' });

  await setHidden(page, true);
  await page.clock.runFor(60_000);
  await payShownCode(world, page);
  await setHidden(page, false);

  await expect.poll(() => page.getByRole('heading', { level: 1 }).innerText()).toBe('Paid');
});

test('the page turns to Paid after a gap in the signal', async ({ world, shop }) => {
  const page = await openCode(await makeInvoice(shop));
  await Promise.all([page.waitForEvent('requestfailed'), page.context().setOffline(true)]);

  await payShownCode(world, page);
  await page.context().setOffline(false);

  await waitForPaid(page);
  expect(await page.getByRole('img').count()).toBe(0);
});

test("the countdown follows the server's clock", async ({ world, shop }) => {
  const page = await openCode(await makeInvoice(shop));

  world.clock.advanceMinutes(10);

  await expect.poll(() => page.getByRole('timer').innerText()).toMatch(/^4:\d\d left$/);
});

test('without JavaScript, a payer can pay and get the receipt', async ({ world, shop }) => {
  const page = await openCode(await makeInvoice(shop), { javaScriptEnabled: false });
  await payShownCode(world, page);

  await page.getByRole('link', { name: 'Check status' }).click();

  await expect.poll(() => page.getByRole('heading', { level: 1 }).innerText()).toBe('Paid');
});

test('a chosen language lasts through Pay', async ({ shop }) => {
  const page = await openPage((await makeInvoice(shop)).link);

  await page.getByRole('link', { name: 'Indonesia' }).click();
  await page.getByRole('button', { name: 'Bayar Rp150.000' }).click();

  await expect.poll(() => page.getByRole('main').innerText()).toContain('Simpan gambar QR');
});

test("a merchant's markup stays text", async ({ shop }) => {
  const title = '"><img src=x> </title><i>Kue</i>';

  const page = await openPage((await makeInvoice(shop, { title })).link);

  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(title);
  expect(await page.locator('img, i').count()).toBe(0);
});

test('the longest invoice, its code and all that they load are under 30 KB', async ({ world, shop }) => {
  const lines = Array.from({ length: 200 }, (_, index) => ({
    desc: `Nasi kotak ayam bakar ${index}`,
    qty: index + 1,
    price: 25_000,
  }));
  const invoice = await makeInvoice(shop, { lines });
  const page = await openCode(invoice);

  const loaded = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  let bytes = 0;
  for (const url of new Set([invoice.link, page.url(), ...loaded])) {
    bytes += (await world.server.http.inject({ url, headers: { 'accept-encoding': 'gzip' } })).rawPayload.length;
  }

  expect(bytes).toBeLessThan(30_000);
});
