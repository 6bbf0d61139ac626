import multipart from '@fastify/multipart';
import { API_LIMITS, idSchema, imageQuerySchema, type ImageReply } from '@mistmark/domain';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../http/errors';
import type { Routes } from '../parts';
import { inspectPhoto, refuseAsTooLarge } from './inspectPhoto';
import { findCard, readPhoto, storePhoto } from './photos';

const schema = { params: z.object({ cardId: idSchema }), querystring: imageQuerySchema };

async function uploadedBytes(request: FastifyRequest): Promise<Buffer> {
  const bytes = await request
    .file()
    .then((file) => file?.toBuffer())
    .catch((error: FastifyError) =>
      error.code === 'FST_REQ_FILE_TOO_LARGE' ? refuseAsTooLarge() : undefined,
    );
  if (!bytes)
    throw new ApiError(400, 'bad_request', 'Send the photo as the one file of a multipart form.');
  return bytes;
}

export const imageRoutes: Routes = async (app, parts) => {
  await app.register(multipart, {
    limits: { fileSize: API_LIMITS.imageBytes, files: 1, parts: 10 },
  });

  app.put('/cards/:cardId/image', { schema }, async (request): Promise<ImageReply> => {
    const address = { userId: request.userId, ...request.params, ...request.query };
    // The owner is checked before any of the upload is read.
    await findCard(parts.db, address);
    const bytes = await uploadedBytes(request);
    return {
      imageKey: await storePhoto(parts, address, { bytes, media_type: await inspectPhoto(bytes) }),
    };
  });

  app.get('/cards/:cardId/image', { schema }, async ({ userId, params, query }, reply) => {
    const photo = await readPhoto(parts.db, { userId, ...params, ...query });
    return reply.type(photo.media_type).send(photo.bytes);
  });
};
