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
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_user_id);

-- The audit log.
CREATE TABLE moderation_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
  moderator_id uuid NOT NULL REFERENCES users,
  subject_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  report_id uuid REFERENCES reports,
  -- Not a foreign key: the decision outlives the point.
  pickup_point_id uuid,
  badge text,
  reason text CHECK (char_length(reason) <= 300),
  created_at timestamptz NOT NULL,
  CHECK (moderator_id <> subject_id),
  CHECK (num_nonnulls(report_id, pickup_point_id, badge) = 1)
);
CREATE INDEX ON moderation_decisions (moderator_id);
CREATE INDEX ON moderation_decisions (subject_id);

-- An index expression must be IMMUTABLE, which unaccent itself is not declared.
CREATE FUNCTION fold_display_name(display_name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent', display_name));

CREATE INDEX ON users USING gin (fold_display_name(display_name) gin_trgm_ops);
-- The candidates for a top_rated proposal.
CREATE INDEX ON users (created_at, id)
WHERE is_chef AND NOT badges @> '{top_rated}' AND rating_count >= 10 AND rating_sum >= rating_count * 4.7;
