// The entry point of a server that will be killed. It has the real adapters, and a clock that its parent can move.
import { pino } from 'pino';
import { FakeMailer } from '../../../dev/fakes/FakeMailer';
import { FakeOtpSender } from '../../../dev/fakes/FakeOtpSender';
import { FakeSoundboxChannel } from '../../../dev/fakes/FakeSoundboxChannel';
import { createDigiflazzBiller } from '../../../server/src/adapters/digiflazz/createDigiflazzBiller';
import { digiflazzSettings } from '../../../server/src/adapters/digiflazz/settings';
import { createSnapGateway } from '../../../server/src/adapters/snap/createSnapGateway';
import { snapSettings } from '../../../server/src/adapters/snap/settings';
import { createServer } from '../../../server/src/createServer';
import { openDatabase } from '../../../server/src/db/database';

const { settings, providers } = JSON.parse(process.env.SERVER_SETUP);
let clockOffsetMs = Number(process.env.CLOCK_OFFSET_MS);

const log = pino({ level: 'fatal' }); // Errors are expected here, by the hundred.
const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
const surroundings = { db: openDatabase(settings.databaseUrl, log), clock, log };

const { http, dueWork } = createServer({
  ...surroundings,
  gateway: createSnapGateway(snapSettings.parse(providers), surroundings),
  biller: createDigiflazzBiller(digiflazzSettings.parse(providers), surroundings),
  otpSender: new FakeOtpSender(),
  mailer: new FakeMailer(),
  soundboxChannel: new FakeSoundboxChannel(),
  settings,
});

process.on('disconnect', () => process.exit());
process.on('message', async (newOffsetMs: number) => {
  clockOffsetMs = newOffsetMs;
  await dueWork.runNow();
  process.send('done');
});

http.listen({ host: '127.0.0.1', port: 0 }).then((url) => {
  dueWork.start();
  process.send(url);
});
