import { expect } from 'vitest';
import { test as backOfficeTest } from '../../../../test/support/backOfficeTest';
import { newSoundbox } from '../../../../test/support/soundboxes';

const test = backOfficeTest.extend('device', async ({ operator }) =>
  credentialsOn(await operator.submit('/back-office/soundboxes')),
);

function credentialsOn({ text }: { text: string }) {
  const [, serial, secret] = /(\S+) is re.+shown again: (\S+)/.exec(text);
  return { serial, secret };
}

test('a registered device links by its serial and connects with its secret', async ({
  world,
  shop,
  operator,
  device,
}) => {
  await shop.owner.post('/soundboxes', { serial: device.serial });
  await world.soundboxChannel.connect(device);

  const page = await operator.get('/back-office/soundboxes');

  expect(page.text).toContain(`${device.serial} Warung Sederhana Online`);
});

test('the audit log holds the serial, and not the secret', async ({ operator, device }) => {
  const page = await operator.get('/back-office/audit');

  expect(page.text).toContain(`Registered a soundbox ${device.serial}`);
  expect(page.text).not.toContain(device.secret);
});

test('a device is found by its serial, however that is typed', async ({ world, operator, device }) => {
  const other = await newSoundbox(world);

  const page = await operator.get(`/back-office/soundboxes?serial=${device.serial.replaceAll('-', '').toLowerCase()}`);

  expect(page.text).toContain(device.serial);
  expect(page.text).not.toContain(other.serial);
});

test('reloading shows the secret no more, and registers nothing', async ({ world, operator }) => {
  const registered = await operator.submit('/back-office/soundboxes');

  const reloaded = await operator.get(registered.path);

  expect(reloaded.text).not.toContain(credentialsOn(registered).secret);
  expect(await world.db.selectFrom('soundboxes').select('id').execute()).toHaveLength(1);
});

test('a reset unlinks the device, and gives a secret that connects', async ({ world, shop, operator, device }) => {
  await shop.owner.post('/soundboxes', { serial: device.serial });

  const page = await operator.submit(`/back-office/soundboxes/${device.serial}/reset`, { reason: 'Stolen' });
  await world.soundboxChannel.connect(credentialsOn(page));

  expect((await operator.get(page.path)).text).toContain(`${device.serial} Not linked Online`);
});

test("a reset is in the former merchant's audit log", async ({ shop, operator, device }) => {
  await shop.owner.post('/soundboxes', { serial: device.serial });

  await operator.submit(`/back-office/soundboxes/${device.serial}/reset`, { reason: 'Stolen' });

  expect(await operator.auditOf(shop.id)).toMatchObject([{ action: 'soundbox_reset' }]);
});
