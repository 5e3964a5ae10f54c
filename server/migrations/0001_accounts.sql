CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  language text NOT NULL DEFAULT 'en',
  is_moderator boolean NOT NULL DEFAULT false,
  suspended_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('listing', 'avatar', 'verification', 'handoff')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (owner_id);

-- A user has the id of its account and outlives it without a name, so that the other party keeps an anonymous order.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  display_name text CHECK (char_length(display_name) BETWEEN 2 AND 40),
  photo_id uuid REFERENCES photos ON DELETE SET NULL,
  is_chef boolean NOT NULL,
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 200),
  payment_methods text[] NOT NULL DEFAULT '{}',
  -- verified_location is derived from the pickup points and never stored.
  badges text[] NOT NULL DEFAULT '{}' CHECK (badges <@ '{verified_id,top_rated}'),
  rating_count integer NOT NULL DEFAULT 0,
  rating_sum integer NOT NULL DEFAULT 0,
  notification_settings jsonb NOT NULL
    DEFAULT '{"orders": true, "arrivals": true, "messages": true, "followedChefs": true}',
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((display_name IS NULL) = (deleted_at IS NOT NULL))
);
CREATE INDEX ON users (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);
