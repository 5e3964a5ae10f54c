-- A notification stores identifiers only. Its text is written when it is read or sent, so deleting an account
-- leaves no name in another user's inbox.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  order_id uuid REFERENCES orders,
  listing_id uuid REFERENCES listings ON DELETE CASCADE,
  pickup_point_id uuid REFERENCES pickup_points ON DELETE CASCADE,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CHECK (num_nonnulls(order_id, listing_id, pickup_point_id) = 1)
);
CREATE INDEX ON notifications (user_id, sequence_number);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX ON notifications (listing_id) WHERE listing_id IS NOT NULL;
CREATE INDEX ON notifications (pickup_point_id) WHERE pickup_point_id IS NOT NULL;
CREATE INDEX ON notifications USING brin (created_at);
