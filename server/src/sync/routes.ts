import { API_LIMITS, instantSchema } from '@mistmark/domain';
import { z } from 'zod';

import { ApiError } from '../http/errors';
import type { Routes } from '../parts';
import { pullChanges } from './pull';
import { pushChanges } from './push';

// Rows are checked one by one, so that a bad one does not hold up the rest.
const pushSchema = z.object({ changes: z.custom<unknown[]>(Array.isArray, 'Expected a list') });
const pullSchema = z.object({ since: z.union([z.literal(''), instantSchema]).optional() });

export const syncRoutes: Routes = async (app, parts) => {
  app.post(
    '/sync/push',
    { schema: { body: pushSchema }, bodyLimit: API_LIMITS.pushBytes },
    async ({ userId, body }) => {
      if (body.changes.length > API_LIMITS.pushRows)
        throw new ApiError(413, 'too_large', `A push takes up to ${API_LIMITS.pushRows} rows.`);
      return pushChanges(parts, userId, body.changes);
    },
  );

  app.get('/sync/pull', { schema: { querystring: pullSchema } }, async ({ userId, query }) =>
    pullChanges(parts.db, userId, new Date(query.since || 0)),
  );
};
