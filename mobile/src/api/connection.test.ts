import { openTestDatabase } from '../../test/openTestDatabase';
import { migrate } from '../offline/migrate';
import { migrations } from '../offline/migrations';
import { restoreConnection } from './connection';

const at = (time: string) => Date.parse(`2025-03-14T${time}Z`);

async function connectionWithPhoneAt(time: string) {
  const database = await openTestDatabase();
  await migrate(database, migrations);
  return restoreConnection(database, () => at(time));
}

test("a reply that took 12 seconds doesn't set a right clock back", async () => {
  const connection = await connectionWithPhoneAt('10:00:12');

  connection.noteReply('2025-03-14T10:00:00Z', at('10:00:00'));

  expect(connection.toServerTime(at('10:00:12'))).toBe(at('10:00:12'));
});

test.each(['07:00:00', '13:00:00'])("a phone that reads %s is set to the server's time", async (phoneTime) => {
  const connection = await connectionWithPhoneAt(phoneTime);

  connection.noteReply('2025-03-14T10:00:00Z', at(phoneTime));

  expect(connection.toServerTime(at(phoneTime))).toBe(at('10:00:00'));
});

test("an old request that times out after a newer one was answered doesn't count as being offline", async () => {
  const connection = await connectionWithPhoneAt('10:00:20');
  connection.noteReply('2025-03-14T10:00:20Z', at('10:00:19'));

  connection.noteNoReply(at('10:00:00'));

  expect(connection.offline.get()).toBe(false);
});
