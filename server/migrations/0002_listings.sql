CREATE TABLE pickup_points (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  chef_id uuid NOT NULL REFERENCES users,
  label text NOT NULL CHECK (char_length(label) BETWEEN 1 AND 60),
  instructions text NOT NULL CHECK (char_length(instructions) <= 300),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  -- The position that strangers see, for the spatial index: the grid cell centre, or the pin in "always" mode.
  public_lat double precision NOT NULL,
  public_lng double precision NOT NULL,
  precision_mode text NOT NULL CHECK (precision_mode IN ('after_accept', 'always')),
  time_zone text NOT NULL,
  verification text NOT NULL DEFAULT 'none' CHECK (verification IN ('none', 'pending', 'verified', 'rejected')),
  verification_photo_id uuid REFERENCES photos ON DELETE SET NULL,
  verification_requested_at timestamptz,
  rejection_reason text,
  revoked_at timestamptz,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  UNIQUE (chef_id, idempotency_key)
);
CREATE INDEX ON pickup_points (chef_id, created_at, id);
CREATE INDEX ON pickup_points (verification_requested_at, id) WHERE verification = 'pending';
CREATE INDEX ON pickup_points (verification_photo_id) WHERE verification_photo_id IS NOT NULL;

CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  chef_id uuid NOT NULL REFERENCES users,
  pickup_point_id uuid NOT NULL REFERENCES pickup_points,
  name text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 60),
  description text NOT NULL CHECK (char_length(description) <= 500),
  photo_id uuid REFERENCES photos ON DELETE SET NULL,
  price_minor integer NOT NULL CHECK (price_minor >= 0),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  published boolean NOT NULL,
  allergens text[],
  dietary_tags text[] NOT NULL DEFAULT '{}',
  order_cutoff_minutes integer CHECK (order_cutoff_minutes >= 0),
  preparation_minutes integer CHECK (preparation_minutes > 0),
  max_quantity integer CHECK (max_quantity > 0),
  removed_at timestamptz,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  UNIQUE (chef_id, idempotency_key),
  CHECK (removed_at IS NULL OR NOT published)
);
CREATE INDEX ON listings (chef_id, created_at, id);
CREATE INDEX ON listings (pickup_point_id);
CREATE INDEX ON listings (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE pickup_windows (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  portions integer NOT NULL CHECK (portions BETWEEN 1 AND 200),
  portions_taken integer NOT NULL DEFAULT 0,
  CHECK (portions_taken BETWEEN 0 AND portions),
  CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '8 hours')
);
CREATE INDEX ON pickup_windows (listing_id, ends_at);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users,
  chef_id uuid NOT NULL REFERENCES users,
  last_notified_at timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, chef_id),
  CHECK (follower_id <> chef_id)
);
CREATE INDEX ON follows (chef_id);
