import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { readEntries, removeEntries, writeEntry } from './chunkedStorage';

const KEY_PREFIX = 'query:';
/**
 * Entry `n - 1` converts a row's data from version `n` to `n + 1`. Append one when a persisted response changes shape,
 * and never edit or remove one: a wallet that any released version stored must open offline in every later one.
 */
const MIGRATIONS: ((data: unknown, queryKey: QueryKey) => unknown)[] = [];
const FORMAT_VERSION = MIGRATIONS.length + 1;
/** Queries that share their first key element are one resource; its most recent rows survive a restart. */
const MAX_ROWS_PER_RESOURCE = 20;

interface QueryRow {
  version: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

// Writes run in order, so an older response never overwrites a newer one and sign-out removes every row.
let pendingWrites = Promise.resolve();

function enqueueWrite(write: () => Promise<void>): void {
  pendingWrites = pendingWrites
    .then(write)
    .catch((error: unknown) => console.warn('Writing the query cache failed.', error));
}

/** Resolves when every change to a persisted query so far is on disk. */
export function waitForPersistedQueries(): Promise<void> {
  return pendingWrites;
}

function getAccountPrefix(userId: string): string {
  return `${KEY_PREFIX}${userId}:`;
}

/** Creates the query if it is absent and marks it as persisted, which `setQueryData` alone cannot do. */
function buildPersistedQuery(queryClient: QueryClient, queryKey: QueryKey): Query {
  const options = queryClient.defaultQueryOptions({ queryKey, meta: { persist: true } });
  return queryClient.getQueryCache().build(queryClient, options);
}

/** Like `setQueryData`, also for a query that has never been mounted. Resolves when the data is on disk. */
export function setPersistedQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data | undefined) => Data | undefined,
): Promise<void> {
  buildPersistedQuery(queryClient, queryKey);
  queryClient.setQueryData<Data>(queryKey, updateData);
  return waitForPersistedQueries();
}

function migrateRowData({ version, queryKey, data }: QueryRow): unknown {
  return MIGRATIONS.slice(version - 1).reduce((current, migrate) => migrate(current, queryKey), data);
}

/** Loads the rows of `userId` into `queryClient` as stale data, and removes every other row. */
export async function restorePersistedQueries(queryClient: QueryClient, userId: string): Promise<void> {
  const rows = (await readEntries<QueryRow>(getAccountPrefix(userId)))
    .map(([key, row]) => ({ key, ...row }))
    .sort((first, second) => second.updatedAt - first.updatedAt);

  const restoredKeys = new Set<string>();
  const rowCounts = new Map<unknown, number>();
  for (const row of rows) {
    const { key, queryKey, updatedAt } = row;
    const rowCount = rowCounts.get(queryKey[0]) ?? 0;
    if (rowCount === MAX_ROWS_PER_RESOURCE) continue;
    rowCounts.set(queryKey[0], rowCount + 1);
    restoredKeys.add(key);
    const query = buildPersistedQuery(queryClient, queryKey);
    queryClient.setQueryData(queryKey, migrateRowData(row), { updatedAt });
    query.invalidate();
  }
  enqueueWrite(() => removeEntries((key) => key.startsWith(KEY_PREFIX) && !restoredKeys.has(key)));
}

/**
 * Writes one row for each query with `meta.persist` whenever it receives data. A failed refetch changes no row.
 * Returns the function that stops writing.
 */
export function startPersistingQueries(queryClient: QueryClient, userId: string): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryHash, queryKey, state } = event.query as Query;
    if (!meta?.persist) return;
    const key = getAccountPrefix(userId) + queryHash;
    if (event.type === 'removed') enqueueWrite(() => removeEntries((storedKey) => storedKey === key));
    if (event.type !== 'updated' || event.action.type !== 'success') return;

    const row: QueryRow = {
      version: FORMAT_VERSION,
      queryKey,
      data: state.data,
      updatedAt: state.dataUpdatedAt,
    };
    enqueueWrite(() => writeEntry(key, row));
  });
}

export function clearPersistedQueries(): Promise<void> {
  enqueueWrite(() => removeEntries((key) => key.startsWith(KEY_PREFIX)));
  return waitForPersistedQueries();
}
