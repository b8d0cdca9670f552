import { pino } from 'pino';
import { systemClock } from './adapters/systemClock';
import { runOperatorCommand } from './back-office/operators/runOperatorCommand';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { readSettingsOrExit } from './readSettingsOrExit';
import { Refusal } from './Refusal';
import { serverSettings } from './serverSettings';

try {
  console.log(await run(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
}

async function run(words: string[]): Promise<string> {
  const schema = serverSettings.pick({ DATABASE_URL: true, SECRET: true });
  const { DATABASE_URL: databaseUrl, SECRET: secret } = readSettingsOrExit(schema, process.env);

  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl, pino());
  try {
    return await runOperatorCommand({ db, clock: systemClock, settings: { secret } }, words);
  } finally {
    await db.destroy();
  }
}
