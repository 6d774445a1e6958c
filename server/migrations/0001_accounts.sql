CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- HMAC of the email address. It identifies the player in play_cooldowns, which outlives the account.
  email_hash bytea NOT NULL,
  display_name text NOT NULL,
  handle text NOT NULL UNIQUE CHECK (handle ~ '^[a-z0-9_]{3,20}$'),
  locale text NOT NULL CHECK (locale IN ('en', 'fr', 'ar', 'es', 'de', 'ru', 'zh')),
  country text CHECK (country ~ '^[A-Z]{2}$'),
  home_area text,
  age_band text CHECK (age_band IN ('18-24', '25-34', '35-44', '45-54', '55+')),
  partner_enabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE TABLE email_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  locale text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

-- The columns are those that rate-limiter-flexible requires; expire is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE media (
  url text PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX media_owner_index ON media (owner_id);
