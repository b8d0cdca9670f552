import type { Database as SqlJs } from 'sql.js';
import type { Database } from '../../mobile/src/device/Device';

/** The phone's SQLite, played by sql.js. */
export function sqlJsDatabase(sqlite: SqlJs): Database {
  return {
    async query(sql, params = []) {
      const rows: unknown[] = [];
      sqlite.each(
        sql,
        params,
        (row) => rows.push(row),
        () => {},
      );
      return rows;
    },
  };
}
