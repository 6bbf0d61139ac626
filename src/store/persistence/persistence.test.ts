import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { setAsideDamage } from './setAsideDamage';
import { sampleSeason } from '../../../dev/sample/season';
import { anyDetails, anyInputs } from '../../../test/helpers/arbitraries';
import { memoryStorage, openDevice } from '../../../test/helpers/device';
import { draftChanged } from '../drafts/draftsSlice';
import { draftToEdit } from '../drafts/openDrafts';
import { planActions } from '../plan/planSlice';
import { withDeviceFields } from '../records/localRows';
import { rowsPut } from '../records/reducers';
import { cursorMoved } from '../sync/cursorSlice';

// redux-persist reports each failed read and write on the console.
vi.spyOn(console, 'error').mockImplementation(() => {});
afterEach(() => void vi.useRealTimers());

async function deviceWithRecord() {
  const device = await openDevice();
  await device.save({ jobId: 'J-041' });
  const keyEnding = (pattern) =>
    [...device.storage.entries.keys()].find((key) => pattern.test(key));
  return { device, recordsKey: keyEnding(/records/), versionKey: keyEnding(/_persist/) };
}
const jobIds = (device) => device.records().map(({ treatment }) => treatment.jobId);

test('any valid record survives a restart unchanged', () =>
  fc.assert(
    fc.asyncProperty(anyDetails, anyInputs, async (details, inputs) => {
      const device = await openDevice();
      await device.save(details, inputs);
      const [reloaded] = (await device.restart()).records();
      expect(reloaded).toEqual(device.records()[0]);
      expect(reloaded).toMatchObject({ treatment: details, prediction: inputs });
    }),
  ));

test('a store written in format 1 opens whole', async () => {
  const storage = memoryStorage();
  const stored = Object.entries(
    JSON.parse(readFileSync('test/fixtures/device-store-v1.json', 'utf8')),
  );
  await storage.writeAll(stored.map(([key, value]) => [key, JSON.stringify(value)]));
  const state = (await openDevice({ storage })).getState();
  for (const [key, value] of stored) expect(state[key.split('/')[2]]).toMatchObject(value);
});

test('a read that takes a minute is waited for', async () => {
  const { device } = await deviceWithRecord();
  vi.useFakeTimers();
  const readAll = (prefix) =>
    new Promise((resolve) => setTimeout(() => resolve(device.storage.readAll(prefix)), 60_000));
  const opening = device.restart({ storage: { ...device.storage, readAll } });
  await vi.advanceTimersByTimeAsync(61_000);
  expect(jobIds(await opening)).toEqual(['J-041']);
});

describe('a failed load writes nothing, and a retry finds everything', () => {
  test.each([
    [
      'a read error',
      ({ device }) =>
        vi.spyOn(device.storage, 'readAll').mockRejectedValueOnce(new Error('I/O error')),
    ],
    [
      'truncated JSON',
      ({ device, recordsKey }) => device.storage.entries.set(recordsKey, '{"01":{"treat'),
    ],
    [
      'a shape that no migration mends',
      ({ device, recordsKey }) => device.storage.entries.set(recordsKey, '{"01":7}'),
    ],
    [
      'a newer format',
      ({ device, versionKey }) => device.storage.entries.set(versionKey, '{"version":99}'),
    ],
  ])('after %s', async (_, spoil) => {
    const scene = await deviceWithRecord();
    const { storage, restart } = scene.device;
    const sound = new Map(storage.entries);
    spoil(scene);
    storage.writtenKeys = [];

    await expect(restart()).rejects.toThrow();
    expect(storage.writtenKeys).toEqual([]);
    storage.entries = sound;
    expect(jobIds(await restart())).toEqual(['J-041']);
  });
});

test('recovering from damage keeps its bytes and the other records, and pulls everything again', async () => {
  const device = await openDevice();
  await device.save({ id: '0194f000-0000-7000-8000-0000000000aa', jobId: 'damaged' });
  await device.save({ id: '0194f000-0000-7000-8000-0000000000bb', jobId: 'sound' });
  device.dispatch(cursorMoved({ since: '2027-01-01T00:00:00.000Z' }));
  await device.written();
  device.storage.entries.set(`user/${device.userId}/records/aa`, '{"cut sho');

  await setAsideDamage(device.storage, device.userId, new Date());
  const recovered = await device.restart();
  expect([jobIds(recovered), recovered.getState().cursor.since]).toEqual([['sound'], null]);
  expect([...device.storage.entries.values()]).toContain('{"cut sho');
});

test('on a full disk a save fails and changes nothing, and it succeeds once there is room', async () => {
  const { device } = await deviceWithRecord();
  const before = device.records();
  device.storage.isFull = true;
  await expect(device.save({ jobId: 'J-042' })).rejects.toThrow();
  await expect(device.save({ id: before[0].treatment.id, jobId: 'edited' })).rejects.toThrow();
  expect(device.records()).toEqual(before);

  device.storage.isFull = false;
  await device.save({ jobId: 'J-042' });
  expect(jobIds(await device.restart()).sort()).toEqual(['J-041', 'J-042']);
});

test('a second account on the device sees none of the first one’s rows', async () => {
  const { device } = await deviceWithRecord();
  const other = await device.restart({ userId: '0194f000-0000-7000-8000-000000000002' });
  expect(other.records()).toEqual([]);
  await other.save();
  expect(jobIds(await device.restart())).toEqual(['J-041']);
});

test('with 5,000 treatments no key is over 1 MB, and neither launching nor typing rewrites a record', async () => {
  const first = await openDevice();
  const season = sampleSeason({
    userId: first.userId,
    today: '2027-01-07',
    treatmentCount: 5000,
    spanDays: 1000,
    uncardedCount: 0,
  });
  first.dispatch(
    rowsPut(season.map((change) => withDeviceFields(change, { syncState: 'synced' }))),
  );
  await first.written();
  const { storage } = first;
  expect(
    Math.max(...[...storage.entries.values()].map((text) => Buffer.byteLength(text))),
  ).toBeLessThan(1e6);

  storage.writtenKeys = [];
  const recordWrites = () => storage.writtenKeys.filter((key) => key.includes('/records/'));
  const device = await first.restart();
  const id = device.dispatch(draftToEdit(device.records()[0]));
  device.dispatch(
    draftChanged({ id, values: { ...device.getState().drafts[id].values, notes: 'typing' } }),
  );
  device.dispatch(planActions.typed({ name: 'volumeLHa', text: '12' }));
  await device.written();
  expect([device.records().length, recordWrites()]).toEqual([5000, []]);

  await device.save();
  expect(recordWrites()).toHaveLength(1);
});
