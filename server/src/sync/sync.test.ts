import { API_LIMITS, HOUR_MS } from '@mistmark/domain';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { withAccountLock } from './accountLock';
import { runOnServer } from '../../../dev/database';
import { aCard, aPrediction, aRecord, aSetup, changesOf } from '../../../test/helpers/rows';
import { suiteServer } from '../../../test/helpers/suiteServer';
import { callsAs } from '../../../test/helpers/testServer';
import { buildApp } from '../app';
import { connectDatabase } from '../db/connect';

const server = await suiteServer();
const at = (time) => new Date(time).toISOString();
const outcomes = (results) => results.map(({ outcome }) => outcome);
const setups = (count) => Array.from({ length: count }, () => ({ type: 'setup', row: aSetup() }));

let grower, treatment;
beforeEach(async () => {
  grower = await server.account();
  ({ treatment } = await grower.store());
});
const edit = (fields) => grower.pushOne('treatment', { ...treatment, ...fields });

test('rows come back as they were sent, in whatever order, without what belongs to a device', async () => {
  const { since } = await grower.pull();
  const changes = changesOf(
    aRecord(
      { userId: grower.user.id, rate: 0.005, notes: "北 👩🏽‍🌾 '); drop table users;--" },
      {},
      [0],
    ),
  );
  const sent = changes
    .map(({ type, row }) => ({ type, row: { ...row, syncState: 'local', localImageUri: 'a.jpg' } }))
    .reverse();
  expect(outcomes(await grower.push(sent))).toEqual(['applied', 'applied', 'applied']);
  const pulled = await grower.pull(since);
  expect(pulled.changes).toEqual(expect.arrayContaining(changes));
  expect((await grower.pull(pulled.since)).changes).toEqual([]);
});

test('the newest updatedAt wins, and the other versions are kept', async () => {
  await edit({ jobId: 'newest', updatedAt: '2026-05-01T00:00:00.000Z' });
  expect(await edit({ jobId: 'older', updatedAt: '2026-05-01T07:00:00.000+08:00' })).toMatchObject({
    outcome: 'superseded',
    row: { jobId: 'newest' },
  });
  const kept = await server.parts.db
    .selectFrom('row_versions')
    .select('data')
    .where('id', '=', treatment.id)
    .execute();
  expect(kept.map(({ data }) => data.jobId).sort()).toEqual(['J-001', 'older']);
});

test('a tie has the same winner in either order', async () => {
  const setup = aSetup();
  const winnerOf = async (names) => {
    const account = await server.account();
    for (const name of names) await account.pushOne('setup', { ...setup, name });
    return (await account.rows('setup'))[0].name;
  };
  expect(await winnerOf(['A', 'B'])).toBe(await winnerOf(['B', 'A']));
});

test('a stamp far ahead is pulled back, and repeating that push undoes nothing', async () => {
  const now = (server.clock.fixedAt = Date.now());
  const fastClock = { jobId: 'fast clock', updatedAt: at(now + HOUR_MS) };
  expect((await edit(fastClock)).row.updatedAt).toBe(at(now));
  server.clock.fixedAt += 1000;
  expect(await edit(fastClock)).toMatchObject({ outcome: 'applied', row: { updatedAt: at(now) } });
  await edit({ jobId: 'later edit', updatedAt: at(now + 500) });
  server.clock.fixedAt += 2 * HOUR_MS;
  expect(await edit(fastClock)).toMatchObject({
    outcome: 'superseded',
    row: { jobId: 'later edit' },
  });
});

test('recordedAt is set once', async () => {
  const { row } = await edit({ recordedAt: '2026-03-01T00:00:00Z', updatedAt: at(Date.now()) });
  expect(row.recordedAt).toBe(treatment.recordedAt);
});

test('each bad row is rejected with its reason, and holds up no other', async () => {
  const results = await grower.push([
    { type: 'prediction', row: { ...aPrediction(treatment), humidityPct: 120 } },
    { type: 'prediction', row: aPrediction(treatment) },
    { type: 'treatment', row: { ...treatment, treatmentDate: '2999-01-01' } },
    { type: 'treatment', row: { ...treatment, notes: 'a\0b' } },
    null,
    ...setups(1),
  ]);
  expect(results.map(({ reason }) => reason)).toEqual([
    ...[
      'Humidity must be',
      'already has a prediction',
      'in the future',
      'broken character',
      'expected object',
    ].map((text) => expect.stringContaining(text)),
    undefined,
  ]);
  expect(results.at(-1).outcome).toBe('applied');
});

test('today in Perth is accepted at 06:00, while it is still yesterday in UTC', async () => {
  server.clock.fixedAt = Date.parse('2027-01-07T06:00+08:00');
  expect(
    (await edit({ treatmentDate: '2027-01-07', updatedAt: at(server.clock.fixedAt) })).outcome,
  ).toBe('applied');
});

test('another account can neither read, overwrite nor attach to a row', async () => {
  const other = await server.account();
  const before = await grower.pull();
  const newer = { ...treatment, jobId: 'not mine', updatedAt: at(Date.now()) };
  expect(
    outcomes(
      await other.push([
        { type: 'card', row: aCard(treatment) },
        { type: 'treatment', row: newer },
      ]),
    ),
  ).toEqual(['rejected', 'rejected']);
  expect((await other.pull()).changes).toEqual([]);
  await other.pushOne('treatment', { ...newer, userId: other.user.id });
  expect(await grower.pull()).toEqual(before);
});

test('a long pull comes in pages that miss and repeat nothing', async () => {
  await grower.push(setups(API_LIMITS.pullRows));
  const first = await grower.pull();
  const second = await grower.pull(first.since);
  expect([first.more, second.more, second.changes.length]).toEqual([true, false, 2]);
  expect(new Set([...first.changes, ...second.changes].map(({ row }) => row.id)).size).toBe(
    API_LIMITS.pullRows + 2,
  );
});

test('input past a limit is refused with the limit', async () => {
  const refusalOf = async (changes) =>
    (await grower.call('POST', '/sync/push', { changes })).json();
  expect(await refusalOf(setups(501))).toEqual({
    error: 'too_large',
    message: 'A push takes up to 500 rows.',
  });
  expect(await refusalOf(['x'.repeat(API_LIMITS.pushBytes)])).toEqual({
    error: 'too_large',
    message: 'This call takes up to 8388608 bytes.',
  });
  expect((await grower.pull('yesterday')).error).toBe('bad_request');
});

test('with two servers, a write that commits during a pull is not missed', async () => {
  const db = connectDatabase(server.database.url);
  onTestFinished(() => db.destroy());
  const viaSecond = callsAs(await buildApp({ ...server.parts, db }), grower);
  const { since } = await grower.pull();
  const isWaitingForLock = async () =>
    (
      await runOnServer(
        `select 1 from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'`,
        [server.database.name],
      )
    ).rowCount;

  let laterPush;
  const duringWrite = await withAccountLock(server.parts, grower.user.id, async (account) => {
    await account.db
      .updateTable('synced_rows')
      .set({ stamp: account.nextStamp() })
      .where('id', '=', treatment.id)
      .execute();
    laterPush = viaSecond.push(setups(1));
    await expect.poll(isWaitingForLock, { timeout: 30_000 }).toBe(1);
    return viaSecond.pull(since);
  });
  await laterPush;
  expect(duringWrite.changes).toEqual([]);
  expect((await viaSecond.pull(duringWrite.since)).changes.map(({ type }) => type)).toEqual([
    'treatment',
    'setup',
  ]);
});

test('the server survives losing its database connections, idle or in a transaction', async () => {
  const interrupted = withAccountLock(server.parts, grower.user.id, () =>
    runOnServer(
      'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1',
      [server.database.name],
    ),
  );
  await expect(interrupted).rejects.toThrow();
  expect((await server.app.inject('/health')).statusCode).toBe(200);
  expect((await grower.pull()).changes).toHaveLength(2);
});

test('a database that is down is an error, never a sign-out', async () => {
  const db = connectDatabase(`${server.database.url.split('?')[0]}_gone`);
  onTestFinished(() => db.destroy());
  const app = await buildApp({ ...server.parts, db });
  expect((await app.inject('/health')).statusCode).toBe(503);
  expect((await callsAs(app, grower).call('GET', '/sync/pull')).statusCode).toBe(500);
});
