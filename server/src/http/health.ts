import { sql } from 'kysely';

import type { Routes } from '../parts';
import { ApiError } from './errors';

export const healthRoute: Routes = async (app, { db }) => {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await sql`select 1`.execute(db).catch((cause: unknown) => {
      throw new ApiError(503, 'database_unavailable', 'The database is not answering.', { cause });
    });
    return { status: 'ok' };
  });
};
