import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Database } from './tables';

// A calendar date stays text: as a Date it would shift with the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (date) => date);

// A lost connection fails the query that was using it, and the pool opens another for the next.
// Without a listener, Node would end the process instead.
const outliveLostConnection = (): void => {};

export function connectDatabase(url: string): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  pool.on('error', outliveLostConnection);
  pool.on('connect', (client) => client.on('error', outliveLostConnection));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
