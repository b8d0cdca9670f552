import { screen } from '@testing-library/react-native';
import { openApp, phone, shop } from '../../../test/app';
import { goBack, press, see, seeLabel, type } from '../../../test/user';

const profile = { businessName: 'Warung Sederhana', category: '5812', city: 'Bandung', postalCode: '40115' };

async function save() {
  await press('Save');
  await see('Sign out');
  return (await shop.owner.get('/merchant')).body;
}

beforeEach(async () => {
  await shop.owner.put('/merchant/profile', { ...profile, taxId: '01.312.166.0-091.000' });
  await openApp();
  await press('Settings');
  await press(/Business profile/);
});

test('a new name is saved, and the sticker stays the same', async () => {
  await type('Business name', 'Kedai Baru');

  expect(await save()).toMatchObject({ businessName: 'Kedai Baru', staticQrPayload: shop.staticQrPayload });
});

test('the tax ID is shown masked, and kept when its field is left empty', async () => {
  expect(await see(/Saved as •{12}1000/)).toBeVisible();
  expect(await save()).toMatchObject({ taxId: '••••••••••••1000' });
});

test('the tax ID can be removed', async () => {
  await press('Remove the saved tax ID', 'checkbox');

  expect(await save()).toMatchObject({ taxId: null });
});

test("the owner can read the shop's rate", async () => {
  expect(await seeLabel('QRIS fee: 0.3%')).toBeVisible();
});

test('offline, saving says so and keeps what was typed', async () => {
  await type('Business name', 'Kedai Baru');
  phone.network.turnOff();

  await press('Save');

  expect(await see("You're offline")).toBeVisible();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Kedai Baru');
});

test('going back with unsaved changes asks first', async () => {
  await type('Business name', 'Kedai Baru');

  goBack();

  expect(await see('Discard your changes?')).toBeVisible();
});

test('discarding the changes leaves the screen', async () => {
  await type('Business name', 'Kedai Baru');
  goBack();

  await press('Discard');

  expect(await see('Sign out')).toBeVisible();
});
