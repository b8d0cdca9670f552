import { signOutRoute } from '@qris/core/api/auth';
import { SERVER_TIME_HEADER } from '@qris/core/api/route';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { TestPhone } from '../../test/TestPhone';
import { migrate } from '../offline/migrate';
import { migrations } from '../offline/migrations';
import { restoreConnection } from './connection';
import { createApi } from './createApi';
import { NetworkError, Refusal } from './errors';

const fromOurServer = { [SERVER_TIME_HEADER]: '2025-03-14T03:00:00.000Z' };

/** Makes a call that gets a reply which the real server can't be made to give. */
async function callAnswered(status: number, headers: Record<string, string>, body: string) {
  const server = createServer((_request, response) => response.writeHead(status, headers).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const phone = await TestPhone.connectTo(`http://127.0.0.1:${server.address().port}`);
  await migrate(phone.database, migrations);
  const connection = await restoreConnection(phone.database, () => phone.clock.now());
  const api = createApi(phone, connection, { token: () => 'token', onSessionEnded: () => undefined });

  const outcome = await api.call(signOutRoute).catch((error) => error);
  phone.network.stop();
  server.close();
  return { outcome, isOffline: connection.offline.get() };
}

test.each([
  ["a Wi-Fi's sign-in page", 200],
  ["a proxy's error page", 502],
])('%s counts as being offline', async (_page, status) => {
  const { outcome, isOffline } = await callAnswered(status, {}, '<html></html>');

  expect(outcome).toBeInstanceOf(NetworkError);
  expect(isOffline).toBe(true);
});

test("the server's own failure is a bug, and doesn't count as being offline", async () => {
  const { outcome, isOffline } = await callAnswered(500, fromOurServer, '{}');

  expect(outcome.message).toBe('POST /auth/sign-out answered 500');
  expect(isOffline).toBe(false);
});

test('a refusal that only a newer server knows keeps its message', async () => {
  const { outcome } = await callAnswered(409, fromOurServer, '{"code":"closed_today","message":"Closed for Nyepi"}');

  expect(outcome).toBeInstanceOf(Refusal);
  expect(outcome.message).toBe('Closed for Nyepi');
});
