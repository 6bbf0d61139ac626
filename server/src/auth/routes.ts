import { codeRequestSchema, signInRequestSchema, type SignInReply } from '@mistmark/domain';

import { ApiError } from '../http/errors';
import type { Routes } from '../parts';
import { issueCode, redeemCode } from './codes';
import { countAttempt } from './limits';
import { closeSession, openSession } from './sessions';
import { findOrCreateUser } from './users';

export const signInRoutes: Routes = async (app, parts) => {
  app.post(
    '/auth/code',
    { schema: { body: codeRequestSchema } },
    async ({ body: { email }, ip }, reply) => {
      await countAttempt(parts, 'code', email, ip);
      const code = await issueCode(parts, email);
      await parts.mailer.sendSignInCode(email, code).catch((cause: unknown) => {
        throw new ApiError(
          502,
          'mail_failed',
          'The code could not be sent. Check the address and try again.',
          { cause },
        );
      });
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/sign-in',
    { schema: { body: signInRequestSchema } },
    async ({ body: { email, code }, ip }): Promise<SignInReply> => {
      await countAttempt(parts, 'try', email, ip);
      await redeemCode(parts, email, code);
      const user = await findOrCreateUser(parts, email);
      return { token: await openSession(parts, user.id), user };
    },
  );
};

export const signOutRoute: Routes = async (app, parts) => {
  app.post('/auth/sign-out', async (request, reply) => {
    await closeSession(parts, request);
    return reply.status(204).send();
  });
};
