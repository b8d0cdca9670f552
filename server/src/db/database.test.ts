import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../../test/support/serverTest';
import { openDatabase } from './database';

test('a connection opens with no setting that PgBouncer refuses', async ({ world }) => {
  const { rows } = await sql`
    select name from pg_settings
    where source = 'client' and name not in ('application_name', 'client_encoding')`.execute(world.db);

  expect(rows).toEqual([]);
});

test.for([
  ['lock_timeout', '5s'],
  ['idle_in_transaction_session_timeout', '30s'],
])('a connection has a %s of %s', async ([name, limit], { world }) => {
  const { rows } = await sql`select current_setting(${name}) as limit`.execute(world.db);

  expect(rows).toEqual([{ limit }]);
});

test('PostgreSQL stops working on a statement that was given up', async ({ world }) => {
  const impatient = openDatabase(world.settings.databaseUrl, world.services.log, 200);
  onTestFinished(() => impatient.destroy());
  const sleepers = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`;

  await expect(sql`select pg_sleep(60)`.execute(impatient)).rejects.toThrow();

  await expect.poll(async () => (await sleepers.execute(world.db)).rows).toEqual([]);
});
