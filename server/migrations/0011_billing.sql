-- Only the processor's reference and what identifies the card to its owner. The number never reaches this server.
CREATE TABLE payment_cards (
  brand_id uuid PRIMARY KEY REFERENCES brands,
  customer_id text NOT NULL,
  network text NOT NULL,
  last_digits text NOT NULL CHECK (last_digits ~ '^[0-9]{4}$'),
  expiry_month integer NOT NULL CHECK (expiry_month BETWEEN 1 AND 12),
  expiry_year integer NOT NULL
);

CREATE TABLE invoices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START WITH 1001),
  brand_id uuid NOT NULL REFERENCES brands,
  -- The first day of the month of the charges, in the brand's time zone.
  month date NOT NULL,
  currency text NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor >= 0),
  redemption_count integer NOT NULL CHECK (redemption_count > 0),
  issued_at timestamptz NOT NULL,
  -- Part of the processor's idempotency key, so only a definite decline allows a new payment.
  decline_count integer NOT NULL DEFAULT 0,
  paid_at timestamptz
);
CREATE INDEX invoices_brand_index ON invoices (brand_id, number DESC);
CREATE INDEX invoices_unpaid_index ON invoices (brand_id) WHERE paid_at IS NULL;

ALTER TABLE charges
  ADD COLUMN invoice_id uuid REFERENCES invoices,
  ADD CONSTRAINT charges_voided_check CHECK (voided_at IS NULL OR invoice_id IS NULL);
CREATE INDEX charges_invoice_index ON charges (invoice_id) WHERE invoice_id IS NOT NULL;
