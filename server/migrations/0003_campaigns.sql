CREATE TABLE campaigns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  brand_id uuid NOT NULL REFERENCES brands,
  -- The last decision of the partner or, for 'removed', of the operator. The status that users see also
  -- depends on the clock and the stock: see get_campaign_status.
  state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'published', 'paused', 'ended', 'removed')),
  format text NOT NULL
    CHECK (format IN ('fortune', 'reveal', 'tap', 'watch', 'quiz', 'survey', 'social', 'market', 'puzzle')),
  config jsonb NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  media_url text REFERENCES media ON DELETE SET NULL,
  permit_number text,
  duration_sec integer,
  start_at timestamptz,
  end_at timestamptz,
  reward jsonb,
  currency text,
  coupon_valid_days integer,
  stock_total integer,
  win_probability double precision,
  -- Lets the builder repeat a first save whose response was lost without creating a second draft.
  idempotency_key text,
  created_at timestamptz NOT NULL,
  published_at timestamptz,
  CONSTRAINT campaigns_published_check CHECK (
    state = 'draft' OR (
      duration_sec BETWEEN 30 AND 120
      AND start_at < end_at
      AND coupon_valid_days >= 1
      AND stock_total BETWEEN 1 AND 100000
      AND win_probability > 0 AND win_probability <= 1
      AND num_nulls(reward, currency, published_at) = 0
    ) IS TRUE
  )
);
CREATE INDEX campaigns_brand_index ON campaigns (brand_id, created_at DESC, id DESC);
CREATE INDEX campaigns_published_index ON campaigns (published_at DESC, id DESC) WHERE state = 'published';
CREATE UNIQUE INDEX campaigns_idempotency_index ON campaigns (brand_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;
CREATE INDEX campaigns_media_index ON campaigns (media_url) WHERE media_url IS NOT NULL;

CREATE TABLE campaign_stores (
  campaign_id uuid NOT NULL REFERENCES campaigns ON DELETE CASCADE,
  store_id uuid NOT NULL REFERENCES stores,
  PRIMARY KEY (campaign_id, store_id)
);
CREATE INDEX campaign_stores_store_index ON campaign_stores (store_id, campaign_id);

-- The stock of a campaign is split over several rows, so that concurrent winners lock different rows.
CREATE TABLE campaign_stock (
  campaign_id uuid NOT NULL REFERENCES campaigns,
  shard_index smallint NOT NULL,
  remaining_count integer NOT NULL CHECK (remaining_count >= 0),
  PRIMARY KEY (campaign_id, shard_index)
) WITH (fillfactor = 50);

CREATE FUNCTION get_campaign_status(
  state text, start_at timestamptz, end_at timestamptz, stock_left bigint, instant timestamptz
) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
  WHEN state = 'draft' THEN 'draft'
  WHEN state IN ('ended', 'removed') OR end_at <= instant OR stock_left = 0 THEN 'ended'
  WHEN state = 'paused' THEN 'paused'
  WHEN start_at > instant THEN 'scheduled'
  ELSE 'live'
END;

-- Counters that do not depend on user rows. A day is split over several rows for the same reason as the stock.
CREATE TABLE campaign_daily_stats (
  campaign_id uuid NOT NULL REFERENCES campaigns,
  day date NOT NULL,
  shard_index smallint NOT NULL,
  view_count integer NOT NULL DEFAULT 0,
  play_count integer NOT NULL DEFAULT 0,
  win_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (campaign_id, day, shard_index)
) WITH (fillfactor = 70);

CREATE TABLE plays (
  id uuid PRIMARY KEY,
  campaign_id uuid NOT NULL REFERENCES campaigns,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  started_at timestamptz NOT NULL,
  deadline_at timestamptz NOT NULL,
  -- Drawn once at the start, so that repeating the finish request cannot repeat the draw.
  has_winning_draw boolean NOT NULL,
  -- What the server dealt to the player. Cleared when the play is finished.
  challenge jsonb,
  attempted_codes text[] NOT NULL DEFAULT '{}',
  finished_at timestamptz,
  result text CHECK (result IN ('won', 'lost', 'abandoned')),
  loss_reason text,
  -- Kept for surveys only.
  answers jsonb,
  CHECK ((result IS NULL) = (finished_at IS NULL)),
  CHECK ((loss_reason IS NOT NULL) = (result IN ('lost', 'abandoned')))
) WITH (fillfactor = 90);
CREATE INDEX plays_user_index ON plays (user_id);
CREATE INDEX plays_campaign_index ON plays (campaign_id);

-- Keyed by users.email_hash and not by user id, so that deleting the account does not reset a cooldown.
CREATE TABLE play_cooldowns (
  email_hash bytea NOT NULL,
  -- No foreign key: only drafts are deleted, they have no cooldown, and checking that would scan this table.
  campaign_id uuid NOT NULL,
  play_id uuid NOT NULL,
  next_play_at timestamptz NOT NULL,
  PRIMARY KEY (email_hash, campaign_id)
);
