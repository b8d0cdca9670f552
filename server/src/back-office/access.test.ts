import { expect } from 'vitest';
import { createVisitor, signInToBackOffice } from '../../../test/support/backOffice';
import { test } from '../../../test/support/serverTest';

test("an owner's token is no operator's session", async ({ world, shop }) => {
  const visitor = createVisitor(world.url);
  visitor.cookies.set('operator', `operator=${shop.owner.token}`);

  expect((await visitor.get('/back-office/merchants')).path).toBe('/back-office/sign-in');
});

test('a form without its CSRF token does nothing', async ({ world }) => {
  const operator = await signInToBackOffice(world);

  const page = await operator.submit('/back-office/sign-out', { _csrf: '' });

  expect(page).toMatchObject({ status: 403, text: expect.stringContaining('This form is out of date') });
  expect((await operator.get('/back-office')).path).toBe('/back-office/review');
});

test("a CSRF token and its cookie are no use in someone else's session", async ({ world }) => {
  const [first, second] = [await signInToBackOffice(world), await signInToBackOffice(world)];
  first.cookies.set('operator', second.cookies.get('operator'));

  expect((await first.submit('/back-office/sign-out')).status).toBe(403);
});

test('pages allow no script, and are never cached', async ({ world }) => {
  const { headers } = await createVisitor(world.url).get('/back-office');

  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(headers.get('cache-control')).toBe('no-store');
});

test('an unknown address gets a page, with the way back', async ({ world }) => {
  const operator = await signInToBackOffice(world);

  expect(await operator.get('/back-office/nothing')).toMatchObject({
    status: 404,
    text: expect.stringContaining('Back to the start'),
  });
});

test.for([
  ['https://pay.example.com', true],
  ['http://192.168.1.20:3000', false],
])('at %s, whether cookies need HTTPS is %s', async ([publicUrl, isSecure], { world }) => {
  world.services.settings.publicUrl = publicUrl;
  const { url } = await world.startServer();

  const { headers } = await createVisitor(url).get('/back-office/sign-in');

  expect(headers.get('set-cookie').includes('; Secure')).toBe(isSecure);
});
