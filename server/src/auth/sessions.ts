import { hash, randomBytes } from 'node:crypto';

import { DAY_MS } from '@mistmark/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../http/errors';
import type { ServerParts } from '../parts';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
}

export const SESSION_IDLE_MS = 180 * DAY_MS;

function bearerHash(request: FastifyRequest): string {
  return hash('sha256', /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
}

export async function openSession({ db, now }: ServerParts, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: hash('sha256', token), user_id: userId, last_used_at: now() })
    .execute();
  return token;
}

export async function closeSession({ db }: ServerParts, request: FastifyRequest): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', bearerHash(request)).execute();
}

/** Refuses any request to `app` that has no live token, before its body is read. */
export function requireSession(app: FastifyInstance, { db, now }: ServerParts): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request) => {
    const tokenHash = bearerHash(request);
    const session = await db
      .selectFrom('sessions')
      .selectAll()
      .where('token_hash', '=', tokenHash)
      .executeTakeFirst();
    const idleMs = Number(now()) - Number(session?.last_used_at);
    if (!session || idleMs > SESSION_IDLE_MS)
      throw new ApiError(401, 'signed_out', 'Sign in again.');

    request.userId = session.user_id;
    if (idleMs > DAY_MS)
      await db
        .updateTable('sessions')
        .set({ last_used_at: now() })
        .where('token_hash', '=', tokenHash)
        .execute();
  });
}
