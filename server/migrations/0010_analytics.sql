-- Remembers who saw a campaign today, so that a view counts once. The nightly job removes earlier days.
CREATE TABLE campaign_views (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  campaign_id uuid NOT NULL REFERENCES campaigns,
  day date NOT NULL,
  PRIMARY KEY (user_id, campaign_id, day)
);

-- The daily snapshot of a brand's segments and survey results. Small groups are suppressed before it is stored.
CREATE TABLE brand_insights (
  brand_id uuid PRIMARY KEY REFERENCES brands,
  segments jsonb NOT NULL,
  surveys_by_campaign_id jsonb NOT NULL,
  computed_at timestamptz NOT NULL
);
