import { userInfo } from 'node:os';
import pg from 'pg';

/** `DATABASE_URL`, or the database `qris_dev` on this computer's server. */
export function developmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/qris_dev`;
}

/** The address of another database on the same server. */
export function siblingUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

export function databaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** Runs a statement that is about a database, such as CREATE DATABASE, from outside it. */
export async function administer(url: string, statement: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(siblingUrl(url, 'postgres'));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}
