import { Problem } from '@/models/problem';
import { ASSET_SCHEMA } from './assetSchema';
import type { Sql } from './database';

// A database's format is how many of these it has run. Once released, one is never edited.
const MIGRATIONS = [
  `
  CREATE TABLE facts (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID;

  CREATE TABLE applications (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    definition TEXT NOT NULL,
    rights TEXT NOT NULL,
    visible INTEGER NOT NULL,
    keep_days INTEGER NOT NULL,
    -- Entries past this row still show what an earlier definition made of them.
    stale_after_row INTEGER
  ) STRICT;

  CREATE TABLE workflow_states (
    application_id TEXT NOT NULL,
    key TEXT NOT NULL,
    label TEXT NOT NULL,
    open INTEGER NOT NULL,
    waits_if_mine INTEGER NOT NULL,
    waits_if_theirs INTEGER NOT NULL,
    PRIMARY KEY (application_id, key)
  ) STRICT, WITHOUT ROWID;

  -- Every column but the first two and the last is derived from the record.
  CREATE TABLE entries (
    row INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    application_id TEXT NOT NULL,
    status TEXT,
    has_draft INTEGER NOT NULL,
    is_created INTEGER NOT NULL,
    written_here INTEGER NOT NULL,
    title TEXT NOT NULL,
    search_text TEXT NOT NULL,
    asset_id TEXT,
    out_of_range INTEGER NOT NULL,
    author_id TEXT,
    workflow_state TEXT,
    created_at INTEGER NOT NULL,
    received_at INTEGER,
    record TEXT NOT NULL
  ) STRICT;
  CREATE INDEX entries_listed ON entries (application_id, created_at, row, status, search_text);
  CREATE INDEX entries_unsent ON entries (created_at) WHERE status <> 'synced';
  CREATE INDEX entries_flagged ON entries (application_id, created_at) WHERE out_of_range > 0;
  CREATE INDEX entries_by_asset ON entries (asset_id, created_at) WHERE asset_id IS NOT NULL;
  CREATE INDEX entries_by_state ON entries (application_id, workflow_state, author_id)
    WHERE workflow_state IS NOT NULL;

  -- Entries that a fresh download has not yet shown to be still visible.
  CREATE TABLE unconfirmed (entry_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  CREATE TABLE sync_items (
    id INTEGER PRIMARY KEY,
    entry_id TEXT NOT NULL UNIQUE,
    op TEXT NOT NULL,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    next_attempt_at INTEGER NOT NULL,
    last_error TEXT,
    created_at INTEGER NOT NULL,
    -- The files that must be on the server before this entry goes.
    awaited_files TEXT NOT NULL
  ) STRICT;
  CREATE INDEX sync_items_in_order ON sync_items (created_at);

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    entry_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    local_uri TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    upload_state TEXT NOT NULL,
    stored_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX attachments_by_entry ON attachments (entry_id);

  CREATE TABLE recent_assets (position INTEGER PRIMARY KEY, asset_id TEXT NOT NULL UNIQUE) STRICT;

  ${ASSET_SCHEMA}
  `,
];

export const FORMAT = MIGRATIONS.length;

export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  const format = row?.user_version ?? 0;
  if (format > FORMAT) {
    throw new Problem(
      'This data is from a newer Gaugebook',
      'Update the app to open it. Nothing has been changed.',
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= format) await sql.exec(`${migration}; PRAGMA user_version = ${index + 1}`);
  }
}
