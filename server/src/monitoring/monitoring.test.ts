import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { startSentryServer } from '../../../test/providers/startSentryServer';
import { createClient } from '../../../test/support/client';
import { makeInvoice } from '../../../test/support/invoices';
import { PIN } from '../../../test/support/pin';
import { test } from '../../../test/support/serverTest';
import type { World } from '../../../test/support/world';
import { createSentryMonitor } from '../adapters/sentry/createSentryMonitor';
import { sentrySettings } from '../adapters/sentry/settings';
import { createLog } from './createLog';

async function startMonitored(world: World) {
  const sentry = await startSentryServer();
  onTestFinished(sentry.stop);
  const monitor = createSentryMonitor(sentrySettings.parse(sentry.env));
  const lines: object[] = [];
  const log = createLog('debug', monitor, { write: (line) => void lines.push(JSON.parse(line)) });
  const { url } = await world.startServer({ log });
  return { url, sentry, monitor, lines, log };
}

/** PostgreSQL then refuses each new row, and quotes it in the error. */
async function whileBroken(world: World, tables: string[], work: () => Promise<unknown>) {
  const alter = (change: string) =>
    sql.raw(tables.map((table) => `alter table ${table} ${change};`).join('')).execute(world.db);
  await alter('add constraint broken check (false) not valid');
  await work().finally(() => alter('drop constraint broken'));
}

test('a failed request reaches Sentry with its route, its merchant and its stack', async ({ world, shop }) => {
  const { url, sentry, monitor } = await startMonitored(world);

  await whileBroken(world, ['pins'], () =>
    createClient(url, shop.owner.token).post('/pin', { id: randomUUID(), pin: PIN }),
  );

  await monitor.flush();
  const frames = expect.arrayContaining([expect.objectContaining({ filename: expect.stringContaining('setPin') })]);
  const exception = {
    values: [{ value: expect.stringContaining('SQLSTATE 23514 pins broken'), stacktrace: { frames } }],
  };
  expect(sentry.events).toMatchObject([{ tags: { merchantId: shop.id, route: '/pin' }, exception }]);
});

test("a refusal is logged by its route's pattern, and isn't reported", async ({ world, shop }) => {
  const { url, sentry, monitor, lines } = await startMonitored(world);

  await createClient(url, shop.owner.token).get(`/invoices/${randomUUID()}`);

  await monitor.flush();
  await expect.poll(() => lines.at(-1)).toMatchObject({ route: '/invoices/:id', status: 404, merchantId: shop.id });
  expect(sentry.events).toEqual([]);
});

test('no number, PIN, token, link or payer leaves in an event or a log', async ({ world, shop }) => {
  const { url, sentry, monitor, lines } = await startMonitored(world);
  const owner = createClient(url, shop.owner.token);
  const linkPath = new URL((await makeInvoice(shop)).link).pathname;
  world.gateway.deliverTo(url);

  await whileBroken(world, ['sign_in_codes', 'pins', 'invoices', 'qr_orders', 'transactions'], async () => {
    await owner.post('/auth/otp/request', { phone: '081355550000' });
    await owner.post('/pin', { id: randomUUID(), pin: PIN });
    await owner.post('/pin/reset', { code: '000000', idNumber: shop.idNumber, pin: PIN });
    await makeInvoice({ ...shop, owner }, { customerName: 'Pembeli Contoh' }).catch(() => undefined);
    await fetch(url + linkPath, { method: 'POST', body: new URLSearchParams(), redirect: 'manual' });
    await fetch(`${url}${linkPath}/%zz`);
    await owner.get('/transactions?search=0012345678');
    await world.gateway.sendNotice(shop.notice({ rrn: '412300998877', issuer: 'Bank Pembeli' }));
  });

  await monitor.flush();
  const output = JSON.stringify([sentry.events, lines]);
  const secrets = [
    '81355550000',
    `"${PIN}`,
    shop.idNumber,
    'Pembeli',
    linkPath.slice(5),
    '0012345678',
    '412300998877',
    shop.owner.token,
  ];
  expect(sentry.events).toHaveLength(5);
  expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
});

test('with Sentry unreachable, a failure is still answered and logged', async ({ world, shop }) => {
  const { url, sentry, monitor, lines } = await startMonitored(world);
  await sentry.stop();

  await whileBroken(world, ['pins'], () =>
    createClient(url, shop.owner.token).post('/pin', { id: randomUUID(), pin: PIN }),
  );

  await monitor.flush();
  expect(lines.slice(-2)).toMatchObject([{ msg: 'A request failed' }, { status: 500 }]);
});

test('a failure that keeps repeating is reported once, and another kind still gets through', async ({ world }) => {
  const { sentry, monitor, log } = await startMonitored(world);

  for (const job of ['sendDueMail', 'sendDueMail', 'expireInvoices']) log.error({ job }, 'Due work failed');

  await monitor.flush();
  expect(sentry.events).toHaveLength(2);
});
