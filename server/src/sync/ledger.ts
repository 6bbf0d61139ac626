import { treatmentIdOf, type Change } from '@mistmark/domain';

import type { LockedAccount } from './accountLock';
import type { RowVersion, StoredRow } from '../db/tables';

const keyOf = (...parts: (string | number)[]): string => parts.join(' ');

type VersionIdentity = Pick<RowVersion, 'type' | 'id' | 'digest' | 'sent_updated_at'>;

function versionKey({ type, id, digest, sent_updated_at }: VersionIdentity): string {
  return keyOf(type, id, digest, Number(sent_updated_at));
}

/** The part of an account that one push touches, read and written in a few statements. */
export class Ledger {
  private readonly rows = new Map<string, StoredRow>();
  private readonly predictionIds = new Map<string | null, string>();
  private readonly seenVersions = new Set<string>();
  private readonly imageKeys = new Map<string, string>();
  private readonly rowsToWrite = new Map<string, StoredRow>();
  private readonly versionsToKeep: RowVersion[] = [];

  private constructor(readonly account: LockedAccount) {}

  static async open(account: LockedAccount, changes: readonly Change[]): Promise<Ledger> {
    const ledger = new Ledger(account);
    if (changes.length === 0) return ledger;
    const { db, userId } = account;
    const ids = changes.map(({ row }) => row.id);
    const ofUser = db.selectFrom('synced_rows').selectAll().where('user_id', '=', userId);

    const rows = await ofUser
      .where('id', 'in', ids)
      .unionAll(
        ofUser.where('treatment_id', 'in', changes.map(treatmentIdOf)).where('type', '!=', 'card'),
      )
      .execute();
    rows.forEach((row) => ledger.remember(row));

    const versions = await db
      .selectFrom('row_versions')
      .select(['type', 'id', 'digest', 'sent_updated_at'])
      .where('user_id', '=', userId)
      .where('id', 'in', ids)
      .execute();
    versions.forEach((version) => ledger.seenVersions.add(versionKey(version)));

    const photos = await db
      .selectFrom('photos')
      .select(['card_id', 'photo_id', 'image_key'])
      .where('user_id', '=', userId)
      .where('card_id', 'in', ids)
      .execute();
    photos.forEach((photo) =>
      ledger.imageKeys.set(keyOf(photo.card_id, photo.photo_id), photo.image_key),
    );
    return ledger;
  }

  find(type: StoredRow['type'], id: string): StoredRow | undefined {
    return this.rows.get(keyOf(type, id));
  }

  predictionIdOf(treatmentId: string): string | undefined {
    return this.predictionIds.get(treatmentId);
  }

  imageKeyOf(cardId: string, photoId: string): string | null {
    return this.imageKeys.get(keyOf(cardId, photoId)) ?? null;
  }

  hasSeen(version: VersionIdentity): boolean {
    return this.seenVersions.has(versionKey(version));
  }

  /** Stores a row, and keeps the version that it replaces. */
  put(row: StoredRow): void {
    const replaced = this.find(row.type, row.id);
    if (replaced) this.keep(replaced);
    this.remember(row);
    this.rowsToWrite.set(keyOf(row.type, row.id), row);
  }

  keep({ user_id, type, id, treatment_id, data, digest, sent_updated_at }: RowVersion): void {
    this.versionsToKeep.push({ user_id, type, id, treatment_id, data, digest, sent_updated_at });
  }

  async write(): Promise<void> {
    const { db } = this.account;
    if (this.versionsToKeep.length > 0) {
      await db
        .insertInto('row_versions')
        .values(this.versionsToKeep)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    if (this.rowsToWrite.size === 0) return;
    await db
      .insertInto('synced_rows')
      .values([...this.rowsToWrite.values()])
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'id', 'type']).doUpdateSet(({ ref }) => ({
          data: ref('excluded.data'),
          digest: ref('excluded.digest'),
          sent_updated_at: ref('excluded.sent_updated_at'),
          stamp: ref('excluded.stamp'),
          retain_until: ref('excluded.retain_until'),
        })),
      )
      .execute();
  }

  private remember(row: StoredRow): void {
    this.rows.set(keyOf(row.type, row.id), row);
    this.seenVersions.add(versionKey(row));
    // A device that adopted a corrected stamp sends that one back after a restore.
    if (row.type !== 'purged')
      this.seenVersions.add(versionKey({ ...row, sent_updated_at: new Date(row.data.updatedAt) }));
    if (row.type === 'prediction') this.predictionIds.set(row.treatment_id, row.id);
  }
}
