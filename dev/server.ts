import { pino } from 'pino';
import { BACK_OFFICE_PATH } from '../server/src/back-office/paths';
import { DEMO_CASHIER_PHONE, DEMO_OWNER_PHONE, DEMO_PIN } from './demo/Demo';
import { createDatabaseIfMissing } from './createDatabaseIfMissing';
import { readSettings } from './settings';
import { SetupProblem } from './SetupProblem';
import { startDevelopment } from './startDevelopment';

try {
  await serve();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}

async function serve(): Promise<void> {
  const settings = readSettings();
  await createDatabaseIfMissing(settings.databaseUrl);
  const development = await startDevelopment(settings, { log: pino({ level: 'warn' }), printCode: console.log });

  console.log(`Server     ${settings.publicUrl ?? development.serverUrl}`);
  console.log(`Simulator  ${development.simulatorUrl}`);
  console.log(`Operator   ${development.serverUrl}${BACK_OFFICE_PATH}, with the sign-in that the simulator shows`);
  console.log(`Sign in as ${DEMO_OWNER_PHONE} (owner, PIN ${DEMO_PIN}) or ${DEMO_CASHIER_PHONE} (cashier).`);
  console.log('Sign-in codes appear here and in the simulator.');

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await development.stop();
}

function explain(error: unknown): unknown {
  if (error instanceof SetupProblem) return error.message;
  if (error instanceof Error && 'syscall' in error && error.syscall === 'listen') {
    return `${error.message}\nStop whatever holds that port, or change HOST, PORT or SIMULATOR_PORT.`;
  }
  return error;
}
