import { createDigiflazzBiller } from './adapters/digiflazz/createDigiflazzBiller';
import { digiflazzSettings } from './adapters/digiflazz/settings';
import { createSentryMonitor } from './adapters/sentry/createSentryMonitor';
import { sentrySettings } from './adapters/sentry/settings';
import { createSmtpMailer } from './adapters/smtp/createSmtpMailer';
import { smtpSettings } from './adapters/smtp/settings';
import { createSnapGateway } from './adapters/snap/createSnapGateway';
import { snapSettings } from './adapters/snap/settings';
import { webSocketChannel } from './adapters/soundbox/webSocketChannel';
import { systemClock as clock } from './adapters/systemClock';
import { createWhatsappSender } from './adapters/whatsapp/createWhatsappSender';
import { whatsappSettings } from './adapters/whatsapp/settings';
import { createServer } from './createServer';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { createLog } from './monitoring/createLog';
import { readSettingsOrExit } from './readSettingsOrExit';
import { serverSettings } from './serverSettings';
import type { Services } from './services';

/** Work that is cut off is safe, and is taken up again. Supervisors commonly kill a process after 30 seconds. */
const SHUTDOWN_LIMIT_MS = 25_000;

const settings = readSettingsOrExit(
  serverSettings.extend({
    ...snapSettings.shape,
    ...digiflazzSettings.shape,
    ...whatsappSettings.shape,
    ...smtpSettings.shape,
    ...sentrySettings.shape,
  }),
  process.env,
);
const monitor = createSentryMonitor(settings);
const log = createLog(settings.LOG_LEVEL, monitor);

process.on('uncaughtException', crash);
await serve().catch(crash);

async function serve(): Promise<void> {
  await migrate(settings.DATABASE_URL);
  const services = createServices();
  const { http, dueWork } = createServer(services);
  // The listeners stay, because a signal sent to npm's whole group arrives twice.
  const stopRequested = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const address = await http.listen({ host: settings.HOST, port: settings.PORT });
  dueWork.start();
  log.info({ port: Number(new URL(address).port) }, 'Ready');

  await stopRequested;
  log.info('Finishing the work under way');
  setTimeout(() => crash(new Error('Stopping took too long')), SHUTDOWN_LIMIT_MS).unref();
  await http.close();
  await services.db.destroy();
  await monitor.flush();
}

function createServices(): Services {
  const db = openDatabase(settings.DATABASE_URL, log);
  const surroundings = { db, clock, log };
  return {
    ...surroundings,
    gateway: createSnapGateway(settings, surroundings),
    biller: createDigiflazzBiller(settings, surroundings),
    otpSender: createWhatsappSender(settings, surroundings),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, fromAddress: settings.MAIL_FROM }, log),
    soundboxChannel: webSocketChannel,
    settings: {
      databaseUrl: settings.DATABASE_URL,
      publicUrl: settings.PUBLIC_URL,
      secret: settings.SECRET,
      proxyCount: settings.PROXY_COUNT,
      metricsToken: settings.METRICS_TOKEN,
    },
  };
}

async function crash(error: unknown): Promise<void> {
  log.fatal({ err: error }, 'The server cannot go on');
  await monitor.flush();
  process.exit(1);
}
