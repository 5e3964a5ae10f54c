-- An order outlives its listing, window and pickup point. It therefore copies what it shows of them, and its
-- references to them are not foreign keys. The copies of the window and the point follow edits while it is open.
CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  version integer NOT NULL DEFAULT 1,
  status text NOT NULL CHECK (
    status IN ('requested', 'accepted', 'declined', 'preparing', 'ready', 'handed_over', 'completed', 'cancelled', 'no_show')
  ),
  customer_id uuid NOT NULL REFERENCES users,
  chef_id uuid NOT NULL REFERENCES users,
  idempotency_key text,
  request_hash bytea,
  listing_id uuid NOT NULL,
  listing_name text NOT NULL,
  listing_photo_id uuid REFERENCES photos ON DELETE SET NULL,
  price_minor integer NOT NULL,
  currency text NOT NULL,
  allergens text[],
  added_allergens text[] NOT NULL DEFAULT '{}',
  dietary_tags text[] NOT NULL,
  window_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  pickup_point_id uuid NOT NULL,
  pickup_label text NOT NULL,
  time_zone text NOT NULL,
  quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 200),
  note text NOT NULL CHECK (char_length(note) <= 300),
  pickup_code text NOT NULL CHECK (char_length(pickup_code) = 4),
  -- Null until the listing's preparation minutes or the chef give an estimate.
  ready_at timestamptz,
  -- The Idempotency-Key of the last pickup slot delay that moved ready_at.
  delay_idempotency_key text,
  checked_in_at timestamptz,
  handoff_photo_id uuid REFERENCES photos ON DELETE SET NULL,
  chef_confirmed_at timestamptz,
  customer_confirmed_at timestamptz,
  nearby_notified boolean NOT NULL DEFAULT false,
  almost_ready_notified boolean NOT NULL DEFAULT false,
  reminder_notified boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK (customer_id <> chef_id),
  UNIQUE (customer_id, idempotency_key)
);
CREATE INDEX ON orders (customer_id, created_at, id);
CREATE INDEX ON orders (chef_id, created_at, id);
CREATE INDEX ON orders (chef_id, starts_at);
CREATE INDEX ON orders (listing_photo_id) WHERE listing_photo_id IS NOT NULL;
CREATE INDEX ON orders (handoff_photo_id) WHERE handoff_photo_id IS NOT NULL;

-- Partial indexes keep the cost of active lists, edits and timed rules independent of the number of closed orders.
CREATE INDEX ON orders (customer_id, starts_at, id) WHERE status IN ('requested', 'accepted', 'preparing', 'ready', 'handed_over');
CREATE INDEX ON orders (chef_id, starts_at, id) WHERE status IN ('requested', 'accepted', 'preparing', 'ready', 'handed_over');
CREATE INDEX ON orders (listing_id) WHERE status IN ('requested', 'accepted', 'preparing', 'ready');
CREATE INDEX ON orders (window_id) WHERE status IN ('requested', 'accepted', 'preparing', 'ready');
CREATE INDEX ON orders (pickup_point_id) WHERE status IN ('requested', 'accepted', 'preparing', 'ready', 'handed_over');
CREATE INDEX ON orders (starts_at) WHERE status IN ('requested', 'accepted', 'preparing', 'ready');
CREATE INDEX ON orders (ready_at) WHERE status IN ('accepted', 'preparing') AND NOT almost_ready_notified;
CREATE INDEX ON orders (chef_confirmed_at) WHERE status = 'handed_over';

-- The changes after the request. The request itself is the order's created_at.
CREATE TABLE order_status_changes (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders,
  status text NOT NULL,
  actor text NOT NULL CHECK (actor IN ('customer', 'chef', 'system')),
  reason text CHECK (char_length(reason) <= 300),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON order_status_changes (order_id);
