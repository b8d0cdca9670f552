import { expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase, dropDatabase } from '../test/support/testDatabase';
import { createDatabaseIfMissing } from './createDatabaseIfMissing';
import { administer, databaseName, developmentDatabaseUrl } from './postgres';

async function findDatabase(url) {
  const { rows } = await administer(url, 'select oid from pg_database where datname = $1', [databaseName(url)]);
  return rows;
}

test('a missing database is created', async () => {
  const url = await createEmptyDatabase();
  await dropDatabase(url);

  await createDatabaseIfMissing(url);
  onTestFinished(() => dropDatabase(url));

  expect(await findDatabase(url)).toHaveLength(1);
});

test('a database that exists is left alone', async () => {
  const url = await createEmptyDatabase();
  onTestFinished(() => dropDatabase(url));
  const before = await findDatabase(url);

  await createDatabaseIfMissing(url);

  expect(await findDatabase(url)).toEqual(before);
});

test("a refusal gives PostgreSQL's reason and an example of the setting", async () => {
  const url = new URL(developmentDatabaseUrl());
  url.username = 'no_such_user';

  await expect(createDatabaseIfMissing(url.href)).rejects.toThrow(/no_such_user.*DATABASE_URL=postgres:/s);
});
