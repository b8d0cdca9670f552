import { openApp, phone, shop, world } from '../../../test/app';
import { eventually, press, see, type } from '../../../test/user';

async function openCheck() {
  await openApp();
  await press('Shop QR');
  await press('Check my sticker');
}

async function scanLookalike() {
  const lookalike = await world.openShop({ businessName: shop.businessName });
  await openCheck();
  await type('Camera', lookalike.staticQrPayload);
  return lookalike;
}

test("the shop's own sticker is recognised offline", async () => {
  await openCheck();
  phone.network.turnOff();

  await type('Camera', shop.staticQrPayload);

  expect(await see('This sticker is yours')).toBeVisible();
});

test("a sticker with the same name and another account is shown as another's", async () => {
  const lookalike = await scanLookalike();

  expect(await see('Not your sticker')).toBeVisible();
  expect(await see(lookalike.nmid)).toBeVisible();
});

test('a swapped sticker offers our poster', async () => {
  await scanLookalike();

  await press('Share my poster to print');

  await eventually(() => expect(phone.sharedImages).toHaveLength(1));
});

test('a code that holds a link is not a QRIS code', async () => {
  await openCheck();

  await type('Camera', 'https://example.com/bayar');

  expect(await see("Not a shop's QRIS code")).toBeVisible();
});

test('a camera that was refused works once it is allowed', async () => {
  phone.permissions.camera = false;
  await openCheck();
  await see(/^Allow this app/);

  phone.permissions.camera = true;
  await press('Try again');
  await type('Camera', shop.staticQrPayload);

  expect(await see('This sticker is yours')).toBeVisible();
});
