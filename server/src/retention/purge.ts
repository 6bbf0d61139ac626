import { datesOnEarth, DAY_MS } from '@mistmark/domain';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type RawBuilder } from 'kysely';

import { SESSION_IDLE_MS } from '../auth/sessions';
import type { ServerParts } from '../parts';
import { withAccountLock, type LockedAccount } from '../sync/accountLock';

/** Deleted, and past its last day of keeping in every time zone. */
function isDue(now: Date): RawBuilder<boolean> {
  return sql`type = 'treatment' and data ->> 'deletedAt' is not null and retain_until < ${datesOnEarth(now).earliest}`;
}

async function purgeAccount({ db, userId, now, nextStamp }: LockedAccount): Promise<number> {
  // Asked again under the lock: another server may have purged it, or a device restored it.
  const due = await db
    .selectFrom('synced_rows')
    .select('id')
    .where('user_id', '=', userId)
    .where(isDue(now))
    .execute();
  for (const { id } of due) {
    // The id stays behind, so that a device that was away still learns of the delete.
    await db
      .updateTable('synced_rows')
      .set({
        type: 'purged',
        data: sql`jsonb_build_object('id', id)`,
        digest: '',
        stamp: nextStamp(),
      })
      .where((is) => is.and({ user_id: userId, id, type: 'treatment' }))
      .execute();
    const ofTreatment = { user_id: userId, treatment_id: id };
    await db
      .deleteFrom('synced_rows')
      .where((is) => is.and(ofTreatment))
      .where('type', '!=', 'purged')
      .execute();
    await db
      .deleteFrom('row_versions')
      .where((is) => is.and(ofTreatment))
      .execute();
    await db
      .deleteFrom('photos')
      .where((is) => is.and(ofTreatment))
      .execute();
  }
  return due.length;
}

/** The only code that hard-deletes a record. Returns how many treatments it removed. */
export async function purgeExpiredRecords(parts: ServerParts): Promise<number> {
  const accounts = await parts.db
    .selectFrom('synced_rows')
    .select('user_id')
    .distinct()
    .where(isDue(parts.now()))
    .execute();
  let purged = 0;
  for (const { user_id } of accounts) purged += await withAccountLock(parts, user_id, purgeAccount);
  return purged;
}

async function clearLapsedSignIns({ db, now }: ServerParts): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<', now()).execute();
  await db.deleteFrom('sign_in_limits').where('resets_at', '<', now()).execute();
  await db
    .deleteFrom('sessions')
    .where('last_used_at', '<', new Date(Number(now()) - SESSION_IDLE_MS))
    .execute();
}

/** Purges now and every day after. Returns the way to stop. */
export function startDailyPurge(parts: ServerParts, log: FastifyBaseLogger): () => void {
  const purge = (): void =>
    void Promise.all([purgeExpiredRecords(parts), clearLapsedSignIns(parts)]).then(
      ([treatments]) => log.info({ treatments }, 'purged'),
      (err: unknown) => log.error({ err }, 'purge failed'),
    );
  purge();
  const timer = setInterval(purge, DAY_MS);
  return () => clearInterval(timer);
}
