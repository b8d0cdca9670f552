import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Database } from '../../mobile/src/device/Device';
import { sqlJsDatabase } from './sqlJsDatabase';

const STORAGE_KEY = 'sqlite';

/** SQLite in memory, saved as the page unloads, so that a reload is like restarting the app. */
export async function openTabDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const saved = sessionStorage.getItem(STORAGE_KEY) ?? '';
  const sqlite = new sqlJs.Database(Uint8Array.from(saved, (character) => character.charCodeAt(0)));

  window.addEventListener('pagehide', () => {
    sessionStorage.setItem(STORAGE_KEY, Array.from(sqlite.export(), (byte) => String.fromCharCode(byte)).join(''));
  });

  return sqlJsDatabase(sqlite);
}
