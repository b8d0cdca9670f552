import { z } from 'zod';
import { openTestDatabase } from '../../test/openTestDatabase';
import type { Database } from '../device/Device';
import { migrate } from '../offline/migrate';
import { migrations } from '../offline/migrations';
import { openReplyCache } from './replyCache';

const totalSchema = z.object({ total: z.int() });
let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
  await migrate(database, migrations);
});

test('a reply is there at the next launch, with the time that it came', async () => {
  const { queryClient } = await openReplyCache(database);
  queryClient.setQueryData(['/home'], { total: 18_000 }, { updatedAt: 1_000 });

  const nextLaunch = await openReplyCache(database);

  expect(nextLaunch.restore(['/home'], totalSchema)).toEqual({ total: 18_000 });
  expect(nextLaunch.savedAt(['/home'])).toBe(1_000);
});

test('a reply that an older release saved in another shape is not shown', async () => {
  const { queryClient } = await openReplyCache(database);
  queryClient.setQueryData(['/home'], { sum: '18.000' });

  const nextLaunch = await openReplyCache(database);

  expect(nextLaunch.restore(['/home'], totalSchema)).toBeUndefined();
});

test('a launch keeps the newest 500 replies', async () => {
  const { queryClient } = await openReplyCache(database);
  for (let number = 1; number <= 501; number += 1) {
    queryClient.setQueryData(['/receipt', number], { total: number }, { updatedAt: number });
  }

  const nextLaunch = await openReplyCache(database);

  expect(nextLaunch.restore(['/receipt', 1], totalSchema)).toBeUndefined();
  expect(nextLaunch.restore(['/receipt', 2], totalSchema)).toEqual({ total: 2 });
});
