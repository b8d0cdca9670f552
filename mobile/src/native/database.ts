import { openDatabaseSync } from 'expo-sqlite';
import type { Database } from '../device/Device';

export function openDatabase(): Database {
  const sqlite = openDatabaseSync('merchant.db');
  return { query: (sql, params = []) => sqlite.getAllAsync(sql, params) };
}
