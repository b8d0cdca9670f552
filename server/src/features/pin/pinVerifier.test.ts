import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createClient } from '../../../../test/support/client';
import { lockPin, offerPin, PIN, WRONG_PIN } from '../../../../test/support/pin';
import { test } from '../../../../test/support/resellerTest';
import { startSession } from '../../sessions/sessions';

test('wrong PINs offered for a verifier share the count of every other prompt', async ({ reseller }) => {
  await offerPin(reseller, WRONG_PIN);

  const { body } = await reseller.owner.post('/pin/verifier', { pin: WRONG_PIN });

  expect(body).toMatchObject({ code: 'wrong_pin', triesLeft: 1 });
});

test('a made-up verifier buys nothing', async ({ reseller }) => {
  expect(await reseller.buy({ pinVerifier: 'made-up' })).toMatchObject({ code: 'pin_required' });
});

test('a verifier lasts 15 minutes', async ({ world, reseller }) => {
  world.clock.advanceMinutes(14);
  expect(await reseller.buy()).toMatchObject({ status: 'success' });

  world.clock.advanceMinutes(1);
  expect(await reseller.buy()).toMatchObject({ code: 'pin_required' });
});

test("a verifier is no use in the owner's other session", async ({ world, reseller }) => {
  const otherPhone = createClient(world.url, await startSession(world.db, reseller.owner.uid, world.clock.now()));

  const { body } = await otherPhone.post('/topups', reseller.topupRequest());

  expect(body.code).toBe('pin_required');
});

test('changing the PIN ends a verifier', async ({ reseller }) => {
  await reseller.owner.put('/pin', { id: randomUUID(), currentPin: PIN, pin: '908172' });

  expect(await reseller.buy()).toMatchObject({ code: 'pin_required' });
});

test("the PIN's lock covers a verifier", async ({ reseller }) => {
  await lockPin(reseller);

  expect(await reseller.buy()).toMatchObject({ code: 'pin_locked' });
});
