import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase, dropDatabase } from '../../../test/support/testDatabase';
import { migrate } from './migrate';
import { migrations } from './migrations';

const firstRelease = Object.fromEntries(Object.entries(migrations).slice(0, 32));

async function emptyDatabase() {
  const url = await createEmptyDatabase();
  onTestFinished(() => dropDatabase(url));
  return url;
}

async function query(url: string, statement: string) {
  const pool = new pg.Pool({ connectionString: url });
  return (await pool.query(statement).finally(() => pool.end())).rows;
}

test('three processes that start together run each migration once', async () => {
  const url = await emptyDatabase();

  await Promise.all([migrate(url), migrate(url), migrate(url)]);

  const rows = await query(url, 'select name from kysely_migration order by name');
  expect(rows.map((row) => row.name)).toEqual(Object.keys(migrations));
});

test('a payment stored by the first release is unchanged by the later migrations', async () => {
  const url = await emptyDatabase();
  await migrate(url, firstRelease);
  const stored = await query(
    url,
    `with owner as (
      insert into users (id, phone, created_at) values (gen_random_uuid(), '+6281234567890', now()) returning id
    ), shop as (
      insert into merchants (id, owner_uid, business_name, category, city, status, created_at)
      select gen_random_uuid(), id, 'Warung', '5812', 'Bandung', 'pending_review', now() from owner returning id
    )
    insert into transactions (id, merchant_id, type, gross, fee, net, rate_basis_points, rrn, oddities, status, created_at)
    select gen_random_uuid(), id, 'qris_in', 50000, 150, 49850, 30, '412300998877', '{}', 'success', now() from shop
    returning *`,
  );

  await migrate(url);

  expect(await query(url, 'select * from transactions')).toMatchObject(stored);
});

test('an older release refuses a database that a newer one has migrated', async () => {
  const url = await emptyDatabase();
  await migrate(url);

  await expect(migrate(url, firstRelease)).rejects.toThrow('A newer release');
});
