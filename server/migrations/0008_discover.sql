CREATE EXTENSION IF NOT EXISTS cube;

-- Earth-centred coordinates in metres. Up to 25 km, the straight line is within 2 cm of the great-circle distance.
-- Adding 360 rounds a subnormal lng to zero, where the product would raise an underflow error.
CREATE FUNCTION to_earth_position(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371008.8 * cosd(lat) * cosd(lng),
  6371008.8 * cosd(lat) * sind(lng + 360),
  6371008.8 * sind(lat)
]);

-- Lower-case words without accents or punctuation.
CREATE FUNCTION split_search_words(content text) RETURNS SETOF text
LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT left(word, 30)
  FROM regexp_split_to_table(replace(lower(unaccent(content)), '''', ''), '[[:space:][:punct:]]+') AS word
  WHERE word <> '';
END;

-- The word and its single-letter deletions. Two words share one of these when they differ by one missing, extra,
-- wrong or transposed letter. A word under 5 letters has no deletions, or "beef" would find "beet". The "~" keeps
-- a prefix search from matching a deletion.
CREATE FUNCTION list_typo_variants(word text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ('~' || word) || ARRAY(
  SELECT '~' || overlay(word PLACING '' FROM letter_index FOR 1)
  FROM generate_series(1, char_length(word)) AS letter_index
  WHERE char_length(word) >= 5
);

CREATE FUNCTION to_search_vector(content text) RETURNS tsvector
LANGUAGE sql STABLE PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(SELECT unnest(word || list_typo_variants(word)) FROM split_search_words(content) AS word));

-- Every word must match as a prefix or with one typo. NULL, which matches nothing, when content has no word.
-- PL/pgSQL caches the plan of the body, which an SQL function makes again for each query that calls it.
CREATE FUNCTION to_search_query(content text) RETURNS tsquery
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
  RETURN (
    SELECT string_agg(format('(''%s'':* | ''%s'')', word, array_to_string(list_typo_variants(word), ''' | ''')), ' & ')
    FROM split_search_words(content) AS word
  )::tsquery;
END $$;

CREATE FUNCTION get_first_end(times tstzmultirange) RETURNS timestamptz
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (SELECT min(upper(time_range)) FROM unnest(times) AS time_range);

-- The search index of Discover: one row for each listed dish that has windows, maintained by the triggers below.
-- It holds no portion count. Discover reads those from pickup_windows, so an order never writes or locks this table.
CREATE TABLE discover_listings (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  chef_id uuid NOT NULL,
  public_position cube NOT NULL,
  pickup_times tstzmultirange NOT NULL,
  order_cutoff_minutes integer,
  allergens text[],
  dietary_tags text[] NOT NULL,
  search_vector tsvector NOT NULL
);
CREATE INDEX ON discover_listings USING gist (public_position, pickup_times);
-- With fastupdate, every search would also scan a list of up to 4 MB of pending entries.
CREATE INDEX ON discover_listings USING gin (search_vector, dietary_tags) WITH (fastupdate = off);
CREATE INDEX ON discover_listings (get_first_end(pickup_times));

CREATE VIEW discover_listing_sources AS
SELECT
  listings.id AS listing_id,
  listings.chef_id,
  to_earth_position(pickup_points.public_lat, pickup_points.public_lng) AS public_position,
  windows.pickup_times,
  listings.order_cutoff_minutes,
  listings.allergens,
  listings.dietary_tags || CASE WHEN 'vegan' = ANY (listings.dietary_tags) THEN ARRAY['vegetarian'] END AS dietary_tags,
  to_search_vector(concat_ws(' ', listings.name, users.display_name)) AS search_vector
FROM listings
JOIN pickup_points ON pickup_points.id = listings.pickup_point_id
JOIN users ON users.id = listings.chef_id
JOIN accounts ON accounts.id = listings.chef_id
JOIN LATERAL (
  SELECT range_agg(tstzrange(starts_at, ends_at)) AS pickup_times FROM pickup_windows WHERE listing_id = listings.id
) AS windows ON windows.pickup_times IS NOT NULL
WHERE listings.published AND pickup_points.revoked_at IS NULL AND accounts.suspended_at IS NULL;

-- The listing's lock serializes concurrent refreshes, and each statement after it sees what the previous one committed.
CREATE FUNCTION refresh_discover_listing(refreshed_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM listings WHERE id = refreshed_id FOR NO KEY UPDATE;
  DELETE FROM discover_listings WHERE listing_id = refreshed_id;
  INSERT INTO discover_listings SELECT * FROM discover_listing_sources WHERE listing_id = refreshed_id;
END $$;

CREATE FUNCTION refresh_discover_for_listing() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_discover_listing(NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_discover
AFTER UPDATE OF published, pickup_point_id, name, order_cutoff_minutes, allergens, dietary_tags ON listings
FOR EACH ROW EXECUTE FUNCTION refresh_discover_for_listing();

CREATE FUNCTION refresh_discover_for_window() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_discover_listing(NEW.listing_id);
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_discover_on_update AFTER UPDATE OF starts_at, ends_at ON pickup_windows
FOR EACH ROW EXECUTE FUNCTION refresh_discover_for_window();

-- For each statement, so that inserting 100 windows refreshes their listing once.
CREATE FUNCTION refresh_discover_for_window_set() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_discover_listing(listing_id) FROM changed_windows GROUP BY listing_id ORDER BY listing_id;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_discover_on_insert AFTER INSERT ON pickup_windows REFERENCING NEW TABLE AS changed_windows
FOR EACH STATEMENT EXECUTE FUNCTION refresh_discover_for_window_set();

CREATE TRIGGER refresh_discover_on_delete AFTER DELETE ON pickup_windows REFERENCING OLD TABLE AS changed_windows
FOR EACH STATEMENT EXECUTE FUNCTION refresh_discover_for_window_set();

CREATE FUNCTION refresh_discover_for_pickup_point() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_discover_listing(id) FROM listings WHERE pickup_point_id = NEW.id ORDER BY id;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_discover AFTER UPDATE ON pickup_points FOR EACH ROW
WHEN ((OLD.public_lat, OLD.public_lng, OLD.revoked_at) IS DISTINCT FROM (NEW.public_lat, NEW.public_lng, NEW.revoked_at))
EXECUTE FUNCTION refresh_discover_for_pickup_point();

CREATE FUNCTION refresh_discover_for_chef() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_discover_listing(id) FROM listings WHERE chef_id = NEW.id ORDER BY id;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_discover AFTER UPDATE ON users FOR EACH ROW
WHEN (OLD.display_name IS DISTINCT FROM NEW.display_name)
EXECUTE FUNCTION refresh_discover_for_chef();

CREATE TRIGGER refresh_discover AFTER UPDATE ON accounts FOR EACH ROW
WHEN (OLD.suspended_at IS DISTINCT FROM NEW.suspended_at)
EXECUTE FUNCTION refresh_discover_for_chef();
