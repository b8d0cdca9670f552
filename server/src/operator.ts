import { pino } from 'pino';
import { z } from 'zod';
import { runOperatorCommand } from './back-office/operators/runOperatorCommand';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { Refusal } from './Refusal';

const environmentSchema = z.object({
  DATABASE_URL: z.string("must be the server's database").startsWith('postgres'),
  SECRET: z.string("must be the server's secret, of 32 characters or more").min(32),
});

try {
  console.log(await run(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
}

async function run(words: string[]): Promise<string> {
  const environment = environmentSchema.safeParse(process.env);
  if (!environment.success) throw new Refusal('invalid_request', { message: z.prettifyError(environment.error) });
  const { DATABASE_URL: databaseUrl, SECRET: secret } = environment.data;

  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl, pino());
  try {
    return await runOperatorCommand({ db, clock: { now: () => new Date() }, settings: { secret } }, words);
  } finally {
    await db.destroy();
  }
}
