import { expect, test } from 'vitest';

import { purgeExpiredRecords } from './purge';
import { suiteServer } from '../../../test/helpers/suiteServer';
import { storePhoto } from '../images/photos';

const server = await suiteServer();
const DELETED = { deletedAt: '2026-04-01T00:00:00.000Z', updatedAt: '2026-04-01T00:00:00.000Z' };

const purgeAt = (time) => purgeExpiredRecords({ ...server.parts, now: () => new Date(time) });
const typesHeld = async (grower) => (await grower.pull()).changes.map(({ type }) => type).sort();

test.each([
  ['2023-06-15', '2026-06-16T12:00:00Z'],
  ['2024-02-29', '2027-03-01T12:00:00Z'],
  ['2021-02-28', '2024-02-29T12:00:00Z'],
])(
  'a deleted record of %s goes at %s, when its three years have ended everywhere',
  async (treatmentDate, due) => {
    const grower = await server.account();
    await grower.store({ treatmentDate, ...DELETED });
    await purgeAt(Date.parse(due) - 1);
    expect(await typesHeld(grower)).toEqual(['prediction', 'treatment']);
    await purgeAt(due);
    expect(await typesHeld(grower)).toEqual(['purged']);
  },
);

test('a record that was never deleted is never purged', async () => {
  const grower = await server.account();
  await grower.store({ treatmentDate: '2001-01-01' });
  await purgeAt('2099-01-01');
  expect(await typesHeld(grower)).toEqual(['prediction', 'treatment']);
});

test('back-dating a record and then deleting it does not shorten its keeping', async () => {
  const grower = await server.account();
  const { treatment } = await grower.store({ treatmentDate: '2026-03-02' });
  await grower.pushOne('treatment', { ...treatment, treatmentDate: '2001-01-01', ...DELETED });
  await purgeAt('2029-03-02');
  expect(await typesHeld(grower)).toContain('treatment');
});

test('several servers purge a record once, with its cards, photos and versions, and it cannot return', async () => {
  const grower = await server.account();
  const { treatment, cards } = await grower.store({ treatmentDate: '2010-01-01' }, {}, [12]);
  await storePhoto(
    server.parts,
    { userId: grower.user.id, cardId: cards[0].id },
    { media_type: 'image/png', bytes: Buffer.from('photo') },
  );
  const { since } = await grower.pull();
  await grower.pushOne('treatment', { ...treatment, ...DELETED });

  expect((await Promise.all([1, 2, 3].map(() => purgeAt('2014-01-01')))).sort()).toEqual([0, 0, 1]);
  for (const table of ['photos', 'row_versions']) {
    expect(
      await server.parts.db
        .selectFrom(table)
        .selectAll()
        .where('user_id', '=', grower.user.id)
        .execute(),
    ).toEqual([]);
  }
  expect((await grower.pull(since)).changes).toEqual([
    { type: 'purged', row: { id: treatment.id } },
  ]);
  expect((await grower.pushOne('treatment', treatment)).outcome).toBe('rejected');
  expect(await typesHeld(grower)).toEqual(['purged']);
});
