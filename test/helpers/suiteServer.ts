import { afterAll, afterEach } from 'vitest';

import { startServer } from './testServer';

/** A server for the tests of one file. */
export async function suiteServer(...options) {
  const server = await startServer(...options);
  afterEach(() => void (server.clock.fixedAt = null));
  afterAll(() => server.stop());
  return server;
}
