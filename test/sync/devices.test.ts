import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';

import { runSchedule, startSimulationServer } from './simulation';
import { cardImage } from '../../dev/sample/cardImage';
import { purgeExpiredRecords } from '../../server/src/retention/purge';
import { createBackend } from '../../src/services/backend';
import { attachPhoto, changeCard, placeCard } from '../../src/store/records/cardEdits';
import { deleteTreatment } from '../../src/store/records/treatmentEdits';
import { findPhoto } from '../../src/store/sync/photos';
import { pullAll } from '../../src/store/sync/pull';
import { selectBacklog } from '../../src/store/sync/queue';
import { openDevice } from '../helpers/device';

const server = await startSimulationServer();
afterAll(() => server.stop());

const [firstPhoto, secondPhoto] = await Promise.all(
  [10, 30].map((coveragePct) => cardImage({ coveragePct }).jpeg().toBuffer()),
);
const cardOn = (device) => device.records()[0].cards[0];
const photograph = (device, photo) => device.dispatch(attachPhoto(cardOn(device), photo));
const photoOn = (device) => device.dispatch(findPhoto(cardOn(device)));

async function twoDevicesWithACard() {
  const account = await server.account();
  const open = () =>
    openDevice({
      userId: account.user.id,
      backend: createBackend({ baseURL: server.url, token: account.token }),
    });
  const [ipad, laptop] = [await open(), await open()];
  const id = await ipad.save();
  await ipad.dispatch(placeCard(id, { locationText: 'Row 12' }));
  await ipad.sync().then(laptop.sync);
  return { account, ipad, laptop, id };
}

test('a photo is counted until it uploads, is retried after a restart, and shows on a second device', async () => {
  const { ipad, laptop } = await twoDevicesWithACard();
  await photograph(ipad, firstPhoto);
  vi.spyOn(ipad.backend, 'uploadPhoto').mockRejectedValueOnce(new Error('Signal lost'));
  await ipad.sync().then(ipad.written);
  expect(selectBacklog(ipad.getState())).toMatchObject({ records: 0, photos: 1 });

  await laptop.sync();
  await laptop.dispatch(changeCard(cardOn(laptop), { comments: 'Meanwhile' })).then(laptop.sync);
  const relaunched = await ipad.restart();
  await relaunched.sync().then(laptop.sync);
  expect([selectBacklog(relaunched.getState()), cardOn(laptop).comments]).toEqual([
    null,
    'Meanwhile',
  ]);
  expect(firstPhoto.equals(await photoOn(laptop))).toBe(true);
});

test('a retake replaces the photo on every device, and frees the old file', async () => {
  const { ipad, laptop } = await twoDevicesWithACard();
  await photograph(ipad, firstPhoto).then(ipad.sync).then(laptop.sync);
  await photograph(laptop, secondPhoto).then(laptop.sync).then(ipad.sync);
  expect(secondPhoto.equals(await photoOn(ipad))).toBe(true);
  await expect.poll(() => ipad.photos.files.size).toBe(1);
});

test('a photo taken offline survives a later edit of its card on another device', async () => {
  const { ipad, laptop } = await twoDevicesWithACard();
  await photograph(ipad, firstPhoto);
  await laptop.written();
  const laterLaptop = await laptop.restart({ now: () => new Date(Date.now() + 60_000) });
  await laterLaptop.dispatch(changeCard(cardOn(laterLaptop), { comments: 'Mid canopy' }));
  await laterLaptop.sync().then(ipad.sync).then(laterLaptop.sync);
  expect(cardOn(laterLaptop).comments).toBe('Mid canopy');
  expect(firstPhoto.equals(await photoOn(laterLaptop))).toBe(true);
});

test('a pending photo syncs after a lost reply from a device whose clock is ahead', async () => {
  const { ipad, laptop } = await twoDevicesWithACard();
  await ipad.written();
  const skewedIpad = await ipad.restart({ now: () => new Date(Date.now() + 600_000) });
  await photograph(laptop, secondPhoto);
  await photograph(skewedIpad, firstPhoto);
  await skewedIpad.backend.push([{ type: 'card', row: cardOn(skewedIpad) }]);
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  await laptop.backend.push([{ type: 'card', row: { ...cardOn(laptop), updatedAt } }]);
  await skewedIpad.sync();
  expect(selectBacklog(skewedIpad.getState())).toBeNull();
});

/** Saves `details` with a disk write that fails only after `syncRun` has resolved. */
async function failSaveDuring(syncRun, device, details) {
  const writeAll = vi.spyOn(device.storage, 'writeAll').mockImplementation(async () => {
    await syncRun;
    throw new Error('ENOSPC');
  });
  await expect(device.save(details)).rejects.toThrow();
  writeAll.mockRestore();
}

test('a save syncs when it is retried after a failed write that overlapped a push', async () => {
  const { ipad } = await twoDevicesWithACard();
  const id = crypto.randomUUID();
  await failSaveDuring(ipad.sync(), ipad, { id });
  await ipad.save({ id }).then(ipad.sync);
  expect(selectBacklog(ipad.getState())).toBeNull();
});

test('a row is pulled again after a failed write that overlapped its pull', async () => {
  const { ipad, laptop, id } = await twoDevicesWithACard();
  await laptop.save({ id, rate: 145 }).then(laptop.sync);
  await failSaveDuring(ipad.dispatch(pullAll(new AbortController().signal)), ipad, { id });
  await ipad.sync();
  expect(ipad.records()[0].treatment.rate).toBe(145);
});

test('a photo that the server refuses says why', async () => {
  const { ipad } = await twoDevicesWithACard();
  await photograph(ipad, 'no photo').then(ipad.sync);
  expect(ipad.records()[0]).toMatchObject({
    syncState: 'failed',
    syncError: expect.stringContaining('not a whole JPEG'),
  });
});

test('after a restore from a backup, devices resend the rows and photos that it lacks', async () => {
  const { account, ipad, laptop, id } = await twoDevicesWithACard();
  await sql`create table backup (like synced_rows including all); insert into backup select * from synced_rows`.execute(
    server.parts.db,
  );
  await photograph(ipad, firstPhoto);
  await ipad.save({ id, jobId: 'edited since' });
  await laptop.save({ jobId: 'made since', treatmentDate: '2026-01-01' });
  await ipad.sync().then(laptop.sync);

  await sql`drop table synced_rows; alter table backup rename to synced_rows; truncate photos, row_versions`.execute(
    server.parts.db,
  );
  await laptop.sync().then(ipad.sync).then(laptop.sync);
  expect((await account.rows('treatment')).map(({ jobId }) => jobId).sort()).toEqual([
    'edited since',
    'made since',
  ]);
  expect(firstPhoto.equals(await photoOn(laptop))).toBe(true);
});

test('a device that was away for a delete and its purge drops the record', async () => {
  const { ipad, laptop, id } = await twoDevicesWithACard();
  await ipad.dispatch(deleteTreatment(id)).then(ipad.sync);
  await purgeExpiredRecords({ ...server.parts, now: () => new Date('2040-01-01') });
  await laptop.sync();
  expect(laptop.getState().records).toEqual({});
});

test.each(Array.from({ length: 25 }, (_, seed) => seed))(
  'random schedule %d converges and loses nothing',
  async (seed) => {
    expect(await runSchedule(server, seed)).toBeGreaterThan(0);
  },
);
