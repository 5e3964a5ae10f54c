-- The search index. A region import replaces the rows whose source is 'region', and all addresses and intersections.

-- One row for each search key of an entry. The entry's columns repeat, so that a prefix scan ranks without a join.
CREATE TABLE gazetteer_names (
  source text NOT NULL CHECK (source IN ('region', 'world')),
  search_key text COLLATE "C" NOT NULL,
  weight real NOT NULL,
  entry_id integer NOT NULL,
  kind text NOT NULL,
  label text NOT NULL,
  area_label text NOT NULL,
  country_code text,
  context_keys text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- Set on one row of each neighbourhood and town.
  radius_meters real
);
CREATE INDEX ON gazetteer_names (source, search_key);
CREATE INDEX ON gazetteer_names (lat, lng) WHERE radius_meters IS NOT NULL;

-- The vocabulary of spelling corrections.
CREATE TABLE gazetteer_words (
  word text COLLATE "C" NOT NULL,
  source text NOT NULL CHECK (source IN ('region', 'world')),
  PRIMARY KEY (word, source)
);

CREATE TABLE gazetteer_addresses (
  street_id integer NOT NULL,
  numeric_part integer NOT NULL,
  house_number text NOT NULL,
  label text NOT NULL,
  area_label text NOT NULL,
  postcode text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX ON gazetteer_addresses (street_id, numeric_part);

-- Each intersection is stored in both orders.
CREATE TABLE gazetteer_intersections (
  street_id integer NOT NULL,
  cross_street_id integer NOT NULL,
  area_label text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (street_id, cross_street_id)
);
