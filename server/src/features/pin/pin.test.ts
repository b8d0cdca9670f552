import { verify } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createClient } from '../../../../test/support/client';
import { lockPin, offerPin, PIN, WRONG_PIN } from '../../../../test/support/pin';
import { test } from '../../../../test/support/serverTest';

test('a new shop is asked to set a PIN', async ({ shop }) => {
  expect(await offerPin(shop, PIN)).toMatchObject({ code: 'pin_not_set' });
});

test.for(['111111', '123456', '13579', 'abcdef'])('%s is refused as a PIN', async (pin, { shop }) => {
  expect(await shop.owner.post('/pin', { id: randomUUID(), pin })).toMatchObject({ status: 400 });
});

describe('with a PIN set', () => {
  test.beforeEach(({ shop }) => shop.owner.post('/pin', { id: randomUUID(), pin: PIN }));

  test('setting another without the first is refused', async ({ shop }) => {
    const { body } = await shop.owner.post('/pin', { id: randomUUID(), pin: '908172' });

    expect(body.code).toBe('pin_already_set');
  });

  test('after a change, only the new PIN works', async ({ shop }) => {
    await shop.owner.put('/pin', { id: randomUUID(), currentPin: PIN, pin: '908172' });

    expect(await offerPin(shop, PIN)).toMatchObject({ code: 'wrong_pin' });
    expect(await offerPin(shop, '908172')).toMatchObject({ isSet: true });
  });

  test('a change sent again is not a wrong guess', async ({ shop }) => {
    const change = { id: randomUUID(), currentPin: PIN, pin: '908172' };
    await shop.owner.put('/pin', change);

    expect(await shop.owner.put('/pin', change)).toMatchObject({ status: 200 });
  });

  test("the stored hash can't be tried without the server's key", async ({ world }) => {
    const { hash } = await world.db.selectFrom('pins').select('hash').executeTakeFirstOrThrow();

    expect(hash).toMatch(/^\$argon2id\$/);
    expect(await verify(hash, PIN)).toBe(false);
  });

  test('a right PIN starts the count again', async ({ shop }) => {
    await offerPin(shop, WRONG_PIN);
    await offerPin(shop, PIN);

    expect(await offerPin(shop, WRONG_PIN)).toMatchObject({ code: 'wrong_pin', triesLeft: 2 });
  });

  test('three wrong PINs lock out the right one, and say until when', async ({ world, shop }) => {
    await lockPin(shop);
    world.clock.advanceMinutes(29);

    expect(await offerPin(shop, PIN)).toMatchObject({ code: 'pin_locked', retryAt: expect.stringContaining('T03:30') });
  });

  test('the lock ends after 30 minutes', async ({ world, shop }) => {
    await lockPin(shop);

    world.clock.advanceMinutes(30);

    expect(await offerPin(shop, PIN)).toMatchObject({ isSet: true, lockedUntil: null });
  });

  test('twenty parallel wrong PINs get three tries, across two servers', async ({ world, shop }) => {
    const { url } = await world.startServer();
    const shopElsewhere = { ...shop, owner: createClient(url, shop.owner.token) };
    const guessAtBoth = () => [offerPin(shop, WRONG_PIN), offerPin(shopElsewhere, WRONG_PIN)];

    const replies = await Promise.all(Array.from({ length: 10 }).flatMap(guessAtBoth));

    // The third try is the one that brings the lock.
    expect(replies.map((reply) => reply.code).sort()).toEqual([
      ...Array(18).fill('pin_locked'),
      'wrong_pin',
      'wrong_pin',
    ]);
  });
});
