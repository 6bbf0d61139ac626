import type { User } from '@mistmark/domain';
import { v5 as nameBasedUuid } from 'uuid';

import type { ServerParts } from '../parts';

const USER_ID_NAMESPACE = '7d0c5f0e-3b1a-4c56-9a53-6f1e2b8d4a17';

/**
 * The id follows from the address. An account that was made after the last backup therefore gets
 * its old id again after a restore, and its devices still own the records that they hold.
 */
export async function findOrCreateUser({ db, now }: ServerParts, email: string): Promise<User> {
  const user = await db
    .insertInto('users')
    .values({ id: nameBasedUuid(email, USER_ID_NAMESPACE), auth_subject: email, created_at: now() })
    .onConflict((conflict) => conflict.column('auth_subject').doUpdateSet({ auth_subject: email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return {
    id: user.id,
    authSubject: user.auth_subject,
    displayName: user.display_name,
    createdAt: user.created_at.toISOString(),
  };
}
