import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { test } from '../../../../test/support/serverTest';
import { linkNewSoundbox, soundboxesOf } from '../../../../test/support/soundboxes';
import { resetSoundbox } from '../../features/soundboxes/resetSoundbox';
import { webSocketChannel } from './webSocketChannel';

/** Connects to a server of its own, so payments and the owner's calls always reach another. */
async function connect(world, hello, options) {
  const { url } = await world.startServer({ soundboxChannel: webSocketChannel });
  const socket = new WebSocket(`${url}/soundbox-channel`, options);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify(hello));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { socket, messages, closeCode };
}

test('a device hears of a payment that another process took', async ({ world, shop }) => {
  const { messages } = await connect(world, await linkNewSoundbox(world, shop));

  await shop.paySticker(11_000);

  const words = 'Pembayaran QRIS sebesar sebelas ribu rupiah berhasil diterima.';
  await expect
    .poll(() => messages)
    .toEqual([
      { type: 'ready' },
      { type: 'announcement', id: expect.any(String), kind: 'payment', amount: 11_000, words },
    ]);
});

test('acknowledging one announcement brings the next', async ({ world, shop }) => {
  const { socket, messages } = await connect(world, await linkNewSoundbox(world, shop));
  await shop.paySticker(10_000);
  await shop.paySticker(20_000);
  await expect.poll(() => messages.at(-1).amount).toBe(10_000);

  socket.send(JSON.stringify({ ack: messages.at(-1).id }));

  await expect.poll(() => messages.at(-1).amount).toBe(20_000);
});

test.for([
  ['a wrong secret', { secret: 'a guess' }, 4401],
  ['only its serial', { secret: undefined }, 4400],
])('a device with %s is turned away', async ([, mistake, code], { world, shop }) => {
  const { closeCode } = await connect(world, { ...(await linkNewSoundbox(world, shop)), ...mistake });

  expect(await closeCode).toBe(code);
});

test('a device that connects again loses its old line, and stays online', async ({ world, shop }) => {
  const soundbox = await linkNewSoundbox(world, shop);
  const old = await connect(world, soundbox);
  await connect(world, soundbox);

  await shop.paySticker(10_000);

  await old.closeCode;
  expect(old.messages).toEqual([{ type: 'ready' }]);
  expect(await soundboxesOf(shop)).toMatchObject([{ online: true }]);
});

test('a device that is reset is cut off, and leaves its shop', async ({ world, shop }) => {
  const soundbox = await linkNewSoundbox(world, shop);
  const { socket } = await connect(world, soundbox);

  await world.db.transaction().execute((commit) => resetSoundbox(commit, soundbox.id));

  await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
  expect(await soundboxesOf(shop)).toEqual([]);
});

test('after a reset, only the new secret connects', async ({ world, shop }) => {
  const soundbox = await linkNewSoundbox(world, shop);

  const renewed = await world.db.transaction().execute((commit) => resetSoundbox(commit, soundbox.id));

  expect(await (await connect(world, soundbox)).closeCode).toBe(4401);
  expect((await connect(world, renewed)).messages).toEqual([{ type: 'ready' }]);
});

test('a device that never reads its socket holds up no payment', async ({ world, shop }) => {
  const { socket } = await connect(world, await linkNewSoundbox(world, shop));
  socket.pause();
  onTestFinished(() => socket.terminate());

  await Promise.all(Array.from({ length: 100 }, () => shop.paySticker(10_000)));

  expect(await shop.balance()).toBe(997_000);
});

test('a device that stops answering pings goes offline', async ({ world, shop }) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  await connect(world, await linkNewSoundbox(world, shop), { autoPong: false });

  vi.advanceTimersByTime(30_000);

  await expect.poll(() => soundboxesOf(shop)).toMatchObject([{ online: false }]);
});
