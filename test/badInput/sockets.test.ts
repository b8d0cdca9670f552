import { STREAM_PATH } from '@qris/core/api/stream';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { SOUNDBOX_PATH, webSocketChannel } from '../../server/src/adapters/soundbox/webSocketChannel';
import { test } from '../support/serverTest';
import { linkNewSoundbox } from '../support/soundboxes';
import { ODD_VALUES, pathsIn, withValueAt } from './badValues';

/** Taken, a bad hello, wrong credentials, or too long. */
const CLEAR_ANSWERS = ['taken', 4400, 4401, 1009];

async function answerTo(url: string, message: string | Buffer, patienceMs: number) {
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

async function unclearAnswers(url: string, hello: object, patienceMs = 10_000) {
  const spoiled = pathsIn(hello).flatMap((path) => ODD_VALUES.map((value) => withValueAt(hello, path, value)));
  const messages = [
    ...[...spoiled, ...ODD_VALUES].map((value) => JSON.stringify(value) ?? ''),
    '{',
    Buffer.from([0xff, 0]),
  ];

  const unclear = [];
  for (const message of messages) {
    const answer = await answerTo(url, message, patienceMs);
    if (!CLEAR_ANSWERS.includes(answer)) unclear.push(`${answer} for ${String(message).slice(-60)}`);
  }
  return unclear;
}

test('the stream takes a hello or says why not', async ({ world, shop }) => {
  expect(await unclearAnswers(world.url + STREAM_PATH, { token: shop.owner.token, cursor: 0 })).toEqual([]);
});

test('the soundbox channel takes a hello or says why not', async ({ world, shop }) => {
  const { url } = await world.startServer({ soundboxChannel: webSocketChannel });
  const { serial, secret } = await linkNewSoundbox(world, shop);

  expect(await unclearAnswers(url + SOUNDBOX_PATH, { serial, secret })).toEqual([]);
});

test.for([
  { bug: 'dropping the line', onHello: (socket) => socket.terminate(), patienceMs: 10_000, answer: '1006 for {' },
  { bug: 'never answering', onHello: () => undefined, patienceMs: 1, answer: 'silence for {' },
])('a planted bug, $bug, is caught', async ({ onHello, patienceMs, answer }) => {
  const planted = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => planted.close());
  planted.on('connection', (socket) => socket.on('message', () => onHello(socket)));
  await once(planted, 'listening');

  expect(await unclearAnswers(`ws://127.0.0.1:${planted.address().port}`, {}, patienceMs)).toContain(answer);
});
