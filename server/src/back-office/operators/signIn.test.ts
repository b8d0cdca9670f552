import { describe, expect } from 'vitest';
import { addOperator, createVisitor, signInToBackOffice } from '../../../../test/support/backOffice';
import { test } from '../../../../test/support/serverTest';
import { disableOperator, resetOperator } from './manageOperators';

const SIGN_IN = '/back-office/sign-in';
const START = '/back-office/review';
const WRONG = 'The email, password or code is wrong.';
const LOCKED = 'Too many wrong tries. Try again after 10:15 WIB.';

async function tryToSignIn(world, credentials) {
  const visitor = createVisitor(world.url);
  await visitor.get(SIGN_IN);
  return visitor.submit(SIGN_IN, credentials);
}

function guess(world, email, times) {
  const credentials = { email, password: 'a guess', code: '123456' };
  return Promise.all(Array.from({ length: times }, () => tryToSignIn(world, credentials)));
}

describe('signing in', () => {
  test('a new database has no operator', async ({ world }) => {
    expect(await world.db.selectFrom('operators').selectAll().execute()).toEqual([]);
  });

  test('an email in capitals and a code with a space are accepted', async ({ world }) => {
    const { email, password, code } = (await addOperator(world)).credentials();

    const page = await tryToSignIn(world, { email: email.toUpperCase(), password, code: code.replace(/^.../, '$& ') });

    expect(page.path).toBe(START);
  });

  test.for([{ email: 'nobody@example.com' }, { password: 'a guess' }])(
    '%j gets the one vague refusal',
    async (mistake, { world }) => {
      const operator = await addOperator(world);

      expect((await tryToSignIn(world, { ...operator.credentials(), ...mistake })).text).toContain(WRONG);
    },
  );

  test('the right password with a code from two minutes ago is refused', async ({ world }) => {
    const credentials = (await addOperator(world)).credentials();
    world.clock.advanceMinutes(2);

    expect((await tryToSignIn(world, credentials)).text).toContain(WRONG);
  });

  test('a code works once, even when it is sent twice at once', async ({ world }) => {
    const credentials = (await addOperator(world)).credentials();

    const pages = await Promise.all([tryToSignIn(world, credentials), tryToSignIn(world, credentials)]);

    expect(pages.map((page) => page.path).sort()).toEqual([START, SIGN_IN]);
  });

  test('a refusal keeps the email, but never sends the password back', async ({ world }) => {
    const [page] = await guess(world, 'nobody@example.com', 1);

    expect(page.html).toContain('value="nobody@example.com"');
    expect(page.html).not.toContain('a guess');
  });
});

describe('the lockout', () => {
  test('five wrong tries, made at once, lock out the right one', async ({ world }) => {
    const operator = await addOperator(world);
    await guess(world, operator.email, 5);

    expect((await tryToSignIn(world, operator.credentials())).text).toContain(LOCKED);
  });

  test('it ends after 15 minutes, whatever was tried meanwhile', async ({ world }) => {
    const operator = await addOperator(world);
    await guess(world, operator.email, 5);
    world.clock.advanceMinutes(14);
    await guess(world, operator.email, 1);
    world.clock.advanceMinutes(1);

    expect((await tryToSignIn(world, operator.credentials())).path).toBe(START);
  });

  test("an address that is nobody's is locked alike", async ({ world }) => {
    const pages = await guess(world, 'nobody@example.com', 6);

    expect(pages.filter((page) => page.text.includes(LOCKED))).toHaveLength(2);
  });
});

describe('a session ends', () => {
  test('on signing out, even for a copy of its cookie', async ({ world }) => {
    const operator = await signInToBackOffice(world);
    const copy = operator.cookies.get('operator');

    await operator.submit('/back-office/sign-out');
    operator.cookies.set('operator', copy);

    expect((await operator.get(START)).path).toBe(SIGN_IN);
  });

  test('after an idle hour', async ({ world }) => {
    const operator = await signInToBackOffice(world);
    world.clock.advanceMinutes(60);

    expect((await operator.get(START)).path).toBe(SIGN_IN);
  });

  test('after 12 hours of use', async ({ world }) => {
    const operator = await signInToBackOffice(world);
    const reached = [];
    for (let minutes = 45; minutes <= 12 * 60; minutes += 45) {
      world.clock.advanceMinutes(45);
      reached.push((await operator.get(START)).path);
    }

    expect(reached.slice(-2)).toEqual([START, SIGN_IN]);
  });

  test.for([
    ['disabled', disableOperator],
    ['reset', resetOperator],
  ])('when the operator is %s, and the old credentials stop working', async ([, change], { world }) => {
    const operator = await signInToBackOffice(world);

    await change(world.services, operator.email, 'another password');

    expect((await operator.get(START)).path).toBe(SIGN_IN);
    expect((await tryToSignIn(world, operator.credentials())).text).toContain(WRONG);
  });
});
