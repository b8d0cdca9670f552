import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { openDatabase } from '../../../server/src/db/database';
import { startSnapServer } from '../../providers/snapServer';
import { startDigiflazzServer } from '../../providers/startDigiflazzServer';
import { succeeding } from '../../support/client';
import { makeInvoice } from '../../support/invoices';
import { openShop } from '../../support/shop';
import { createMigratedDatabase, dropDatabase } from '../../support/testDatabase';
import { asReseller } from '../../support/topups';
import { ACCOUNT_HOLDER, BANK_ACCOUNT } from '../../support/withdrawals';
import { followStream } from './followStream';
import { CLOSED_ACCOUNT, failPayoutsToClosedAccount, failTopupsOfDeadNumber } from './providerFailures';
import { ProviderLine } from './ProviderLine';
import { startServers, type Servers } from './startServers';

const SHOP_COUNT = 3;

export type Stage = Awaited<ReturnType<typeof openStage>>;

/** A database, two servers, their shops, and providers that live in this process and so outlive every kill. */
export async function openStage() {
  const databaseUrl = await createMigratedDatabase();
  const ownUrl = new URL(databaseUrl);
  ownUrl.searchParams.set('application_name', 'crash test'); // So that a cut can spare these connections.
  const db = openDatabase(ownUrl.href, pino({ level: 'error' }));

  // Far from the night's reconciliation, which would make up for a lost payment.
  const clock = new FakeClock(new Date('2025-03-14T08:00:00+07:00'));
  const providerLine = new ProviderLine();
  const snap = await startSnapServer(clock, providerLine.createHttp());
  failPayoutsToClosedAccount(snap.fake);
  const digiflazz = await startDigiflazzServer(failTopupsOfDeadNumber(providerLine.createHttp()));
  const settings = { databaseUrl, publicUrl: 'http://127.0.0.1', secret: randomUUID(), proxyCount: 0 };
  const servers = await startServers({ settings, providers: { ...snap.env, ...digiflazz.env } }, clock);

  const surroundings = { db, clock, settings, gateway: snap.fake, url: servers.nextUrl() };
  const shops = await Promise.all(Array.from({ length: SHOP_COUNT }, () => openBusyShop(surroundings, servers)));
  await succeeding(shops[0].owner.get('/topups/products?category=data')); // Reads the price list while all is calm.

  return {
    db,
    clock,
    snap,
    digiflazz,
    providerLine,
    servers,
    shops,
    /** The transactions that a server has said yes to, each with the `kind` of its operation. */
    acknowledged: [],
    /** What each audit of a snapshot found wrong. */
    audits: [],
    operationsUnderWay: 0,
    faults: { kills: 0, connectionCuts: 0 },
    async stop() {
      for (const { streams } of shops) Object.values(streams).forEach((stream) => stream.stop());
      await Promise.all([servers.stop(), snap.stop(), digiflazz.stop(), db.destroy()]);
      await dropDatabase(databaseUrl);
    },
  };
}

async function openBusyShop(surroundings, servers: Servers) {
  const shop = await asReseller(await openShop(surroundings, { ownerName: ACCOUNT_HOLDER, withdrawalFee: 2_500 }));
  const cashier = await shop.addCashier();
  const addAccount = (fields = {}) =>
    succeeding(shop.owner.post('/bank-accounts', { id: randomUUID(), ...BANK_ACCOUNT, ...fields }));
  return {
    ...shop,
    account: await addAccount(),
    closedAccount: await addAccount({ accountNumber: CLOSED_ACCOUNT }),
    invoice: await makeInvoice(shop, { type: 'reusable' }),
    /** Its payments by code that nobody has asked to refund yet. */
    refundableRrns: [],
    streams: { owner: followStream(servers, shop.owner.token), cashier: followStream(servers, cashier.token) },
  };
}
