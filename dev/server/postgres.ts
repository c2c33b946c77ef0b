import { Client } from 'pg';
import { DATABASE_URL } from './logins';

export async function queryDatabase(
  databaseUrl: string,
  sql: string,
  params: unknown[] = [],
): Promise<Record<string, unknown>[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return (await client.query<Record<string, unknown>>(sql, params)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function createDatabase(name: string): Promise<string> {
  const rows = await queryDatabase(
    DATABASE_URL,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length === 0)
    await queryDatabase(DATABASE_URL, `CREATE DATABASE ${name}`);
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Stop its clients first. FORCE would fail on an autovacuum worker, which this login may not signal. */
export async function dropDatabase(name: string): Promise<void> {
  await queryDatabase(DATABASE_URL, `DROP DATABASE ${name}`);
}
