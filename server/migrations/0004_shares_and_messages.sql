CREATE TABLE location_shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders,
  sharer_id uuid NOT NULL REFERENCES users,
  token text NOT NULL UNIQUE,
  travel_mode text NOT NULL CHECK (travel_mode IN ('walk', 'drive')),
  last_lat double precision,
  last_lng double precision,
  last_accuracy_meters double precision,
  last_at timestamptz,
  eta_sec integer,
  eta_requested_at timestamptz,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL CHECK (expires_at - created_at <= interval '60 minutes'),
  ended_at timestamptz,
  CHECK (ended_at IS NULL OR num_nonnulls(last_lat, last_lng, last_accuracy_meters, last_at, eta_sec) = 0)
);
-- A new share ends the sharer's previous one on the same order.
CREATE UNIQUE INDEX ON location_shares (order_id, sharer_id) WHERE ended_at IS NULL;
CREATE INDEX ON location_shares (order_id);
CREATE INDEX ON location_shares (sharer_id);
CREATE INDEX ON location_shares (expires_at) WHERE ended_at IS NULL;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders,
  sender_id uuid NOT NULL REFERENCES users,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
  idempotency_key text,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (sender_id, order_id, idempotency_key)
);
CREATE INDEX ON messages (order_id, sequence_number);
