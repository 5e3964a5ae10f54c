CREATE TABLE ratings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  customer_id uuid NOT NULL REFERENCES users,
  chef_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text NOT NULL CHECK (char_length(comment) <= 500),
  removed_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON ratings (chef_id, created_at);
CREATE INDEX ON ratings (customer_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  reported_user_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('listing', 'user', 'rating', 'message', 'order')),
  target_id uuid NOT NULL,
  -- The order whose chat and handoff photo this report opens to moderators.
  order_id uuid REFERENCES orders,
  category text NOT NULL,
  details text NOT NULL CHECK (char_length(details) <= 1000),
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE INDEX ON reports (created_at, id) WHERE resolved_at IS NULL;
CREATE INDEX ON reports (order_id) WHERE order_id IS NOT NULL;
