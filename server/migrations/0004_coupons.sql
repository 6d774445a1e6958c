-- The terms of a coupon are the reward and the stores of its campaign, which cannot be edited after publishing.
CREATE TABLE coupons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  campaign_id uuid NOT NULL REFERENCES campaigns,
  brand_id uuid NOT NULL REFERENCES brands,
  play_id uuid UNIQUE REFERENCES plays ON DELETE SET NULL,
  holder_id uuid REFERENCES users ON DELETE SET NULL,
  -- A gift is the coupon that a transfer created. It cannot be transferred again.
  is_gift boolean NOT NULL DEFAULT false,
  code6 text NOT NULL CHECK (code6 ~ '^[0-9]{6}$'),
  -- True until 90 days after expiry, so that an old code cannot redeem a newer coupon of the brand.
  is_code_reserved boolean NOT NULL DEFAULT true,
  qr_payload text NOT NULL UNIQUE,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'redeemed', 'expired', 'transferred-out')),
  issued_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  CONSTRAINT coupons_active_holder_check CHECK (status <> 'active' OR holder_id IS NOT NULL),
  CONSTRAINT coupons_single_transfer_check CHECK (NOT (is_gift AND status = 'transferred-out'))
);
CREATE UNIQUE INDEX coupons_active_code_index ON coupons (code6) WHERE status = 'active';
CREATE UNIQUE INDEX coupons_brand_code_index ON coupons (brand_id, code6) WHERE is_code_reserved;
CREATE INDEX coupons_holder_index ON coupons (holder_id);
CREATE INDEX coupons_campaign_index ON coupons (campaign_id);

-- The first of the candidates that the brand may issue, or null. The unique indexes settle concurrent picks.
CREATE FUNCTION pick_unused_code(issuing_brand_id uuid, candidates text[]) RETURNS text
LANGUAGE plpgsql AS $$
DECLARE
  candidate text;
BEGIN
  FOREACH candidate IN ARRAY candidates LOOP
    IF NOT EXISTS (SELECT FROM coupons WHERE status = 'active' AND code6 = candidate)
      AND NOT EXISTS (SELECT FROM coupons WHERE is_code_reserved AND brand_id = issuing_brand_id AND code6 = candidate)
    THEN
      RETURN candidate;
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

CREATE FUNCTION get_coupon_status(stored_status text, expires_at timestamptz, instant timestamptz) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN stored_status = 'active' AND expires_at <= instant THEN 'expired' ELSE stored_status END;

CREATE TABLE transfers (
  from_coupon_id uuid PRIMARY KEY REFERENCES coupons,
  to_coupon_id uuid UNIQUE REFERENCES coupons ON DELETE SET NULL,
  from_user_id uuid REFERENCES users ON DELETE SET NULL,
  to_user_id uuid REFERENCES users ON DELETE SET NULL,
  idempotency_key text,
  transferred_at timestamptz NOT NULL,
  CHECK (from_user_id <> to_user_id),
  CONSTRAINT transfers_idempotency_key UNIQUE (from_user_id, idempotency_key)
);
CREATE INDEX transfers_recipient_index ON transfers (to_user_id);

CREATE TABLE redemptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  coupon_id uuid NOT NULL REFERENCES coupons,
  campaign_id uuid NOT NULL REFERENCES campaigns,
  store_id uuid NOT NULL REFERENCES stores,
  staff_id uuid REFERENCES users ON DELETE SET NULL,
  idempotency_key text,
  redeemed_at timestamptz NOT NULL,
  undone_at timestamptz,
  CONSTRAINT redemptions_idempotency_key UNIQUE (staff_id, idempotency_key)
);
CREATE UNIQUE INDEX redemptions_effective_index ON redemptions (coupon_id) WHERE undone_at IS NULL;
CREATE INDEX redemptions_coupon_index ON redemptions (coupon_id);
CREATE INDEX redemptions_store_index ON redemptions (store_id, redeemed_at DESC, id DESC);
CREATE INDEX redemptions_campaign_index ON redemptions (campaign_id, redeemed_at);

CREATE TABLE charges (
  redemption_id uuid PRIMARY KEY REFERENCES redemptions,
  brand_id uuid NOT NULL REFERENCES brands,
  amount_minor integer NOT NULL CHECK (amount_minor >= 0),
  currency text NOT NULL,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  paid_at timestamptz,
  CHECK (voided_at IS NULL OR paid_at IS NULL)
);
CREATE INDEX charges_unpaid_index ON charges (brand_id, created_at) WHERE voided_at IS NULL AND paid_at IS NULL;

CREATE TABLE notices (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('gift', 'redemption', 'redemption_undone', 'coupon_moved')),
  coupon_id uuid NOT NULL REFERENCES coupons ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX notices_user_index ON notices (user_id, id DESC);
CREATE INDEX notices_coupon_index ON notices (coupon_id);
