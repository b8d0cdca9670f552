import { expect } from 'vitest';
import { test as backOfficeTest } from '../../../../test/support/backOfficeTest';
import { newSoundbox } from '../../../../test/support/soundboxes';

const test = backOfficeTest.extend('device', async ({ operator }) => {
  const { html } = await operator.submit('/back-office/soundboxes');
  const [serial, secret] = [...html.matchAll(/<code>(.+?)<\/code>/g)].map((match) => match[1]);
  return { serial, secret };
});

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
