/** The statements that take the phone's database from each version to the next. Add to the end, and never edit one. */
export const migrations: string[][] = [
  [
    'CREATE TABLE stored_values (key TEXT PRIMARY KEY, json TEXT NOT NULL)',
    'CREATE TABLE saved_replies (key TEXT PRIMARY KEY, json TEXT NOT NULL, saved_at INTEGER NOT NULL)',
  ],
];
