/** Each migration raises the database's format by one. Times are ISO 8601 in UTC. */
export const MIGRATIONS = [
  `
  CREATE TABLE site (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    instance_id TEXT NOT NULL,
    epoch TEXT NOT NULL,
    asset_db_version INTEGER NOT NULL,
    licence TEXT
  ) STRICT;
  INSERT INTO site VALUES (1, lower(hex(randomblob(16))), lower(hex(randomblob(8))), 0, NULL);

  CREATE TABLE users (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    display_name TEXT NOT NULL,
    password_hash TEXT,
    group_names TEXT NOT NULL,
    areas TEXT NOT NULL,
    disabled INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE sessions (
    token_hash TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users,
    started_at TEXT NOT NULL,
    used_at TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX sessions_by_user ON sessions (user_id);

  CREATE TABLE applications (
    id TEXT PRIMARY KEY,
    config_version INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE application_versions (
    application_id TEXT NOT NULL REFERENCES applications,
    config_version INTEGER NOT NULL,
    tag TEXT NOT NULL UNIQUE,
    applied_at TEXT NOT NULL,
    definition TEXT NOT NULL,
    PRIMARY KEY (application_id, config_version)
  ) STRICT;

  -- A holder is a user's id, or "@" and a group's name.
  CREATE TABLE grants (
    holder TEXT NOT NULL,
    application_id TEXT NOT NULL REFERENCES applications,
    can_view INTEGER NOT NULL,
    can_edit INTEGER NOT NULL,
    can_create INTEGER NOT NULL,
    PRIMARY KEY (holder, application_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE assets (
    id INTEGER PRIMARY KEY,
    code TEXT NOT NULL UNIQUE COLLATE NOCASE,
    name TEXT NOT NULL,
    area TEXT NOT NULL,
    parent_id INTEGER,
    active INTEGER NOT NULL
  ) STRICT;

  -- "sequence" names the entry's latest version.
  CREATE TABLE entries (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    application_id TEXT NOT NULL REFERENCES applications,
    sequence INTEGER NOT NULL,
    workflow_state TEXT,
    created_by TEXT NOT NULL REFERENCES users,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX entries_by_application ON entries (application_id, sequence);
  CREATE INDEX entries_by_author ON entries (application_id, created_by, sequence);
  CREATE INDEX entries_by_state ON entries (application_id, workflow_state, sequence)
    WHERE workflow_state IS NOT NULL;

  -- Only ever added to, so "sequence" orders every change on the server.
  CREATE TABLE entry_versions (
    sequence INTEGER PRIMARY KEY,
    entry_number INTEGER NOT NULL REFERENCES entries,
    version INTEGER NOT NULL,
    op_id TEXT NOT NULL,
    config_version INTEGER NOT NULL,
    workflow_state TEXT,
    transition_key TEXT,
    transition_label TEXT,
    comment TEXT,
    written_by TEXT NOT NULL REFERENCES users,
    captured_at TEXT NOT NULL,
    received_at TEXT NOT NULL,
    field_values TEXT NOT NULL,
    UNIQUE (entry_number, version)
  ) STRICT;
  CREATE INDEX entry_versions_by_receipt ON entry_versions (received_at);

  -- "sequence" stands for the entry that an answer held.
  CREATE TABLE answers (
    user_id TEXT NOT NULL REFERENCES users,
    kind TEXT NOT NULL,
    op_id TEXT NOT NULL,
    answer TEXT NOT NULL,
    sequence INTEGER REFERENCES entry_versions,
    PRIMARY KEY (user_id, kind, op_id)
  ) STRICT, WITHOUT ROWID;

  -- "touched_at" becomes null once an entry holds the file, which is then kept for good.
  CREATE TABLE uploads (
    remote_key TEXT PRIMARY KEY,
    uploaded_by TEXT NOT NULL REFERENCES users,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    touched_at TEXT
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX uploads_unattached ON uploads (touched_at) WHERE touched_at IS NOT NULL;

  -- Every file that any version of an entry has held.
  CREATE TABLE entry_media (
    remote_key TEXT NOT NULL REFERENCES uploads,
    entry_id TEXT NOT NULL REFERENCES entries (id),
    PRIMARY KEY (remote_key, entry_id)
  ) STRICT, WITHOUT ROWID;
  `,
];
