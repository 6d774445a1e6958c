import DataLoader from 'dataloader';
import { queryRows, type Database } from './query.js';

const MAX_BATCH_SIZE = 100;

/**
 * Creates a lookup by UUID whose calls in one turn of the event loop share one statement. Nothing is cached.
 * `text` receives the ids as $1 and must return their rows, each with an `id` column.
 */
export function createBatchedLookup<Row extends { id: string }>(text: string) {
  const loaders = new WeakMap<Database, DataLoader<string, Row | null>>();

  function createLoader(database: Database) {
    return new DataLoader<string, Row | null>(
      async (ids) => {
        const rows = await queryRows<Row>(database, text, [ids]);
        const rowsById = new Map(rows.map((row) => [row.id, row]));
        return ids.map((id) => rowsById.get(id.toLowerCase()) ?? null);
      },
      // The default schedule dispatches after each socket callback, which would give every request its own batch.
      { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
    );
  }

  return (database: Database, id: string): Promise<Row | null> => {
    const loader = loaders.get(database) ?? createLoader(database);
    loaders.set(database, loader);
    return loader.load(id);
  };
}
