import { createHmac, randomInt } from 'node:crypto';

import { MINUTE_MS, SIGN_IN_CODE } from '@mistmark/domain';

import { ApiError } from '../http/errors';
import type { ServerParts } from '../parts';

// Keyed, because a plain hash of eight digits is undone in seconds.
function codeHash(authSecret: string, email: string, code: string): string {
  return createHmac('sha256', authSecret).update(`${email} ${code}`).digest('hex');
}

/** Replaces any earlier code for the address. */
export async function issueCode(
  { db, authSecret, now }: ServerParts,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
  const fresh = {
    code_hash: codeHash(authSecret, email, code),
    expires_at: new Date(Number(now()) + SIGN_IN_CODE.lifetimeMinutes * MINUTE_MS),
    tries: 0,
  };
  await db
    .insertInto('sign_in_codes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Each step is one statement, so tries made at the same time are all counted and only one can win. */
export async function redeemCode(
  { db, authSecret, now }: ServerParts,
  email: string,
  code: string,
): Promise<void> {
  const tried = await db
    .updateTable('sign_in_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('expires_at', '>', now())
    .where('tries', '<', SIGN_IN_CODE.tries)
    .returning('email')
    .executeTakeFirst();
  if (!tried)
    throw new ApiError(401, 'code_expired', 'That code no longer works. Ask for a new one.');

  const used = await db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('code_hash', '=', codeHash(authSecret, email, code))
    .returning('email')
    .executeTakeFirst();
  if (!used)
    throw new ApiError(
      401,
      'wrong_code',
      'That code is not right. Check the newest email from Mistmark.',
    );
}
