import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { createDigiflazzBiller } from '../../server/src/adapters/digiflazz/createDigiflazzBiller';
import { digiflazzSettings } from '../../server/src/adapters/digiflazz/settings';
import { createSnapGateway } from '../../server/src/adapters/snap/createSnapGateway';
import { snapSettings } from '../../server/src/adapters/snap/settings';
import { createServer } from '../../server/src/createServer';
import { startSession } from '../../server/src/sessions/sessions';
import { startSnapServer } from '../providers/snapServer';
import { startDigiflazzServer } from '../providers/startDigiflazzServer';
import { signInToBackOffice } from '../support/backOffice';
import { createClient } from '../support/client';
import type { Shop } from '../support/shop';
import { asReseller } from '../support/topups';
import { ACCOUNT_HOLDER } from '../support/withdrawals';
import { startWorld, type World } from '../support/world';
import { browser, type Call } from './send';

export const PROGRAM_CODE = 'BANDUNG';

export type Scene = Awaited<ReturnType<typeof openScene>>;

/**
 * By route, with a remark after a comma if the route has several. Each sets up whatever its call needs, and is asked
 * again once a call may have used that up.
 */
export type GoodCalls = Record<string, (scene: Scene) => Call | Promise<Call>>;

/** What the calls share. Most go to one `shop`, so that the routes which read it meet the odd values that were taken. */
export async function openScene() {
  const world = await startWorld();
  const shop = await world.openShop({ balance: 1_000_000_000 });
  const reseller = await asReseller({ ...shop, owner: await signInAgain(world, shop.owner) });
  const pin = await world.db.selectFrom('pins').select('hash').executeTakeFirstOrThrow();

  const operator = await signInToBackOffice(world);
  await operator.submit('/back-office/programs', { code: PROGRAM_CODE, name: 'UMKM Bandung' });

  const [snap, digiflazz] = await Promise.all([startSnapServer(world.clock), startDigiflazzServer()]);
  const quietly = { ...world.services, log: pino({ level: 'silent' }) };
  const { server } = await world.startServer({
    gateway: createSnapGateway(snapSettings.parse(snap.env), quietly),
    biller: createDigiflazzBiller(digiflazzSettings.parse(digiflazz.env), quietly),
  });

  return {
    world,
    shop,
    /** The same shop, in a session whose owner has entered the PIN. */
    reseller,
    operator: await formSenderFor(operator),
    snap,
    digiflazz,
    /** A second server on the same database, with the real adapters. */
    realHttp: server.http,

    /** A session may make only so many requests a minute. */
    renewOwnersSession: async () => Object.assign(shop.owner, await signInAgain(world, shop.owner)),

    /** For a call that could lock the PIN, or fill a limit. It copies the PIN's hash, which is slow to make. */
    async openShopWithPin(columns = {}) {
      const opened = await world.openShop({ ownerName: ACCOUNT_HOLDER, ...columns });
      await world.db
        .insertInto('pins')
        .values({ ...pin, merchantId: opened.id, changeId: randomUUID() })
        .execute();
      return opened;
    },

    /** Timed work has nobody to answer, so it only logs its failures. */
    async errorsOfDueWork() {
      const lines = [];
      const log = pino({ level: 'error' }, { write: (line) => lines.push(line) });
      await createServer({ ...world.services, log }).dueWork.runNow();
      return lines;
    },

    stop: () => Promise.all([world.stop(), snap.stop(), digiflazz.stop()]),
  };
}

async function signInAgain({ db, clock, url }: World, { uid }: Shop['owner']) {
  const token = await startSession(db, uid, clock.now());
  return { token, ...createClient(url, token) };
}

/** Sends forms with this back-office visitor's cookies and CSRF token. */
export async function formSenderFor(visitor) {
  const [, csrfToken] = /name="_csrf" value="([^"]+)"/.exec((await visitor.get('/back-office/sign-in')).html);
  return browser([...visitor.cookies.values()].join('; '), { _csrf: csrfToken });
}

/** Pays 18,000, and gives the id of its transaction. */
export async function payToSticker({ db }: World, shop: Shop) {
  const { rrn } = await shop.paySticker(18_000);
  const { id } = await db.selectFrom('transactions').select('id').where('rrn', '=', rrn).executeTakeFirstOrThrow();
  return id;
}
