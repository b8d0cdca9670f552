import type { FastifyBaseLogger } from 'fastify';
import { webSocketChannel } from '../server/src/adapters/soundbox/webSocketChannel';
import { BACK_OFFICE_PATH } from '../server/src/back-office/paths';
import { createServer } from '../server/src/createServer';
import { openDatabase } from '../server/src/db/database';
import { migrate } from '../server/src/db/migrate';
import { demoOperatorCredentials } from './demo/operator';
import { seedDemo } from './demo/seedDemo';
import { demoSoundbox } from './demo/soundbox';
import { FakeBiller } from './fakes/FakeBiller';
import { FakeClock } from './fakes/FakeClock';
import { FakeGateway } from './fakes/FakeGateway';
import { FakeMailer } from './fakes/FakeMailer';
import { FakeOtpSender } from './fakes/FakeOtpSender';
import { SavedMemory } from './SavedMemory';
import { LOOPBACK, type Settings } from './settings';
import { createSimulator } from './simulator/createSimulator';
import { SimulatedSoundbox } from './simulator/SimulatedSoundbox';

export type Development = { serverUrl: string; simulatorUrl: string; stop: () => Promise<void> };

type Output = { log: FastifyBaseLogger; printCode?: (line: string) => void };

const SECRET = 'This secret guards only development data';

/** Starts the server on stand-ins, with the demo shop, and the simulator that drives those stand-ins. */
export async function startDevelopment(settings: Settings, { log, printCode }: Output): Promise<Development> {
  const { databaseUrl } = settings;
  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl, log);

  const memory = await SavedMemory.open(db);
  const clock = new FakeClock(undefined, memory);
  const gateway = new FakeGateway({ clock, memory });
  const biller = new FakeBiller({ clock, memory });
  const otpSender = new FakeOtpSender({ log: printCode, memory });
  const mailer = new FakeMailer(memory);
  const publicUrl = new URL(settings.publicUrl ?? `http://${LOOPBACK}`).origin;
  const services = {
    db,
    clock,
    log,
    gateway,
    biller,
    otpSender,
    mailer,
    soundboxChannel: webSocketChannel,
    settings: { databaseUrl, publicUrl, secret: SECRET, proxyCount: 0 },
  };
  const soundboxCredentials = await demoSoundbox(services, memory);
  await seedDemo({ services, gateway, soundboxSerial: soundboxCredentials.serial }, memory);

  const { http, dueWork } = createServer(services);
  const serverUrl = await http.listen({ host: settings.host, port: settings.port });
  if (settings.publicUrl === undefined) services.settings.publicUrl = serverUrl; // The port is known only now.
  gateway.deliverTo(serverUrl);
  biller.deliverTo(serverUrl);
  dueWork.start();

  const soundbox = new SimulatedSoundbox(serverUrl, soundboxCredentials);
  soundbox.switchOn();

  const backOffice = { url: serverUrl + BACK_OFFICE_PATH, credentials: await demoOperatorCredentials(services) };
  const simulator = await createSimulator({
    clock,
    gateway,
    biller,
    otpSender,
    mailer,
    soundbox,
    backOffice,
    runDueWork: dueWork.runNow,
  });
  // Whatever the simulator has acknowledged is saved, however the process then ends.
  simulator.addHook('onSend', () => memory.save());
  const simulatorUrl = await simulator.listen({ host: LOOPBACK, port: settings.simulatorPort });

  async function stop(): Promise<void> {
    await simulator.close();
    soundbox.switchOff();
    await http.close();
    await memory.save();
    await db.destroy();
  }
  return { serverUrl, simulatorUrl, stop };
}
