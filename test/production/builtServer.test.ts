import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import { administer, databaseName } from '../../dev/postgres';
import { startSnapServer } from '../providers/snapServer';
import { startDigiflazzServer } from '../providers/startDigiflazzServer';
import { startWhatsappServer } from '../providers/startWhatsappServer';
import { createClient, succeeding } from '../support/client';
import { PIN } from '../support/pin';
import { openStream } from '../support/stream';
import { createEmptyDatabase, dropDatabase } from '../support/testDatabase';
import { asReseller } from '../support/topups';
import { deploy } from './deployment';
import { openRealShop } from './openRealShop';

const deployment = await deploy();
const databaseUrl = await createEmptyDatabase();
const [snap, digiflazz, whatsapp] = await Promise.all([
  startSnapServer(),
  startDigiflazzServer(),
  startWhatsappServer(),
]);
const env = {
  ...snap.env,
  ...digiflazz.env,
  ...whatsapp.env,
  DATABASE_URL: databaseUrl,
  SECRET: 'a secret for tests, and for nothing else',
  PUBLIC_URL: 'https://qris.example',
  PROXY_COUNT: '0',
  PORT: '0',
  SMTP_URL: 'smtps://smtp.example', // These tests send no mail.
  MAIL_FROM: 'qris@qris.example',
};

// Both start on an empty database at the same moment.
const [server, secondServer] = await Promise.all([deployment.start(env), deployment.start(env)]);
snap.deliverTo(secondServer.url);
const shop = await openRealShop({ deployment, env, url: server.url, snap, whatsapp });
const paySticker = (amount: number) => snap.pay({ payload: shop.staticQrPayload, amount });
await paySticker(500_000);

afterAll(async () => {
  await Promise.all([server, secondServer].map((process) => process.stop()));
  await Promise.all([snap.stop(), digiflazz.stop(), whatsapp.stop(), deployment.remove(), dropDatabase(databaseUrl)]);
});

test('a number that signed in by WhatsApp has an active shop', async () => {
  expect((await shop.owner.get('/merchant')).body).toMatchObject({ status: 'active', nmid: shop.nmid });
});

test('a code made through one process is paid through the other', async () => {
  const { id, payload } = await succeeding(shop.owner.post('/qr-orders', { id: randomUUID(), amount: 25_000 }));

  await snap.pay({ payload });

  expect((await shop.owner.get(`/qr-orders/${id}`)).body).toMatchObject({
    status: 'paid',
    payments: [{ gross: 25_000 }],
  });
});

test('a withdrawal reaches the bank', async () => {
  const account = { id: randomUUID(), bankCode: '014', accountNumber: '0123456789', accountName: 'PEMILIK DEMO' };
  await succeeding(shop.owner.post('/bank-accounts', { ...account, pin: PIN }));
  const id = randomUUID();

  await succeeding(shop.owner.post('/withdrawals', { id, bankAccountId: account.id, amount: 100_000, pin: PIN }));

  await expect
    .poll(async () => (await shop.owner.get(`/withdrawals/${id}`)).body.status, { timeout: 40_000 })
    .toBe('completed');
  expect(snap.fake.banks.payouts('completed')).toMatchObject([{ amount: 100_000, accountNumber: '0123456789' }]);
});

test('a top-up is bought from the biller', async () => {
  const reseller = await asReseller(shop);

  expect(await reseller.buy()).toMatchObject({ status: 'success', cost: 10_200 });
});

test('after PostgreSQL has dropped and refused every connection, a payment is still announced', async () => {
  const stream = await openStream(server.url, shop.owner.token);
  const name = databaseName(databaseUrl);
  await administer(databaseUrl, `alter database ${name} allow_connections false`);
  await administer(databaseUrl, 'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [name]);
  await expect.poll(async () => (await shop.owner.get('/health')).status).toBe(503);
  await administer(databaseUrl, `alter database ${name} allow_connections true`);

  await paySticker(7_000);

  await expect.poll(stream.payments).toMatchObject([{ gross: 7_000 }]);
});

test('a process that is told to stop, even twice, answers the request under way, and then exits cleanly', async () => {
  const stopping = await deployment.start(env);
  const owner = createClient(stopping.url, shop.owner.token);
  await owner.post('/qr-orders', { id: randomUUID(), amount: 1_000 }); // Gets the acquirer's token out of the way.
  const acquirer = new EventEmitter();
  snap.answerNext(
    once(acquirer, 'answer').then(() => ({ responseCode: '4034702', responseMessage: 'Over the limit' })),
  );
  const reply = owner.post('/qr-orders', { id: randomUUID(), amount: 99_000_000 });
  await expect.poll(() => JSON.stringify(snap.calls)).toContain('99000000.00');

  const exitCode = stopping.stop();
  await expect.poll(() => stopping.logLines.join()).toContain('Finishing the work under way');
  void stopping.stop();
  acquirer.emit('answer');

  expect((await reply).body.message).toBe('Over the limit');
  expect(await exitCode).toBe(0);
});

test('missing and malformed settings stop the server, all named together', async () => {
  const wrong = { ...env, SECRET: 'hunter2', PORT: 'eighty', WHATSAPP_TOKEN: '', SNAP_PAYOUT_PRIVATE_KEY: 'not a key' };

  const { code, stderr } = await deployment.run('main', wrong).catch((failure) => failure);

  expect(code).toBe(1);
  expect(stderr.match(/\w+(?=: )/g)).toEqual(['SECRET', 'PORT', 'SNAP_PAYOUT_PRIVATE_KEY', 'WHATSAPP_TOKEN']);
  expect(stderr).not.toContain('hunter2');
});
