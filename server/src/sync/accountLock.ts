import type { Database } from '../db/tables';
import type { ServerParts } from '../parts';

export interface LockedAccount {
  db: Database;
  userId: string;
  now: Date;
  nextStamp(): Date;
}

/**
 * Every write to an account's rows goes through here. Stamps are issued under a lock on the user,
 * so they commit in the order of their values and a pull can never step over one.
 */
export function withAccountLock<Result>(
  parts: ServerParts,
  userId: string,
  work: (account: LockedAccount) => Promise<Result>,
): Promise<Result> {
  return parts.db.transaction().execute(async (db) => {
    const user = await db
      .selectFrom('users')
      .select('last_stamp')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const now = parts.now();
    let stamp = user.last_stamp;
    const nextStamp = (): Date => (stamp = new Date(Math.max(Number(now), Number(stamp) + 1)));

    const result = await work({ db, userId, now, nextStamp });
    await db.updateTable('users').set({ last_stamp: stamp }).where('id', '=', userId).execute();
    return result;
  });
}
