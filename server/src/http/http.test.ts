import { expect } from 'vitest';
import { test } from '../../../test/support/serverTest';

test('the health check passes while the database answers', async ({ world }) => {
  expect(await world.stranger.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test("the OpenAPI document describes a route's body from its schema", async ({ world }) => {
  const { body } = await world.stranger.get('/openapi.json');

  expect(body.paths['/qr-orders'].post.requestBody.content['application/json'].schema.required).toEqual([
    'id',
    'amount',
  ]);
});

test("a reply carries the server's time", async ({ world }) => {
  const { headers } = await world.stranger.get('/merchant');

  expect(headers.get('x-server-time')).toMatch(/^2025-03-14T03:/);
});

test('an unknown path is refused like anything else', async ({ world }) => {
  expect(await world.stranger.get('/nowhere')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test('a path that is not valid is refused', async ({ shop }) => {
  expect(await shop.owner.get('/qr-orders/%E0')).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

test('broken JSON is refused', async ({ world, shop }) => {
  const headers = { authorization: `Bearer ${shop.owner.token}`, 'content-type': 'application/json' };

  const response = await fetch(`${world.url}/qr-orders`, { method: 'POST', headers, body: '{"amount":' });

  expect(await response.json()).toMatchObject({ code: 'invalid_request' });
});

test('a body over 256 KB is refused', async ({ shop }) => {
  const reply = await shop.owner.post('/qr-orders', { note: 'x'.repeat(256 * 1024) });

  expect(reply).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test.for([
  ['/openapi.json', 'gzip'],
  ['/health', null],
])('only a large reply is compressed: %s', async ([path, encoding], { world }) => {
  expect((await world.stranger.get(path)).headers.get('content-encoding')).toBe(encoding);
});
