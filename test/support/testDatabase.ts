import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { administer, databaseName, developmentDatabaseUrl, siblingUrl } from '../../dev/postgres';
import { migrate } from '../../server/src/db/migrate';

/** Databases that this process has finished with and emptied. Reusing one is far quicker than making one. */
const spare: string[] = [];

export function createEmptyDatabase() {
  return copyDatabase('template1', 'qris_test');
}

export async function createMigratedDatabase() {
  const url = await createEmptyDatabase();
  await migrate(url);
  return url;
}

export async function dropDatabase(url: string) {
  await administer(url, `drop database ${databaseName(url)} with (force)`);
}

/** A migrated database with no rows, for one test. It is named after globalSetup's template, which drops it. */
export async function borrowDatabase() {
  const template = process.env.TEST_TEMPLATE_DATABASE;
  if (!template) throw new Error('Run the setup in test/support/globalSetup.ts first');
  return spare.pop() ?? copyDatabase(template, template);
}

export async function giveBackDatabase(url: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await deleteAllRows(client);
  } finally {
    await client.end();
  }
  spare.push(url);
}

async function copyDatabase(template: string, prefix: string) {
  const url = siblingUrl(developmentDatabaseUrl(), `${prefix}_${randomBytes(6).toString('hex')}`);
  await administer(url, `create database ${databaseName(url)} template ${template}`);
  return url;
}

/** One statement empties every table, so foreign keys never object. Triggers keep some tables append-only. */
async function deleteAllRows(client: pg.Client) {
  const { rows } = await client.query(`
    select tablename as name, exists (select from pg_trigger where tgrelid = tablename::regclass and not tgisinternal) as guarded
    from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`);
  const guarded = rows.filter((table) => table.guarded);
  await client.query(`
    ${guarded.map(({ name }) => `alter table ${name} disable trigger user;`).join('')}
    with ${rows.map(({ name }) => `old_${name} as (delete from ${name})`).join(', ')} select;
    ${guarded.map(({ name }) => `alter table ${name} enable trigger user;`).join('')}`);
}
