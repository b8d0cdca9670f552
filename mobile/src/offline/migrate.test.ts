import { openTestDatabase } from '../../test/openTestDatabase';
import { migrate } from './migrate';

const createNotes = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kopi')"];
const addPrice = ['ALTER TABLE notes ADD COLUMN price INTEGER DEFAULT 5000'];

test('a later release keeps what an earlier one stored', async () => {
  const database = await openTestDatabase();
  await migrate(database, [createNotes]);

  await migrate(database, [createNotes, addPrice]);

  expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'kopi', price: 5000 }]);
});

test('a migration that fails halfway leaves nothing behind, and runs again at the next start', async () => {
  const database = await openTestDatabase();
  await expect(migrate(database, [createNotes, [...addPrice, 'NOT SQL']])).rejects.toThrow('syntax error');

  await migrate(database, [createNotes, addPrice]);

  expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'kopi', price: 5000 }]);
});
