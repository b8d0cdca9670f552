import { STREAM_PATH } from '@qris/core/api/stream';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { SOUNDBOX_PATH, webSocketChannel } from '../../server/src/adapters/soundbox/webSocketChannel';
import { linkNewSoundbox } from '../support/soundboxes';
import { startWorld } from '../support/world';
import { DAMAGED_BODIES, spoilingsOf } from './badValues';

/** Taken, a bad hello, wrong credentials, or too long. */
const CLEAR_ANSWERS = ['taken', 4400, 4401, 1009];
const MAX_MESSAGE_LENGTH = 1_024;

async function answerTo(url: string, message: string | Buffer, patienceMs = 10_000) {
  const socket = new WebSocket(url);
  await once(socket, 'open');
  socket.send(message);
  const answer = await Promise.race([
    once(socket, 'message').then(() => 'taken'),
    once(socket, 'close').then(([code]) => code),
    setTimeout(patienceMs, 'silence', { ref: false }),
  ]);
  socket.terminate();
  return answer;
}

function spoiledMessages(message: object) {
  const spoiled = spoilingsOf({ message }, 'sockets').map(({ spoil }) => spoil({ message }).message);
  return [...spoiled.map((value) => JSON.stringify(value) ?? ''), ...DAMAGED_BODIES];
}

async function unclearAnswers(url: string, hello: object, patienceMs?: number) {
  const unclear = [];
  for (const message of spoiledMessages(hello)) {
    const answer = await answerTo(url, message, patienceMs);
    if (!CLEAR_ANSWERS.includes(answer)) unclear.push(`${answer} for ${String(message).slice(-60)}`);
  }
  return unclear;
}

const world = await startWorld();
afterAll(world.stop);
const shop = await world.openShop();
const { url } = await world.startServer({ soundboxChannel: webSocketChannel });
const { serial, secret } = await linkNewSoundbox(world, shop);

describe.each([
  ['the stream', url + STREAM_PATH, { token: shop.owner.token, cursor: 0 }],
  ['the soundbox channel', url + SOUNDBOX_PATH, { serial, secret }],
])('%s', (_name, address, hello) => {
  test('takes a spoiled hello, or says why not', async () => {
    expect(await unclearAnswers(address, hello)).toEqual([]);
  });

  test('takes its hello when nothing is spoiled', async () => {
    expect(await answerTo(address, JSON.stringify(hello))).toBe('taken');
  });

  test('stays open through bad messages after the hello', async () => {
    const socket = new WebSocket(address);
    await once(socket, 'open');
    socket.send(JSON.stringify(hello));
    await once(socket, 'message');

    const messages = spoiledMessages({ ack: '1' }).filter((message) => message.length < MAX_MESSAGE_LENGTH);
    messages.forEach((message) => socket.send(message));
    socket.ping();

    expect(await Promise.race([once(socket, 'pong').then(() => 'open'), once(socket, 'close')])).toBe('open');
  });
});

test.for([
  { bug: 'dropping the line', onHello: (socket) => socket.terminate(), patienceMs: 10_000, answer: '1006 for {"id":' },
  { bug: 'never answering', onHello: () => undefined, patienceMs: 1, answer: 'silence for {"id":' },
])('a planted bug, $bug, is caught', async ({ onHello, patienceMs, answer }) => {
  const planted = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => planted.close());
  planted.on('connection', (socket) => socket.on('message', () => onHello(socket)));
  await once(planted, 'listening');

  expect(await unclearAnswers(`ws://127.0.0.1:${planted.address().port}`, {}, patienceMs)).toContain(answer);
});
