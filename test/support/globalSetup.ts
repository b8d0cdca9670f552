import { databaseName, developmentDatabaseUrl, siblingUrl } from '../../dev/postgres';
import { createTestDatabase, dropDatabase } from './testDatabase';

export async function setup() {
  process.env.TEST_TEMPLATE_DATABASE = databaseName(await createTestDatabase());
}

export async function teardown() {
  const template = process.env.TEST_TEMPLATE_DATABASE;
  if (template) await dropDatabase(siblingUrl(developmentDatabaseUrl(), template));
}
