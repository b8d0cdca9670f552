import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { request } from 'node:http';
import { expect } from 'vitest';
import { test } from '../../../test/support/serverTest';

test('closing waits for a request whose caller has gone', async ({ world, shop }) => {
  const { url, server, services } = await world.startServer();
  const acquirer = new EventEmitter();
  const createQr = world.gateway.createQr.bind(world.gateway);
  world.gateway.createQr = async (order) => {
    acquirer.emit('called');
    await once(server.http.server, 'close');
    return createQr(order);
  };
  const id = randomUUID();
  const headers = { authorization: `Bearer ${shop.owner.token}`, 'content-type': 'application/json' };
  const call = request(`${url}/qr-orders`, { method: 'POST', headers }).end(JSON.stringify({ id, amount: 25_000 }));
  await once(acquirer, 'called');
  await once(call.destroy(), 'error');

  await server.http.close();
  await services.db.destroy();

  expect(await shop.order(id)).toMatchObject({ payload: expect.any(String) });
});
