import { toBuffer } from 'qrcode';
import { expect } from 'vitest';
import { openPage } from '../support/browser';
import { test } from '../support/simulatorTest';

const section = (page, name) => page.getByRole('region', { name });
const pressPay = (page, name) => section(page, name).getByRole('button', { name: 'Pay', exact: true }).click();

test('a sign-in code appears on the open page', async ({ simulator, world }) => {
  const page = await openPage(simulator.url);

  await world.otpSender.send('+6281234567890', '024680');

  await expect.poll(() => section(page, 'Sign-in codes').innerText()).toContain('024680');
});

test('a new code appears on the open page, and one press pays it', async ({ simulator, shop }) => {
  const page = await openPage(simulator.url);
  const order = await shop.createOrder(25_000);

  await pressPay(page, 'Pay a code');

  await expect.poll(() => shop.order(order.id)).toMatchObject({ status: 'paid' });
});

test('a sticker is paid from a picture of it', async ({ simulator, shop }) => {
  const page = await openPage(simulator.url);
  const picture = { name: 'sticker.png', mimeType: 'image/png', buffer: await toBuffer(shop.staticQrPayload) };

  await page.getByLabel('Picture').setInputFiles(picture);
  await page.getByText('The code was read').waitFor();
  await page.getByLabel('Amount, if the code has none').fill('50.000');
  await pressPay(page, 'Scan or paste');

  await expect.poll(() => shop.balance()).toBe(49_850);
});

test('a declined payment shows its reason', async ({ simulator }) => {
  const page = await openPage(simulator.url);

  await page.getByLabel('Payload').fill('Nasi goreng');
  await pressPay(page, 'Scan or paste');

  await expect.poll(() => page.getByRole('status').innerText()).toBe('This is not a QRIS code');
});
