import type { FastifyLoggerOptions } from 'fastify';

/** No headers, bodies or query strings: they hold tokens, codes and growers' positions. */
export const LOGGER_OPTIONS: FastifyLoggerOptions = {
  serializers: {
    req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
    err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
  },
};
