import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mistmark/domain';
import { beforeEach, expect, test } from 'vitest';

import { suiteServer } from '../../../test/helpers/suiteServer';
import { callsAs, newEmail } from '../../../test/helpers/testServer';
import { buildApp } from '../app';

const server = await suiteServer();
const { db } = server.parts;
const askCode = (email, app = server.app, headers = {}) =>
  app.inject({ method: 'POST', url: '/auth/code', payload: { email }, headers });
const signIn = (email, code = server.codes.get(email)) =>
  server.app.inject({ method: 'POST', url: '/auth/sign-in', payload: { email, code } });
const wrongCode = (email) => (server.codes.get(email) === '00000000' ? '11111111' : '00000000');
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

let email;
beforeEach(async () => {
  await db.deleteFrom('sign_in_limits').execute();
  email = newEmail();
  await askCode(email);
});

test('a code signs in as it is typed, and the same address is the same account', async () => {
  const code = server.codes.get(email);
  expect(code).toMatch(/^\d{8}$/);
  const first = (
    await signIn(` ${email.toUpperCase()} `, `${code.slice(0, 4)} ${code.slice(4)}`)
  ).json();
  expect((await askCode(email)).statusCode).toBe(204);
  const second = (await signIn(email)).json();
  expect(second.user).toEqual({ ...first.user, authSubject: email });
  expect(second.token).not.toBe(first.token);
});

test('neither codes nor tokens are stored as they were sent', async () => {
  expect(JSON.stringify(await db.selectFrom('sign_in_codes').selectAll().execute())).not.toContain(
    server.codes.get(email),
  );
  const { token } = (await signIn(email)).json();
  expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(
    token,
  );
});

test('a code works once, even when it is sent several times at once', async () => {
  const replies = await times(4, () => signIn(email));
  expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 401, 401, 401]);
});

test('a code lapses after ten minutes', async () => {
  server.clock.fixedAt = Date.now() + 10 * MINUTE_MS;
  expect((await signIn(email)).json().error).toBe('code_expired');
});

test.each([
  [4, 200],
  [5, 401],
])('after %d wrong tries the right code gets %d', async (wrongTries, status) => {
  await times(wrongTries, () => signIn(email, wrongCode(email)));
  expect((await signIn(email)).statusCode).toBe(status);
});

test('tries for an address are limited across resends', async () => {
  for (let round = 0; round < 5; round += 1) {
    await times(5, () => signIn(email, wrongCode(email)));
    await askCode(email);
  }
  expect((await signIn(email)).statusCode).toBe(429);
});

test('codes for an address are limited across a restart, for an hour', async () => {
  await times(9, () => askCode(email));
  const restarted = await buildApp(server.parts);
  expect((await askCode(email, restarted)).json()).toEqual({
    error: 'too_many_requests',
    message: expect.stringContaining('60 minutes'),
  });
  server.clock.fixedAt = Date.now() + HOUR_MS;
  expect((await askCode(email, restarted)).statusCode).toBe(204);
});

test('one client is limited across addresses, whatever it says it is forwarding', async () => {
  await times(99, (index) =>
    askCode(newEmail(), server.app, { 'x-forwarded-for': `192.0.2.${index}` }),
  );
  expect((await askCode(newEmail())).statusCode).toBe(429);
});

test('a token lasts while it is used, and ends with sign-out or half a year idle', async () => {
  const [used, idle] = [callsAs(server.app, (await signIn(email)).json()), await server.account()];
  const statusOf = async (account) => (await account.call('GET', '/sync/pull')).statusCode;
  for (const days of [170, 340]) {
    server.clock.fixedAt = Date.now() + days * DAY_MS;
    expect(await statusOf(used)).toBe(200);
  }
  expect(await statusOf(idle)).toBe(401);
  expect((await used.call('POST', '/auth/sign-out')).statusCode).toBe(204);
  expect(await statusOf(used)).toBe(401);
});

test.each([
  'GET /sync/pull',
  'POST /sync/push',
  'GET /weather',
  'GET /weather/hourly',
  'GET /cards/1/image',
  'PUT /cards/1/image',
  'POST /auth/sign-out',
])('%s needs a token', async (call) => {
  const [method, url] = call.split(' ');
  expect((await server.app.inject({ method, url })).json()).toEqual({
    error: 'signed_out',
    message: 'Sign in again.',
  });
});

test('a bad address and a mail failure are both explained', async () => {
  expect((await askCode('a@example.com\r\nBcc: b@example.com')).json().message).toContain(
    'Enter an email address',
  );
  const noMail = await buildApp({
    ...server.parts,
    mailer: { sendSignInCode: () => Promise.reject(new Error('secret detail')) },
  });
  expect((await askCode(email, noMail)).json()).toEqual({
    error: 'mail_failed',
    message: expect.stringContaining('could not be sent'),
  });
});
