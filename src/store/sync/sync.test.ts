import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { createBackend } from '@/services/backend';

import { forgetSynced, selectBacklog } from './queue';
import { startSyncing } from './scheduler';
import { openDevice } from '../../../test/helpers/device';
import { startMemoryServer } from '../../../test/helpers/memorySyncServer';
import { aRecord, changesOf } from '../../../test/helpers/rows';
import { deleteTreatment } from '../records/treatmentEdits';

let server, device, onRefused;
beforeEach(async () => {
  server = await startMemoryServer();
  onRefused = vi.fn();
  device = await openDevice({
    backend: createBackend({ baseURL: server.url, token: 'token', onRefused }),
  });
});
afterEach(() => {
  vi.useRealTimers();
  server.stop();
});

const states = (of = device) =>
  Object.fromEntries(of.records().map(({ treatment, syncState }) => [treatment.jobId, syncState]));
const duringPush = (act) => (server.delay = ({ path }) => path === '/sync/push' && act());
const never = () => () => {};

test('a record goes from local through syncing to synced', async () => {
  await device.save({ jobId: 'A' });
  const seen = [states().A];
  duringPush(() => seen.push(states().A));
  await device.sync();
  expect([...seen, states().A]).toEqual(['local', 'syncing', 'synced']);
  expect(selectBacklog(device.getState())).toBeNull();
});

test('one edit sends only its own row, with nothing of the device’s', async () => {
  await device.save();
  const id = await device.save();
  await device.sync();
  await device.dispatch(deleteTreatment(id));
  await device.sync();
  const { body } = server.calls.at(-1);
  expect(JSON.parse(body).changes).toMatchObject([
    { type: 'treatment', row: { id, deletedAt: expect.any(String) } },
  ]);
  expect(body).not.toMatch(/syncState|syncError|localImageUri/);
});

test('an edit made during a push survives it', async () => {
  const id = await device.save({ jobId: 'first' });
  duringPush(() => device.save({ id, jobId: 'second' }));
  await device.sync();
  expect(states()).toEqual({ second: 'local' });
  server.delay = null;
  await device.sync();
  expect(server.rows.get(id).jobId).toBe('second');
});

test.each([
  [500, 'The server answered 500.'],
  ['portal', 'The reply was not from Mistmark'],
])(
  'with a %s, a record stays local, then fails with the reason, then syncs',
  async (fault, reason) => {
    await device.save({ jobId: 'A' });
    server.fault = fault;
    const seen = [];
    for (let attempt = 0; attempt < 3; attempt += 1)
      seen.push(await device.sync().then(() => states().A));
    expect(seen).toEqual(['local', 'local', 'failed']);
    expect(selectBacklog(device.getState())).toMatchObject({
      records: 1,
      error: expect.stringContaining(reason),
    });
    expect(device.getState().cursor.lastSyncAt).toBeNull();

    server.fault = null;
    await device.sync();
    expect(states()).toEqual({ A: 'synced' });
  },
);

test('a captive portal that answers only the push acknowledges nothing', async () => {
  await device.save({ jobId: 'A' });
  server.delay = () => (server.fault = 'portal');
  await device.sync();
  expect([server.calls.at(-1).path, states()]).toEqual(['/sync/push', { A: 'local' }]);
});

test('a 401 asks for sign-in and loses nothing', async () => {
  await device.save({ jobId: 'A' });
  server.fault = 401;
  await device.sync();
  expect(onRefused).toHaveBeenCalledOnce();
  expect(states(await device.restart())).toEqual({ A: 'local' });
});

test('a rejected row says why, holds up no other, and is tried again', async () => {
  await device.save({ jobId: 'bad' });
  await device.save({ jobId: 'good' });
  server.refuses = (row) => row.jobId === 'bad';
  await device.sync();
  expect([states(), selectBacklog(device.getState()).error]).toEqual([
    { bad: 'failed', good: 'synced' },
    'Refused for the test.',
  ]);
  server.refuses = () => false;
  await device.sync();
  expect(states().bad).toBe('synced');
});

test('a treatment never shows without its prediction', async () => {
  const [treatment, prediction] = changesOf(aRecord());
  const countAfter = (change) =>
    device.backend
      .push([change])
      .then(device.sync)
      .then(() => device.records().length);
  expect([await countAfter(treatment), await countAfter(prediction)]).toEqual([0, 1]);
});

test('an app killed during a push recovers', async () => {
  await device.save({ jobId: 'A' });
  let relaunched;
  duringPush(async () => (relaunched = await device.written().then(() => device.restart())));
  await device.sync();
  server.delay = null;

  const scheduler = startSyncing(
    relaunched.store,
    { isOnline: () => false, subscribe: never },
    never,
  );
  onTestFinished(scheduler.stop);
  expect(states(relaunched)).toEqual({ A: 'local' });
  await scheduler.syncNow();
  expect([states(relaunched), server.rows.size]).toEqual([{ A: 'synced' }, 2]);
});

test('a shared browser forgets what has synced, keeps what has not, and gets it all back', async () => {
  await device.save({ jobId: 'sent' });
  await device.sync().then(device.sync);
  await device.save({ jobId: 'unsent' });
  await device.dispatch(forgetSynced());
  expect(states()).toEqual({ unsent: 'local' });
  await device.sync();
  expect(states()).toEqual({ sent: 'synced', unsent: 'synced' });
});

test('sync runs on reconnect, after a change and on return to the foreground, and backs off', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const pull = vi.fn().mockRejectedValue(new Error('No answer'));
  const { store, save } = await openDevice({ backend: { pull } });
  const world = { isOnline: false };
  const listenFor = (event) => (listener) => ((world[event] = listener), () => {});
  onTestFinished(
    startSyncing(
      store,
      { isOnline: () => world.isOnline, subscribe: listenFor('reconnect') },
      listenFor('foreground'),
    ).stop,
  );
  const runsAfter = (ms) => vi.advanceTimersByTimeAsync(ms).then(() => pull.mock.calls.length);

  expect(await runsAfter(60_000)).toBe(0);
  world.isOnline = true;
  world.reconnect();
  expect([
    await runsAfter(0),
    await runsAfter(2000),
    await runsAfter(3999),
    await runsAfter(1),
  ]).toEqual([1, 2, 2, 3]);
  await save();
  expect(await runsAfter(400)).toBe(4);
  world.foreground();
  expect(await runsAfter(0)).toBe(5);
});
