-- Times in bigint columns are epoch milliseconds.

CREATE TABLE accounts (
  user_id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  sync_epoch uuid NOT NULL,
  sync_version bigint NOT NULL DEFAULT 0,
  -- Excludes tombstones.
  note_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_digest text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE notes (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  note_id uuid NOT NULL,
  sync_version bigint NOT NULL,
  updated_at bigint NOT NULL,
  is_tombstone boolean NOT NULL,
  byte_length integer NOT NULL,
  -- JSON. Not jsonb, which rejects the escapes of NUL and lone surrogates.
  content text NOT NULL,
  PRIMARY KEY (user_id, note_id)
);

-- The predicate holds for every row. It keeps the planner from using this index
-- for a lookup by note_id, which would scan all notes of the account.
CREATE UNIQUE INDEX notes_sync_version_index ON notes (user_id, sync_version)
WHERE sync_version > 0;

CREATE TABLE reset_codes (
  email_digest text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at bigint NOT NULL
);

CREATE TABLE attempt_counters (
  key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at bigint NOT NULL
);
