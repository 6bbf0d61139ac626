import { randomUUID } from 'node:crypto';

import { API_LIMITS } from '@mistmark/domain';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';

import { cardImage } from '../../../dev/sample/cardImage';
import { photoForm } from '../../../test/helpers/photoForm';
import { aCard } from '../../../test/helpers/rows';
import { suiteServer } from '../../../test/helpers/suiteServer';

const server = await suiteServer();
const jpeg = await cardImage({ coveragePct: 20 }).jpeg().toBuffer();
const png = await cardImage({ coveragePct: 5 }).png().toBuffer();

let grower, card;
beforeEach(async () => {
  grower = await server.account();
  card = aCard((await grower.store()).treatment, { photoId: randomUUID() });
  await grower.pushOne('card', card);
});
const upload = (bytes, query = '', account = grower) =>
  account.call('PUT', `/cards/${card.id}/image${query}`, photoForm(bytes));
const download = (account = grower) => account.call('GET', `/cards/${card.id}/image`);
const edit = (fields) =>
  grower.pushOne('card', { ...card, updatedAt: new Date().toISOString(), ...fields });

test('a photo comes back as it was sent, with its real type', async () => {
  expect((await download()).statusCode).toBe(404);
  await upload(png);
  const reply = await download();
  expect([reply.headers['content-type'], reply.rawPayload.equals(png)]).toEqual([
    'image/png',
    true,
  ]);
});

test('an upload reaches other devices and undoes none of their edits', async () => {
  const { row: edited } = await edit({ comments: 'From the other iPad' });
  const { since } = await grower.pull();
  const { imageKey } = (await upload(jpeg)).json();
  expect((await grower.pull(since)).changes).toEqual([
    { type: 'card', row: { ...edited, imageKey } },
  ]);
});

test('an edit from a device that never saw the upload keeps the photo', async () => {
  const { imageKey } = (await upload(jpeg)).json();
  expect((await edit({ imageKey: null, comments: 'Later' })).row.imageKey).toBe(imageKey);
});

test('a retake replaces the photo, and a late upload of the first does not bring it back', async () => {
  await upload(jpeg);
  expect((await edit({ photoId: randomUUID() })).row.imageKey).toBeNull();
  await upload(png);
  await upload(jpeg, `?photoId=${card.photoId}`);
  expect((await download()).rawPayload.equals(png)).toBe(true);
});

test('only the owner can send or see a photo', async () => {
  await upload(jpeg);
  const other = await server.account();
  expect([(await upload(png, '', other)).statusCode, (await download(other)).statusCode]).toEqual([
    404, 404,
  ]);
});

test.each([
  ['text', async () => Buffer.from('not a photo'), 'not_a_photo'],
  ['an empty file', async () => Buffer.alloc(0), 'not_a_photo'],
  [
    'a drawing',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'not_a_photo',
  ],
  ['half a photo', async () => jpeg.subarray(0, jpeg.length / 2), 'not_a_photo'],
  ['too many bytes', async () => Buffer.alloc(API_LIMITS.imageBytes + 1), 'too_large'],
  [
    'too many pixels',
    () =>
      sharp({ create: { width: 9000, height: 8000, channels: 3, background: 'yellow' } })
        .png()
        .toBuffer(),
    'too_large',
  ],
])('%s is refused', async (_, makeBytes, error) => {
  expect((await upload(await makeBytes())).json().error).toBe(error);
  expect((await download()).statusCode).toBe(404);
});
