/** The statements that take the phone's database from each version to the next. Add to the end, and never edit one. */
export const migrations: string[][] = [
  [
    'CREATE TABLE stored_values (key TEXT PRIMARY KEY, json TEXT NOT NULL)',
    'CREATE TABLE saved_replies (key TEXT PRIMARY KEY, json TEXT NOT NULL, saved_at INTEGER NOT NULL)',
  ],
  [
    `CREATE TABLE queued_sales (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      merchant_id TEXT NOT NULL,
      request TEXT NOT NULL,
      status TEXT NOT NULL,
      refusal TEXT NOT NULL
    )`,
  ],
  ['CREATE TABLE products (id TEXT PRIMARY KEY, json TEXT NOT NULL)'],
  [
    `CREATE TABLE local_shifts (
      id TEXT PRIMARY KEY,
      merchant_id TEXT NOT NULL,
      record TEXT NOT NULL,
      status TEXT NOT NULL
    )`,
  ],
];
