import { HEARTBEAT_SECONDS } from '@qris/core/api/stream';
import { once } from 'node:events';
import { afterEach, beforeEach, expect, vi } from 'vitest';
import type { WebSocket } from 'ws';
import { test } from '../../../test/support/serverTest';
import { connectSocket, openStream } from '../../../test/support/stream';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
});
afterEach(() => {
  vi.useRealTimers();
});

function passOneHeartbeat() {
  vi.advanceTimersByTime(HEARTBEAT_SECONDS * 1_000);
}

/** Frames keep their order, so once the server answers a ping it has read all that came before. */
async function untilServerHasRead(socket: WebSocket) {
  socket.ping();
  await once(socket, 'pong');
}

test('a quiet socket gets an empty message at each heartbeat', async ({ world, shop }) => {
  const stream = await openStream(world.url, shop.owner.token);

  for (let beat = 1; beat <= 3; beat++) {
    passOneHeartbeat();
    await once(stream.socket, 'message');
    await untilServerHasRead(stream.socket);
  }

  expect(stream.messages[3]).toMatchObject({ events: [], cursor: 0, caughtUp: true });
});

test('a socket that answers no ping is dropped', async ({ world, shop }) => {
  const stream = await openStream(world.url, shop.owner.token, null, { autoPong: false });

  passOneHeartbeat();
  passOneHeartbeat();

  expect(await stream.closeCode).toBe(1006);
});

test('a socket that never says hello is closed', async ({ world }) => {
  const stream = await connectSocket(world.url);

  passOneHeartbeat();

  expect(await stream.closeCode).toBe(4400);
});
