import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const SAMPLE_USER = {
  id: '0194f000-0000-7000-8000-000000000001',
  authSubject: 'grower@example.com',
  displayName: null,
  createdAt: '2026-01-01T00:00:00.000Z',
};

/**
 * The backend, in memory, for one sample user. `fault` makes it answer 500, 401 or as a captive
 * portal would, and `delay` holds each answer until its promise resolves.
 */
export async function startMemoryServer() {
  const log = [];
  const server = {
    rows: new Map(),
    calls: [],
    fault: null,
    delay: null,
    epoch: 'first',
    refuses: () => false,
  };

  function push({ type, row }) {
    if (server.refuses(row))
      return { id: row.id, outcome: 'rejected', reason: 'Refused for the test' };
    const stored = server.rows.get(row.id);
    if (stored?.updatedAt > row.updatedAt)
      return { id: row.id, outcome: 'superseded', row: stored };
    server.rows.set(row.id, row);
    log.push({ type, row });
    return { id: row.id, outcome: 'applied', row };
  }

  const answers = {
    '/auth/sign-in': () => ({ token: 'sample-token', user: SAMPLE_USER }),
    '/sync/push': ({ body }) => ({ results: JSON.parse(body).changes.map(push) }),
    '/sync/pull': ({ query }) => ({
      changes: log.slice(Date.parse(query.get('since')) || 0),
      since: new Date(log.length).toISOString(),
      more: false,
      epoch: server.epoch,
    }),
    '/cards/:id/image': () => ({ imageKey: 'stored' }),
    '/weather': () => ({ temperatureC: 21, humidityPct: 58, windKmh: 9 }),
  };

  const http = createServer(async (request, response) => {
    const { pathname: path, searchParams: query } = new URL(request.url, 'http://localhost');
    const call = {
      path,
      query,
      body: String(await buffer(request)),
      authorization: request.headers.authorization,
    };
    server.calls.push(call);
    if (server.fault === 'portal') return response.end('<html>Log in to the hotel Wi-Fi</html>');
    const answer = server.fault
      ? { error: 'fault', message: `The server answered ${server.fault}.` }
      : answers[path.replace(/[\da-f-]{36}/, ':id')]?.(call);
    const status = server.fault ?? (answer ? 200 : 204);
    await server.delay?.(call);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(answer));
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');

  return Object.assign(server, {
    push,
    url: `http://127.0.0.1:${http.address().port}`,
    stop: () => http.close().closeAllConnections(),
  });
}
