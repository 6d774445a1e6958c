-- Lets the builder repeat a first save whose response was lost without creating a second draft.
ALTER TABLE campaigns ADD COLUMN idempotency_key text;
CREATE UNIQUE INDEX campaigns_idempotency_index ON campaigns (brand_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;

-- Rotates the wording of generated drafts, so that two in a row always differ.
ALTER TABLE brands ADD COLUMN generated_draft_count integer NOT NULL DEFAULT 0;
