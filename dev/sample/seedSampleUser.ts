import { calendarDateOf } from '@mistmark/domain';

import { cardImage } from './cardImage';
import { sampleSeason } from './season';
import { findOrCreateUser } from '../../server/src/auth/users';
import { storePhoto } from '../../server/src/images/photos';
import type { ServerParts } from '../../server/src/parts';
import { pushChanges } from '../../server/src/sync/push';

/** Gives an account a season of records, unless it already has some. */
export async function seedSampleUser(parts: ServerParts, email: string): Promise<void> {
  const { id: userId } = await findOrCreateUser(parts, email);
  if (
    await parts.db
      .selectFrom('synced_rows')
      .select('id')
      .where('user_id', '=', userId)
      .limit(1)
      .executeTakeFirst()
  )
    return;

  const changes = sampleSeason({
    userId,
    today: calendarDateOf(parts.now()),
    treatmentCount: 16,
    spanDays: 150,
    uncardedCount: 1,
  });
  await pushChanges(parts, userId, changes);
  for (const [seed, { type, row }] of changes.entries()) {
    if (type !== 'card') continue;
    const card = cardImage({ coveragePct: row.actualCoveragePct ?? 0, stain: 'navy', seed });
    await storePhoto(
      parts,
      { userId, cardId: row.id },
      { media_type: 'image/jpeg', bytes: await card.jpeg().toBuffer() },
    );
  }
}
