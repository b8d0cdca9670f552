import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { atSignIn, tally } from '../../../../test/support/signIn';
import type { World } from '../../../../test/support/world';

async function leaveCodesUnused(world: World, count: number) {
  for (let sent = 0; sent < count; sent++) {
    await atSignIn(world).receiveCode();
    world.clock.advanceMinutes(1);
  }
}

test('the reply names the number, a wait of one minute and an expiry of five', async ({ world }) => {
  const { body } = await atSignIn(world, '0812-3456-7890').requestCode();

  expect(body).toEqual({
    phone: '+6281234567890',
    resendAt: expect.stringMatching(/^2025-03-14T03:01/),
    expiresAt: expect.stringMatching(/^2025-03-14T03:05/),
  });
});

test('a number with an account gets the same reply as one without', async ({ world, shop }) => {
  const known = await atSignIn(world, shop.owner.phone).requestCode();
  const unknown = await atSignIn(world).requestCode();

  expect([known.status, Object.keys(known.body)]).toEqual([unknown.status, Object.keys(unknown.body)]);
});

test('a foreign number is refused with the reason', async ({ world }) => {
  const { body } = await atSignIn(world, '+65 8123 4567').requestCode();

  expect(body.message).toBe('phone must be an Indonesian mobile number, such as 081234567890');
});

test('a resend within 60 seconds is told when to try again', async ({ world }) => {
  const person = atSignIn(world);
  const first = await person.requestCode();

  const second = await person.requestCode();

  expect(second.body).toMatchObject({ code: 'resend_too_soon', retryAt: first.body.resendAt });
});

test('there is no wait after a code was used', async ({ world }) => {
  const person = atSignIn(world);
  await person.signIn();

  expect((await person.requestCode()).status).toBe(200);
});

test('of 20 requests at once, across two servers, one sends a code', async ({ world }) => {
  const other = await world.startServer();
  const people = [atSignIn(world), atSignIn({ ...world, url: other.url })];

  const replies = await Promise.all(people.flatMap((person) => Array.from({ length: 10 }, person.requestCode)));

  expect(tally(replies)).toEqual({ ok: 1, resend_too_soon: 19 });
});

test('after 10 unused codes, a number waits for midnight in Jakarta', async ({ world }) => {
  await leaveCodesUnused(world, 10);

  const { body } = await atSignIn(world).requestCode();

  expect(body).toMatchObject({ code: 'too_many_codes', retryAt: '2025-03-14T17:00:00.000Z' });
});

test('the daily cap starts afresh on the next Jakarta day', async ({ world }) => {
  await leaveCodesUnused(world, 10);

  world.clock.setTo(new Date('2025-03-15T00:00:00+07:00'));

  expect((await atSignIn(world).requestCode()).status).toBe(200);
});

test("a code that was used doesn't count towards the daily cap", async ({ world }) => {
  await leaveCodesUnused(world, 9);

  await atSignIn(world).signIn();

  expect((await atSignIn(world).requestCode()).status).toBe(200);
});

test('a send that failed is reported', async ({ world }) => {
  world.otpSender.setNextOutcome('refuse');

  expect((await atSignIn(world).requestCode()).body.code).toBe('code_not_sent');
});

test('a send that failed counts towards neither the wait nor the daily cap', async ({ world }) => {
  await leaveCodesUnused(world, 9);
  world.otpSender.setNextOutcome('refuse');

  await atSignIn(world).requestCode();

  expect((await atSignIn(world).requestCode()).status).toBe(200);
});

test('a resend that failed leaves the earlier code working', async ({ world }) => {
  const person = atSignIn(world);
  const code = await person.receiveCode();
  world.clock.advanceMinutes(1);
  world.otpSender.setNextOutcome('refuse');

  await person.requestCode();

  expect((await person.enter(code)).status).toBe(200);
});

test('a code that arrives although its send timed out works', async ({ world }) => {
  const person = atSignIn(world);
  world.otpSender.setNextOutcome('succeed_then_timeout');

  const code = await person.receiveCode();

  expect((await person.enter(code)).status).toBe(200);
});

test('one address can have codes sent to 120 numbers in a minute, and no more', async ({ world }) => {
  const people = Array.from({ length: 121 }, (_, index) => atSignIn(world, `08123456${1_000 + index}`));

  const replies = await Promise.all(people.map((person) => person.requestCode()));

  expect(tally(replies)).toEqual({ ok: 120, too_many_requests: 1 });
});

test('a number is forgotten 24 hours after its last code, and no sooner', async ({ world }) => {
  await atSignIn(world, '081234560001').receiveCode();
  world.clock.advanceMinutes(60);
  await atSignIn(world, '081234560002').receiveCode();

  await world.advanceMinutes(23 * 60);

  expect(await world.db.selectFrom('signInCodes').select('phone').execute()).toEqual([{ phone: '+6281234560002' }]);
});
