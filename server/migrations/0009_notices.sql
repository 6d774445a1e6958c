-- Every open app polls its unread count.
CREATE INDEX notices_unread_index ON notices (user_id) WHERE read_at IS NULL;
