import { screen, within } from '@testing-library/react-native';
import { openApp, phone, restartApp, shop, world } from '../../../test/app';
import { operator } from '../../../test/operator';
import { scan, scanScreen } from '../../../test/scan';
import { eventually, press, see } from '../../../test/user';
import { Poster } from './Poster';

async function openStaticQr() {
  await openApp();
  await press('Shop QR');
}

test("an independent decoder reads the drawn code back to the shop's payload", async () => {
  await openStaticQr();

  expect(await scanScreen()).toBe(shop.staticQrPayload);
});

test("the poster carries the code, the NMID and the payload's name, even after the profile's has changed", async () => {
  await shop.update({ businessName: 'Kedai Baru' });

  await openStaticQr();
  await see('Save to gallery');

  const poster = within(screen.UNSAFE_getByType(Poster));
  const outOfSight = { includeHiddenElements: true };
  expect(poster.getByText(/^Warung Sederhana$/i, outOfSight)).toBeOnTheScreen();
  expect(poster.getByText(`NMID: ${shop.nmid}`, outOfSight)).toBeOnTheScreen();
  expect(scan(poster.getByLabelText('QRIS code', outOfSight))).toBe(shop.staticQrPayload);
});

test('a payment appears under the code', async () => {
  await openStaticQr();

  await world.gateway.pay({ payload: await scanScreen(), amount: 18_000 });

  expect(await see('Rp18.000')).toBeVisible();
  expect(screen.getByText('Latest payments')).toBeVisible();
});

test('Save puts one picture in the gallery, and says so', async () => {
  await openStaticQr();

  await press('Save to gallery');

  await eventually(() => expect(phone.toasts).toEqual(['Saved to gallery']));
  expect(phone.savedImages).toHaveLength(1);
  expect(phone.sharedImages).toEqual([]);
});

test('Save falls back to sharing when the gallery is denied', async () => {
  phone.permissions.gallery = false;
  await openStaticQr();

  await press('Save to gallery');

  await eventually(() => expect(phone.sharedImages).toHaveLength(1));
  expect(phone.savedImages).toEqual([]);
});

test('a save that fails is shown', async () => {
  phone.gallery.save = () => Promise.reject(new Error('No space left on device'));
  await openStaticQr();

  await press('Save to gallery');

  expect(await see('Something went wrong. Try again.')).toBeVisible();
  expect(phone.toasts).toEqual([]);
});

test('Share hands a picture to the share sheet', async () => {
  await openStaticQr();

  await press('Share image');

  await eventually(() => expect(phone.sharedImages).toHaveLength(1));
});

test("offline, the code shows from the cache, with a warning that payments can't be confirmed", async () => {
  await openApp();
  phone.network.turnOff();
  restartApp();

  await press('Shop QR');

  expect(await scanScreen()).toBe(shop.staticQrPayload);
  expect(await see(/Payments can't be confirmed now/)).toBeVisible();
});

test('the screen stays awake only while the code is in view', async () => {
  await openStaticQr();
  await eventually(() => expect(phone.isKeptAwake).toBe(true));

  await press('Enter an amount');

  await eventually(() => expect(phone.isKeptAwake).toBe(false));
});

test('a suspension takes away the code and its tab, with an explanation', async () => {
  await openStaticQr();

  await operator.suspend(shop.id, 'Surcharges were reported');

  expect(await see(/Your shop is suspended/)).toBeVisible();
  expect(screen.queryByText('QR')).not.toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'QRIS code' })).not.toBeOnTheScreen();
});
