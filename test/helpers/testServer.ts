import { randomBytes } from 'node:crypto';

import { API_LIMITS } from '@mistmark/domain';

import { aRecord, changesOf } from './rows';
import { ensureDatabase, runOnServer } from '../../dev/database';
import { standInWeather } from '../../dev/standInWeather';
import { buildApp } from '../../server/src/app';
import { openSession } from '../../server/src/auth/sessions';
import { findOrCreateUser } from '../../server/src/auth/users';
import { connectDatabase } from '../../server/src/db/connect';
import { migrateToLatest } from '../../server/src/db/migrate';

const randomName = () => randomBytes(6).toString('hex');
export const newEmail = () => `grower-${randomName()}@example.com`;

export async function throwawayDatabase() {
  const name = `mistmark_test_${randomName()}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: () => runOnServer(`drop database ${name} with (force)`),
  };
}

/** One account's calls to a server, in process. */
export function callsAs(app, { token, user }) {
  const headers = { authorization: `Bearer ${token}` };
  const call = (method, url, payload = undefined) => app.inject({ method, url, payload, headers });
  const push = async (changes) => {
    const results = [];
    for (let start = 0; start < changes.length; start += API_LIMITS.pushRows) {
      const reply = await call('POST', '/sync/push', {
        changes: changes.slice(start, start + API_LIMITS.pushRows),
      });
      results.push(...reply.json().results);
    }
    return results;
  };
  const pull = async (since = '') => (await call('GET', `/sync/pull?since=${since}`)).json();
  return {
    token,
    user,
    email: user.authSubject,
    headers,
    call,
    push,
    pull,
    pushOne: async (type, row) => (await push([{ type, row }]))[0],
    rows: async (wanted) =>
      (await pull()).changes.filter(({ type }) => type === wanted).map(({ row }) => row),
    async store(details = {}, inputs = {}, readings = []) {
      const record = aRecord({ userId: user.id, ...details }, inputs, readings);
      await push(changesOf(record));
      return record;
    },
  };
}

/** The real server on a throwaway database, with stand-in mail and weather and a clock to set. */
export async function startServer(partsToSwap = {}, httpOptions = {}) {
  const database = await throwawayDatabase();
  const codes = new Map();
  const clock = { fixedAt: null };
  const now = () => new Date(clock.fixedAt ?? Date.now());
  const parts = {
    db: connectDatabase(database.url),
    mailer: { sendSignInCode: async (email, code) => void codes.set(email, code) },
    weather: standInWeather(now),
    authSecret: randomName(),
    now,
    ...partsToSwap,
  };
  await migrateToLatest(parts.db);
  const app = await buildApp(parts, httpOptions);

  return {
    app,
    parts,
    database,
    codes,
    clock,
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    async account(email = newEmail()) {
      const user = await findOrCreateUser(parts, email);
      return callsAs(app, { user, token: await openSession(parts, user.id) });
    },
    revokeSessions: (user) =>
      parts.db.deleteFrom('sessions').where('user_id', '=', user.id).execute(),
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await parts.db.destroy();
      await database.drop();
    },
  };
}
