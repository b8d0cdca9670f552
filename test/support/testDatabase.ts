import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { pino } from 'pino';
import { administer, databaseName, developmentDatabaseUrl, siblingUrl } from '../../dev/postgres';
import { openDatabase, type Database } from '../../server/src/db/database';
import { migrate } from '../../server/src/db/migrate';

type Borrowed = { url: string; db: Database };

/** Databases that this process has emptied. Reusing one, with its connections, is far quicker than making one. */
const spare: Borrowed[] = [];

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
  const used = spare.pop();
  if (used) return used;

  const url = await copyDatabase(template, template);
  // No test crashes PostgreSQL itself, so none needs to wait for its disk.
  await administer(url, `alter database ${databaseName(url)} set synchronous_commit = off`);
  return { url, db: openDatabase(url, pino({ level: 'error' })) };
}

export async function giveBackDatabase(database: Borrowed) {
  await deleteAllRows(database.db);
  spare.push(database);
}

async function copyDatabase(template: string, prefix: string) {
  const url = siblingUrl(developmentDatabaseUrl(), `${prefix}_${randomBytes(6).toString('hex')}`);
  await administer(url, `create database ${databaseName(url)} template ${template}`);
  return url;
}

/** One statement empties every table, so foreign keys never object. Triggers keep some tables append-only. */
async function deleteAllRows(db: Database) {
  const { rows } = await sql<{ name: string; guarded: boolean }>`
    select tablename as name, exists (select from pg_trigger where tgrelid = tablename::regclass and not tgisinternal) as guarded
    from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`.execute(db);
  const guarded = rows.filter((table) => table.guarded);
  await sql
    .raw(
      `
    ${guarded.map(({ name }) => `alter table ${name} disable trigger user;`).join('')}
    with ${rows.map(({ name }) => `old_${name} as (delete from ${name})`).join(', ')} select;
    ${guarded.map(({ name }) => `alter table ${name} enable trigger user;`).join('')}`,
    )
    .execute(db);
}
