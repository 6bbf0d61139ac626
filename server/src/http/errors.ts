import { STATUS_CODES } from 'node:http';

import type { ErrorReply } from '@mistmark/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal whose message is fit to show to the caller. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

function replyFor(error: FastifyError, status: number, request: FastifyRequest): ErrorReply {
  const { code, message } = error;
  if (error instanceof ApiError) return { error: code, message };
  if (status >= 500)
    return { error: 'server_error', message: 'The server had a problem. Try again soon.' };
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return {
      error: 'too_large',
      message: `This call takes up to ${request.routeOptions.bodyLimit} bytes.`,
    };
  }
  return { error: String(STATUS_CODES[status]).toLowerCase().replaceAll(' ', '_'), message };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const status = error.statusCode ?? 500;
  if (status >= 500) request.log.error({ err: error.cause ?? error }, 'request failed');
  void reply.status(status).send(replyFor(error, status, request));
}
