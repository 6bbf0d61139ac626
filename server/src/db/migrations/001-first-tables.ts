import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      auth_subject text not null unique,
      display_name text,
      created_at timestamptz not null,
      last_stamp timestamptz not null default 'epoch'
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users,
      last_used_at timestamptz not null
    );

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      expires_at timestamptz not null,
      tries integer not null
    );

    create table sign_in_limits (
      key text primary key,
      count integer not null,
      resets_at timestamptz not null
    );

    -- Every key begins with user_id, so no id that one account sends can name another's row.
    create table synced_rows (
      user_id uuid not null references users,
      id uuid not null,
      type text not null,
      treatment_id uuid,
      data jsonb not null,
      digest text not null,
      sent_updated_at timestamptz not null,
      stamp timestamptz not null,
      retain_until date,
      primary key (user_id, id, type),
      unique (user_id, stamp)
    );
    create index on synced_rows (user_id, treatment_id);
    create index on synced_rows (retain_until)
      where type = 'treatment' and data ->> 'deletedAt' is not null;

    create table row_versions (
      user_id uuid not null references users,
      id uuid not null,
      type text not null,
      treatment_id uuid,
      data jsonb not null,
      digest text not null,
      sent_updated_at timestamptz not null,
      primary key (user_id, id, type, digest, sent_updated_at)
    );
    create index on row_versions (user_id, treatment_id);

    create table photos (
      user_id uuid not null references users,
      card_id uuid not null,
      photo_id uuid not null,
      treatment_id uuid not null,
      image_key text not null,
      media_type text not null,
      bytes bytea not null,
      primary key (user_id, card_id, photo_id)
    );
    create index on photos (user_id, treatment_id);

    create table sync_epoch (id uuid primary key);
    insert into sync_epoch values (gen_random_uuid());
  `.execute(db);
}
