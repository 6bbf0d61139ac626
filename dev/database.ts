import pg from 'pg';
import { z } from 'zod';

import { readSettings, settingsSchema } from '../server/src/settings';

const LOCAL_SERVER = 'postgres://postgres:postgres@localhost:5432/postgres';

const { DATABASE_URL } = readSettings(
  z.object({ DATABASE_URL: settingsSchema.shape.DATABASE_URL.default(LOCAL_SERVER) }),
);

/** The address of another database on the server that DATABASE_URL names. */
export function siblingDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export async function runOnServer(
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: DATABASE_URL, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Could not use PostgreSQL (${message || code}).\nSet DATABASE_URL, in the environment or .env, to a running server and a role that can create databases, such as ${LOCAL_SERVER}`,
    );
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string): Promise<string> {
  const existing = await runOnServer('select 1 from pg_database where datname = $1', [name]);
  if (existing.rowCount === 0)
    await runOnServer(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  return siblingDatabaseUrl(name);
}
