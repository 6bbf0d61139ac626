import type { Change, RowType } from '@mistmark/domain';
import type { Generated, Kysely, Selectable } from 'kysely';

interface UsersTable {
  id: string;
  auth_subject: string;
  display_name: string | null;
  created_at: Date;
  /** The latest stamp issued to any of this user's rows. */
  last_stamp: Generated<Date>;
}

interface RowVersionsTable {
  user_id: string;
  type: RowType | 'purged';
  id: string;
  /** A treatment's own id, its children's parent, and null for a set-up. */
  treatment_id: string | null;
  data: Change['row'];
  /** With sent_updated_at, the stamp before any correction, this identifies a repeated push. */
  digest: string;
  sent_updated_at: Date;
}

interface SyncedRowsTable extends RowVersionsTable {
  /** What `since` counts in. */
  stamp: Date;
  retain_until: string | null;
}

interface Tables {
  users: UsersTable;
  sessions: { token_hash: string; user_id: string; last_used_at: Date };
  sign_in_codes: { email: string; code_hash: string; expires_at: Date; tries: number };
  sign_in_limits: { key: string; count: number; resets_at: Date };
  synced_rows: SyncedRowsTable;
  row_versions: RowVersionsTable;
  photos: {
    user_id: string;
    card_id: string;
    photo_id: string;
    treatment_id: string;
    image_key: string;
    media_type: string;
    bytes: Buffer;
  };
  sync_epoch: { id: string };
}

export type Database = Kysely<Tables>;
export type RowVersion = Selectable<RowVersionsTable>;
export type StoredRow = Selectable<SyncedRowsTable>;
