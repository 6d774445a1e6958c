-- One extraction of a menu. The row is temporary: saving copies the reviewed items to the catalogue.
CREATE TABLE menu_imports (
  id uuid PRIMARY KEY,
  -- A user has one import at a time; starting another replaces it.
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  store_id uuid NOT NULL REFERENCES stores,
  language text NOT NULL,
  source jsonb NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'running', 'succeeded', 'failed')),
  progress real NOT NULL DEFAULT 0 CHECK (progress BETWEEN 0 AND 1),
  items jsonb NOT NULL DEFAULT '[]',
  failure_code text CHECK ((failure_code IS NOT NULL) = (status = 'failed')),
  -- While the import runs this is the worker's heartbeat.
  updated_at timestamptz NOT NULL
);
