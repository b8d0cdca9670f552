import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase, dropDatabase } from '../../../test/support/testDatabase';
import { migrate } from './migrate';
import { migrations } from './migrations';

test('three processes that start together run each migration once', async () => {
  const url = await createEmptyDatabase();
  onTestFinished(() => dropDatabase(url));

  await Promise.all([migrate(url), migrate(url), migrate(url)]);

  const pool = new pg.Pool({ connectionString: url });
  const { rows } = await pool.query('select name from kysely_migration order by name').finally(() => pool.end());
  expect(rows.map((row) => row.name)).toEqual(Object.keys(migrations));
});

test('an older release refuses a database that a newer one has migrated', async () => {
  const url = await createEmptyDatabase();
  onTestFinished(() => dropDatabase(url));
  await migrate(url);
  const pool = new pg.Pool({ connectionString: url });

  await pool.query("insert into kysely_migration values ('999-future', '2099-01-01')").finally(() => pool.end());

  await expect(migrate(url)).rejects.toThrow('A newer release');
});
