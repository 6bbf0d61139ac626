import { API_LIMITS, type PullReply } from '@mistmark/domain';
import { sql } from 'kysely';

import type { Database } from '../db/tables';

/** Restoring a dump gives the table a new oid, so that kind of restore sets a new epoch by itself. */
async function currentEpoch(db: Database): Promise<string> {
  const row = await db
    .selectFrom('sync_epoch')
    .select(sql<string>`md5(id::text || 'synced_rows'::regclass::oid)`.as('epoch'))
    .executeTakeFirstOrThrow();
  return row.epoch;
}

export async function pullChanges(db: Database, userId: string, since: Date): Promise<PullReply> {
  const [epoch, rows] = await Promise.all([
    currentEpoch(db),
    db
      .selectFrom('synced_rows')
      .select(['type', 'data', 'stamp'])
      .where('user_id', '=', userId)
      .where('stamp', '>', since)
      .orderBy('stamp')
      .limit(API_LIMITS.pullRows + 1)
      .execute(),
  ]);
  const page = rows.slice(0, API_LIMITS.pullRows);
  return {
    changes: page.map(({ type, data }) => ({ type, row: data })) as PullReply['changes'],
    since: (page.at(-1)?.stamp ?? since).toISOString(),
    more: rows.length > page.length,
    epoch,
  };
}
