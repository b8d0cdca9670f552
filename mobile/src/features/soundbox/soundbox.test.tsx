import { linkNewSoundbox, newSoundbox, switchOnSoundbox } from '../../../../test/support/soundboxes';
import { openApp, shop, world } from '../../../test/app';
import { eventually, press, see, type } from '../../../test/user';

async function openSoundbox() {
  await openApp();
  await press('Settings');
  await press(/^Soundbox/);
}

async function link(serial: string) {
  await openSoundbox();
  await press('Link a soundbox');
  await type('Serial number', serial);
  await press('Link');
}

test('a soundbox is linked by its serial, however that is typed', async () => {
  const { serial } = await newSoundbox(world);

  await link(serial.toLowerCase().replaceAll('-', ' '));

  expect(await see(serial)).toBeVisible();
});

test('an unknown serial is refused', async () => {
  await link('7K2M-9XQD-4HTB');

  expect(await see(/^No soundbox has this serial/)).toBeVisible();
});

test("another shop's soundbox is refused", async () => {
  const { serial } = await linkNewSoundbox(world, await world.openShop());

  await link(serial);

  expect(await see(/linked to another shop/)).toBeVisible();
});

test('a soundbox that is switched off turns to Offline while the screen is open', async () => {
  const soundbox = await switchOnSoundbox(world, shop);
  await openSoundbox();
  await see('Online');

  await soundbox.disconnect();

  expect(await see('Offline')).toBeVisible();
});

test('Test makes the soundbox speak', async () => {
  const soundbox = await switchOnSoundbox(world, shop);
  await openSoundbox();

  await press('Test');

  await eventually(() => expect(soundbox.heard).toHaveLength(1));
});

test('testing an offline soundbox says what to check', async () => {
  await linkNewSoundbox(world, shop);
  await openSoundbox();

  await press('Test');

  expect(await see(/Check its power and signal/)).toBeVisible();
});

test('an unlinked soundbox leaves the list', async () => {
  await linkNewSoundbox(world, shop);
  await openSoundbox();

  await press('Unlink');
  await press('Yes, unlink');

  expect(await see('No soundbox linked')).toBeVisible();
});
