-- Rotates the wording of generated drafts, so that two in a row always differ.
ALTER TABLE brands ADD COLUMN generated_draft_count integer NOT NULL DEFAULT 0;
