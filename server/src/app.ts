import { constants as zlib } from 'node:zlib';

import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyInstance,
  type FastifyPluginAsync,
  type FastifyServerOptions,
} from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { signInRoutes, signOutRoute } from './auth/routes';
import { requireSession } from './auth/sessions';
import { ApiError, sendError } from './http/errors';
import { healthRoute } from './http/health';
import { imageRoutes } from './images/routes';
import type { Routes, ServerParts } from './parts';
import { syncRoutes } from './sync/routes';
import { weatherRoutes } from './weather/routes';

const CALLS_A_MINUTE_PER_ACCOUNT = 6000;
const SMALL_BODY_BYTES = 4096;
// Long enough for a photo over a weak signal.
const REQUEST_TIMEOUT_MS = 5 * 60_000;

const accountRoutes: Routes = async (app, parts) => {
  requireSession(app, parts);
  await app.register(rateLimit, {
    max: CALLS_A_MINUTE_PER_ACCOUNT,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.userId,
    errorResponseBuilder: (_, { max, after }) =>
      new ApiError(
        429,
        'too_many_requests',
        `The limit is ${max} calls a minute. Try again in ${after}.`,
      ),
  });
  for (const routes of [signOutRoute, syncRoutes, imageRoutes, weatherRoutes])
    await app.register(routes, parts);
};

export interface HttpOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  /** Whatever lets a browser reach the API. It is registered ahead of every route. */
  website?: FastifyPluginAsync;
}

export async function buildApp(
  parts: ServerParts,
  { website, ...options }: HttpOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    ...options,
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });

  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 5 } },
  });
  if (website) await app.register(website);
  await app.register(async (api) => {
    // A shared browser must not keep one account's replies for the next person.
    api.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));
    for (const routes of [healthRoute, signInRoutes, accountRoutes])
      await api.register(routes, parts);
  });
  return app;
}
