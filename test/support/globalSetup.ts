import { administer, databaseName, developmentDatabaseUrl, siblingUrl } from '../../dev/postgres';
import { createMigratedDatabase, dropDatabase } from './testDatabase';

export async function setup() {
  process.env.TEST_TEMPLATE_DATABASE = databaseName(await createMigratedDatabase());
}

/** Drops the template and every copy of it. */
export async function teardown() {
  const url = developmentDatabaseUrl();
  const { rows } = await administer(url, 'select datname from pg_database where starts_with(datname, $1)', [
    process.env.TEST_TEMPLATE_DATABASE,
  ]);
  for (const { datname } of rows) await dropDatabase(siblingUrl(url, datname));
}
