import { formatCount, HOUR_MS, MINUTE_MS } from '@mistmark/domain';
import { sql } from 'kysely';

import { ApiError } from '../http/errors';
import type { ServerParts } from '../parts';

const HOURLY_LIMITS = {
  code: { perAddress: 10, perClient: 100 },
  try: { perAddress: 25, perClient: 300 },
} as const;

async function spend({ db, now }: ServerParts, key: string, limit: number): Promise<void> {
  const time = now();
  const hasLapsed = sql`sign_in_limits.resets_at <= ${time}`;
  const spent = await db
    .insertInto('sign_in_limits')
    .values({ key, count: 1, resets_at: new Date(Number(time) + HOUR_MS) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${hasLapsed} then 1 else sign_in_limits.count + 1 end`,
        resets_at: sql`case when ${hasLapsed} then excluded.resets_at else sign_in_limits.resets_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (spent.count <= limit) return;
  const minutes = Math.ceil((Number(spent.resets_at) - Number(time)) / MINUTE_MS);
  throw new ApiError(
    429,
    'too_many_requests',
    `Too many sign-in attempts. Try again in ${formatCount(minutes, 'minute')}.`,
  );
}

/** The counts are in the database, so they outlast a resend and a restart and span servers. */
export async function countAttempt(
  parts: ServerParts,
  kind: keyof typeof HOURLY_LIMITS,
  email: string,
  clientAddress: string,
): Promise<void> {
  await spend(parts, `${kind} from ${clientAddress}`, HOURLY_LIMITS[kind].perClient);
  await spend(parts, `${kind} for ${email}`, HOURLY_LIMITS[kind].perAddress);
}
