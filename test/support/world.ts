import { pino } from 'pino';
import { FakeBiller } from '../../dev/fakes/FakeBiller';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeGateway } from '../../dev/fakes/FakeGateway';
import { FakeMailer } from '../../dev/fakes/FakeMailer';
import { FakeOtpSender } from '../../dev/fakes/FakeOtpSender';
import { FakeSoundboxChannel } from '../../dev/fakes/FakeSoundboxChannel';
import { createServer } from '../../server/src/createServer';
import { openDatabase } from '../../server/src/db/database';
import type { MerchantRow } from '../../server/src/db/tables/people';
import type { Services } from '../../server/src/services';
import { createClient } from './client';
import { openShop, signInNewUser } from './shop';
import { borrowDatabase, giveBackDatabase } from './testDatabase';

/** Mid-morning and mid-month in Jakarta, so that no test crosses a day's end by chance. */
const START = new Date('2025-03-14T10:00:00+07:00');

/** The real server on a database of its own, with stand-ins for the world outside. Due work runs only when asked. */
export async function startWorld() {
  const database = await borrowDatabase();
  const databaseUrl = database.url;
  const log = pino({ level: 'error' });
  const clock = new FakeClock(START);
  const fakes = {
    clock,
    gateway: new FakeGateway({ clock }),
    otpSender: new FakeOtpSender(),
    mailer: new FakeMailer(),
    soundboxChannel: new FakeSoundboxChannel(),
    biller: new FakeBiller({ clock }),
  };
  const settings = {
    databaseUrl,
    publicUrl: 'http://127.0.0.1',
    secret: 'a secret for tests, and for nothing else',
    proxyCount: 0,
  };
  const stops: (() => Promise<void>)[] = [];

  /** Each server has its own connections and memory, as another process would. */
  async function startServer(replacements: Partial<Services> = {}) {
    const ownDb = openDatabase(databaseUrl, log);
    const services = { ...fakes, db: ownDb, log, settings, ...replacements };
    const server = createServer(services);
    const url = await server.http.listen({ host: '127.0.0.1', port: 0 });
    stops.push(async () => {
      await server.http.close();
      await ownDb.destroy();
    });
    return { url, server, services };
  }

  const { url, server, services } = await startServer({ db: database.db });
  settings.publicUrl = url; // The port is known only now.
  const { db } = services;
  const surroundings = { ...fakes, db, url, settings };
  fakes.gateway.deliverTo(url);
  fakes.biller.deliverTo(url);

  return {
    ...surroundings,
    server,
    services,
    startServer,
    stranger: createClient(url),
    signInNewUser: () => signInNewUser(surroundings),
    openShop: (columns?: Partial<MerchantRow>) => openShop(surroundings, columns),
    cases: () => db.selectFrom('cases').selectAll().orderBy('createdAt').execute(),
    runDueWork: server.dueWork.runNow,
    async advanceMinutes(minutes: number) {
      clock.advanceMinutes(minutes);
      await server.dueWork.runNow();
    },
    async stop() {
      await Promise.all(stops.map((stop) => stop()));
      await giveBackDatabase(database);
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
