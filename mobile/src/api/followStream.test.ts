import { once } from 'node:events';
import { WebSocketServer } from 'ws';
import { TestPhone } from '../../test/TestPhone';
import { followStream, type StreamUpdate } from './followStream';

const serverTime = '2025-03-14T03:00:00.000Z';
const payment = { gross: 50_000, createdAt: serverTime, oddities: [] };

/** The update made of a message which the real server can't be made to send. */
async function updateFrom(message: object) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) => socket.send(JSON.stringify(message)));
  await once(server, 'listening');
  const phone = await TestPhone.connectTo(`http://127.0.0.1:${server.address().port}`);

  let stop = () => {};
  try {
    return await new Promise<StreamUpdate>((resolve, reject) => {
      const listener = { onUpdate: resolve, onLost: reject, onSessionEnded: reject };
      stop = followStream(phone, { token: 'token', cursor: 0 }, listener);
    });
  } finally {
    stop();
    phone.network.stop();
    server.close();
  }
}

test('an event that only a newer server knows is skipped, and the one after it arrives', async () => {
  const events = [
    { number: 1, event: { type: 'loyalty_points' } },
    { number: 2, event: { type: 'payment', transaction: payment } },
  ];

  const update = await updateFrom({ events, cursor: 2, caughtUp: true, serverTime });

  expect(update).toMatchObject({ payments: [payment], cursor: 2 });
});

test('a payment with an oddity that only a newer server knows still arrives', async () => {
  const events = [{ number: 1, event: { type: 'payment', transaction: { ...payment, oddities: ['tipped'] } } }];

  const update = await updateFrom({ events, cursor: 1, caughtUp: true, serverTime });

  expect(update).toMatchObject({ payments: [{ gross: 50_000 }], hasChanges: true });
});
