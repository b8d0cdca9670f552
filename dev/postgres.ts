import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Linux packages of PostgreSQL let a user in without a password through a socket here, but not through TCP. */
const SOCKET_FOLDER = '/var/run/postgresql';
const CONNECT_TIMEOUT_MS = 10_000;

/** `DATABASE_URL`, or the database `qris_dev` on this computer's server. */
export function developmentDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  const host = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? SOCKET_FOLDER : '127.0.0.1';
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}:5432/qris_dev`;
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
  const client = new pg.Client({
    connectionString: siblingUrl(url, 'postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}
