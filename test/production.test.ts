import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startInbox } from './helpers/inbox';
import { startProductionServer } from './helpers/productionServer';
import { throwawayDatabase } from './helpers/testServer';
import { createBackend, statusOf } from '../src/services/backend';

const database = await throwawayDatabase();
afterAll(() => database.drop());

async function start(settings = {}) {
  const server = await startProductionServer({ DATABASE_URL: database.url, ...settings });
  onTestFinished(server.stop);
  return server;
}

test('signs in with a code sent over SMTP, logs no secret, and stops cleanly', async () => {
  const inbox = await startInbox();
  onTestFinished(inbox.close);
  const server = await start({ SMTP_URL: inbox.url });

  const signedOut = createBackend({ baseURL: server.url });
  await signedOut.requestCode('grower@example.com');
  const code = inbox.codes.get('grower@example.com');
  const { token, user } = await signedOut.signIn('grower@example.com', code);
  expect(user.authSubject).toBe('grower@example.com');

  const backend = createBackend({ baseURL: server.url, token });
  expect((await backend.pull(null)).changes).toEqual([]);
  expect(
    await backend.currentWeather({ latitude: -31.95, longitude: 115.86 }).catch(statusOf),
  ).toBe(503);

  const { exitCode, output } = await server.stop();
  expect(exitCode).toBe(0);
  expect(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).msg),
  ).toEqual(expect.arrayContaining(['purged', 'stopping']));
  for (const secret of [code, token, 'lat=', 'grower@']) expect(output).not.toContain(secret);
});

test('serves each screen’s address, compressed and under a strict policy, from servers that start together', async () => {
  const [{ url }] = await Promise.all([start(), start()]);
  const page = await fetch(`${url}/treatments/some-id`, { headers: { accept: 'text/html' } });
  expect(page.headers.get('content-security-policy')).toMatch(
    /default-src 'none';script-src 'self';/,
  );
  expect([page.headers.get('x-content-type-options'), page.headers.get('cache-control')]).toEqual([
    'nosniff',
    'no-cache',
  ]);

  const script = await fetch(url + /src="([^"]+\.js)"/.exec(await page.text())[1]);
  expect([script.headers.get('content-encoding'), script.headers.get('cache-control')]).toEqual([
    'gzip',
    expect.stringContaining('immutable'),
  ]);
  expect(await script.text()).toContain('No treatments yet');
  expect(await (await fetch(`${url}/no-such-call`)).json()).toMatchObject({ error: 'not_found' });
});

test('refuses to start with a weak secret, and names the setting', async () => {
  await expect(start({ AUTH_SECRET: 'short' })).rejects.toThrow('AUTH_SECRET');
});

// The native bundles are there after `npm run build:native`, which CI runs first.
const BUNDLES = [
  ['server/dist', /src\/app\.ts$/],
  ['dist/web', /storage\.web\.ts$/],
  ...(existsSync('dist/native') ? ['ios', 'android'] : []).map((platform) => [
    `dist/native/_expo/static/js/${platform}`,
    /storage\.ts$/,
  ]),
];

test.each(BUNDLES)('%s is built from nothing in dev/ or test/', (folder, entry) => {
  const ours = sourcesOf(folder);
  expect(ours.filter((source) => entry.test(source))).toHaveLength(1);
  expect(ours.filter((source) => /(^|\/)(dev|test)\/|\.test\./.test(source))).toEqual([]);
});

function sourcesOf(folder) {
  const maps = readdirSync(folder, { recursive: true }).filter((file) => /\.m?js\.map$/.test(file));
  return maps
    .flatMap((file) => JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
}
