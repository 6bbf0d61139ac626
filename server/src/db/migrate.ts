import { Migrator, type Migration } from 'kysely';

import * as firstTables from './migrations/001-first-tables';
import type { Database } from './tables';

const MIGRATIONS: Record<string, Migration> = { '001-first-tables': firstTables };

/** Kysely holds a lock while it migrates, so several servers can start together. */
export async function migrateToLatest(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
