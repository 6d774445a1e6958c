CREATE TABLE apple_identities (
  -- The `sub` claim. It stays the same when the user changes or hides the email address.
  subject text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Needed only to revoke the grant when the account is deleted.
  encrypted_refresh_token text
);
CREATE INDEX apple_identities_user_index ON apple_identities (user_id);

CREATE TABLE campaign_reports (
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  campaign_id uuid NOT NULL REFERENCES campaigns,
  reason text NOT NULL CHECK (reason IN ('misleading', 'not_honoured', 'offensive', 'illegal', 'other')),
  comment text NOT NULL,
  reported_at timestamptz NOT NULL,
  resolved_at timestamptz,
  PRIMARY KEY (reporter_id, campaign_id)
);
CREATE INDEX campaign_reports_campaign_index ON campaign_reports (campaign_id);
