import { randomBytes } from 'node:crypto';
import { administer, databaseName, developmentDatabaseUrl, siblingUrl } from '../../dev/postgres';
import { migrate } from '../../server/src/db/migrate';

export async function createEmptyDatabase(template = 'template1') {
  const url = siblingUrl(developmentDatabaseUrl(), `qris_test_${randomBytes(8).toString('hex')}`);
  await administer(url, `create database ${databaseName(url)} template ${template}`);
  return url;
}

/** A migrated database of its own. A test run copies the one that globalSetup made, which is quicker. */
export async function createTestDatabase() {
  const template = process.env.TEST_TEMPLATE_DATABASE;
  const url = await createEmptyDatabase(template);
  if (!template) await migrate(url);
  return url;
}

export async function dropDatabase(url: string) {
  await administer(url, `drop database ${databaseName(url)} with (force)`);
}
