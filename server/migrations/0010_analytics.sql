-- Remembers who saw a campaign today, so that a view counts once. The nightly job removes earlier days.
CREATE TABLE campaign_views (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: only drafts are deleted, they have no views, and checking that would scan this table.
  campaign_id uuid NOT NULL,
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
