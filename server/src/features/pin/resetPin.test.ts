import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createClient } from '../../../../test/support/client';
import { lockPin, offerPin, PIN } from '../../../../test/support/pin';
import { test } from '../../../../test/support/serverTest';
import type { Shop } from '../../../../test/support/shop';
import { asReseller } from '../../../../test/support/topups';
import type { World } from '../../../../test/support/world';
import { startSession } from '../../sessions/sessions';
import { encryptNumber } from '../merchant/identity';

const NEW_PIN = '908172';
const ID_NUMBER = '3273014501900001';
const OTHER_ID_NUMBER = '3171010101800002';

async function reset(world: World, shop: Shop, fields = {}) {
  await world.stranger.post('/auth/otp/request', { phone: shop.owner.phone });
  const code = world.otpSender.lastCode(shop.owner.phone);
  const { body } = await shop.owner.post('/pin/reset', {
    id: randomUUID(),
    code,
    idNumber: ID_NUMBER,
    pin: NEW_PIN,
    ...fields,
  });
  return body;
}

test.beforeEach(async ({ world, shop }) => {
  await shop.update({ encryptedIdNumber: encryptNumber(world.services.settings.secret, shop.id, ID_NUMBER) });
  await shop.owner.post('/pin', { id: randomUUID(), pin: PIN });
});

test('a fresh code and the ID number replace a PIN, even a locked one', async ({ world, shop }) => {
  await lockPin(shop);

  await reset(world, shop);

  expect(await offerPin(shop, NEW_PIN)).toMatchObject({ isSet: true });
});

test('an ID number pasted with spaces is the same number', async ({ world, shop }) => {
  const idNumber = ID_NUMBER.replace(/\d{4}/g, '$& ');

  expect(await reset(world, shop, { idNumber })).toMatchObject({ isSet: true });
});

test('a reset holds the money for 24 hours', async ({ world, shop }) => {
  const { moneyHeldUntil } = await reset(world, shop);

  expect(moneyHeldUntil).toMatch(/^2025-03-15T03:00/);
});

test('no top-up can be bought during the hold', async ({ world, shop }) => {
  await reset(world, shop, { pin: PIN });

  const reseller = await asReseller(shop);

  expect(await reseller.buy()).toMatchObject({ code: 'money_held' });
});

test("a reset ends the owner's other sessions, and not this one", async ({ world, shop }) => {
  const otherPhone = createClient(world.url, await startSession(world.db, shop.owner.uid, world.clock.now()));

  await reset(world, shop);

  expect(await otherPhone.get('/merchant')).toMatchObject({ status: 401 });
  expect(await shop.owner.get('/merchant')).toMatchObject({ status: 200 });
});

test('the ID number without a code resets nothing', async ({ shop }) => {
  const { body } = await shop.owner.post('/pin/reset', {
    id: randomUUID(),
    code: '123456',
    idNumber: ID_NUMBER,
    pin: NEW_PIN,
  });

  expect(body.code).toBe('invalid_code');
  expect(await offerPin(shop, PIN)).toMatchObject({ isSet: true });
});

test('a code with the wrong ID number resets nothing', async ({ world, shop }) => {
  expect(await reset(world, shop, { idNumber: OTHER_ID_NUMBER })).toMatchObject({ code: 'wrong_id_number' });
  expect(await offerPin(shop, PIN)).toMatchObject({ isSet: true });
});

test('five wrong ID numbers lock out the right one', async ({ world, shop }) => {
  for (let guess = 0; guess < 5; guess++) await reset(world, shop, { idNumber: OTHER_ID_NUMBER });

  expect(await reset(world, shop)).toMatchObject({ code: 'pin_reset_locked' });
});

test('a day later, there are five tries at the ID number again', async ({ world, shop }) => {
  for (let guess = 0; guess < 5; guess++) await reset(world, shop, { idNumber: OTHER_ID_NUMBER });

  world.clock.advanceMinutes(24 * 60);

  expect(await reset(world, shop, { idNumber: OTHER_ID_NUMBER })).toMatchObject({ code: 'wrong_id_number' });
});
