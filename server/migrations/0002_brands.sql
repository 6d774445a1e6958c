CREATE EXTENSION IF NOT EXISTS cube;

-- Cartesian coordinates in metres, so that the <-> operator gives the chord between two positions.
CREATE FUNCTION to_earth_point(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371000 * cos(radians(lat)) * cos(radians(lng)),
  6371000 * cos(radians(lat)) * sin(radians(lng)),
  6371000 * sin(radians(lat))
]);

-- Converts weekly hours to ranges of minutes since Monday 00:00. A range that closes at or before its opening
-- minute ends on the next day; the copy shifted by one week covers a Sunday range that runs into Monday.
CREATE FUNCTION to_week_minutes(hours jsonb) RETURNS int4multirange
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT range_agg(int4range(
    week_offset + (weekday - 1) * 1440 + "opensAtMinute",
    week_offset + (weekday - 1) * 1440 + "closesAtMinute"
      + CASE WHEN "closesAtMinute" <= "opensAtMinute" THEN 1440 ELSE 0 END
  ))
  FROM jsonb_to_recordset(hours) AS ranges (weekday integer, "opensAtMinute" integer, "closesAtMinute" integer),
    (VALUES (0), (-10080)) AS offsets (week_offset)
);

-- Null when the store has published no hours.
CREATE FUNCTION is_open_at(open_minutes int4multirange, local_time timestamp) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN open_minutes @> floor(date_part('epoch', local_time - date_trunc('week', local_time)) / 60)::integer;

CREATE DOMAIN business_category AS text
  CHECK (VALUE IN ('restaurant', 'cafe', 'boutique', 'beauty', 'retail'));

CREATE TABLE brands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
  name text NOT NULL,
  category business_category NOT NULL,
  logo_url text REFERENCES media ON DELETE SET NULL,
  -- The time zone of the first store. It defines the days of the brand's analytics.
  time_zone text NOT NULL,
  -- Rotates the wording of generated drafts, so that two in a row always differ.
  generated_draft_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX brands_logo_index ON brands (logo_url) WHERE logo_url IS NOT NULL;

CREATE TABLE stores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  brand_id uuid NOT NULL REFERENCES brands,
  name text NOT NULL,
  address text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  earth_point cube GENERATED ALWAYS AS (to_earth_point(lat, lng)) STORED,
  category business_category NOT NULL,
  country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  time_zone text NOT NULL,
  hours jsonb NOT NULL DEFAULT '[]',
  open_minutes int4multirange GENERATED ALWAYS AS (to_week_minutes(hours)) STORED,
  qr_slug text NOT NULL UNIQUE,
  search_vector tsvector NOT NULL,
  -- Lets the store form repeat a save whose response was lost without adding a second store.
  idempotency_key text,
  created_at timestamptz NOT NULL,
  -- A removed store keeps its row, because redemptions and invoices name it.
  closed_at timestamptz
);
CREATE INDEX stores_brand_index ON stores (brand_id, created_at);
CREATE INDEX stores_earth_point_index ON stores USING gist (earth_point) WHERE closed_at IS NULL;
CREATE UNIQUE INDEX stores_idempotency_index ON stores (brand_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL AND closed_at IS NULL;
CREATE INDEX stores_country_index ON stores (country);

-- Staff are keyed by email address, so an invitation takes effect as soon as that address signs in.
CREATE TABLE staff_members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  email text NOT NULL,
  invited_at timestamptz NOT NULL,
  UNIQUE (store_id, email)
);
CREATE INDEX staff_members_email_index ON staff_members (email);

CREATE TABLE catalogue_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  name text NOT NULL CHECK (name <> ''),
  description text NOT NULL DEFAULT '',
  category_name text NOT NULL DEFAULT '',
  -- In the currency of the store.
  price_minor integer NOT NULL CHECK (price_minor >= 0),
  price_updated_at timestamptz NOT NULL,
  image_url text REFERENCES media ON DELETE SET NULL,
  barcode text,
  is_sold_out boolean NOT NULL DEFAULT false,
  sort_index integer NOT NULL,
  search_vector tsvector NOT NULL
);
CREATE INDEX catalogue_items_image_index ON catalogue_items (image_url) WHERE image_url IS NOT NULL;

-- The latest visit of each buyer to each store.
CREATE TABLE visits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  store_id uuid NOT NULL REFERENCES stores,
  brand_id uuid NOT NULL REFERENCES brands,
  visited_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, store_id)
);

CREATE TABLE hidden_brands (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  brand_id uuid NOT NULL REFERENCES brands,
  PRIMARY KEY (user_id, brand_id)
);
