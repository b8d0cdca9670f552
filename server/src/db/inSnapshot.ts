import type { Database } from './database';

/** Runs reads that must agree with each other: all of them see the database as it stood at one moment. */
export function inSnapshot<Result>(db: Database, read: (snapshot: Database) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}
