import { hash } from 'node:crypto';

import type { SprayCard } from '@mistmark/domain';

import type { Database } from '../db/tables';
import { ApiError } from '../http/errors';
import type { ServerParts } from '../parts';
import { withAccountLock } from '../sync/accountLock';

export interface PhotoAddress {
  userId: string;
  cardId: string;
  photoId?: string;
}

interface Photo {
  media_type: string;
  bytes: Buffer;
}

/** A card that names no photo can still have one, which goes by the card's own id. */
export function photoIdOf(card: SprayCard): string {
  return card.photoId ?? card.id;
}

export async function findCard(db: Database, { userId, cardId }: PhotoAddress): Promise<SprayCard> {
  const row = await db
    .selectFrom('synced_rows')
    .select('data')
    .where((is) => is.and({ user_id: userId, id: cardId, type: 'card' }))
    .executeTakeFirst();
  if (!row)
    throw new ApiError(404, 'not_found', 'This account has no such card. Sync the card first.');
  return row.data as SprayCard;
}

/** Gives the card a new stamp but not a new updatedAt: it is pulled again, and wins no conflict. */
export function storePhoto(
  parts: ServerParts,
  address: PhotoAddress,
  photo: Photo,
): Promise<string> {
  const imageKey = hash('sha256', photo.bytes);
  return withAccountLock(parts, address.userId, async ({ db, userId, nextStamp }) => {
    const card = await findCard(db, address);
    const photoId = address.photoId ?? photoIdOf(card);
    await db
      .insertInto('photos')
      .values({
        user_id: userId,
        card_id: card.id,
        photo_id: photoId,
        treatment_id: card.treatmentId,
        image_key: imageKey,
        ...photo,
      })
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'card_id', 'photo_id']).doUpdateSet(({ ref }) => ({
          image_key: imageKey,
          media_type: photo.media_type,
          bytes: ref('excluded.bytes'),
        })),
      )
      .execute();

    if (photoId === photoIdOf(card) && imageKey !== card.imageKey) {
      await db
        .updateTable('synced_rows')
        .set({ data: { ...card, imageKey }, stamp: nextStamp() })
        .where((is) => is.and({ user_id: userId, id: card.id, type: 'card' }))
        .execute();
    }
    return imageKey;
  });
}

export async function readPhoto(db: Database, address: PhotoAddress): Promise<Photo> {
  const card = await findCard(db, address);
  const photo = await db
    .selectFrom('photos')
    .select(['media_type', 'bytes'])
    .where((is) =>
      is.and({
        user_id: address.userId,
        card_id: card.id,
        photo_id: address.photoId ?? photoIdOf(card),
      }),
    )
    .executeTakeFirst();
  if (!photo) throw new ApiError(404, 'not_found', 'This card’s photo has not been uploaded.');
  return photo;
}
