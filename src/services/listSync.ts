import { queryOptions, skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useIsOnline } from '../hooks/useIsOnline';
import { createEditRequest, type ListItem, type PendingEdit } from '../utils/listEdits';
import { api, isApiError } from './api';
import { setPersistedQueryData } from './queryPersistence';

export const listKey = ['list'];
const queueKey = ['listQueue'];

const MAX_BATCH_SIZE = 100;
const RETRY_INTERVAL_MS = 10_000;

export interface ListRefusal {
  name: string;
  code: 'list_full' | 'list_product_unavailable' | 'list_edit_invalid';
}

/** Stored as a persisted query, so it survives a restart, belongs to one account and is cleared on sign-out. */
interface ListQueue {
  edits: PendingEdit[];
  refusals: ListRefusal[];
}

const EMPTY_QUEUE: ListQueue = { edits: [], refusals: [] };

export function getListQueue(queryClient: QueryClient): ListQueue {
  return queryClient.getQueryData<ListQueue>(queueKey) ?? EMPTY_QUEUE;
}

export function updateListQueue(queryClient: QueryClient, changes: Partial<ListQueue>): void {
  void setPersistedQueryData(queryClient, queueKey, () => ({ ...getListQueue(queryClient), ...changes }));
}

export function useListQueue(): ListQueue {
  const query = useQuery<ListQueue>({ queryKey: queueKey, queryFn: skipToken, meta: { persist: true } });
  return query.data ?? EMPTY_QUEUE;
}

function settleEdits(
  queryClient: QueryClient,
  settledEdits: PendingEdit[],
  newRefusals: ListRefusal[],
): void {
  const settledIds = new Set(settledEdits.map((edit) => edit.id));
  const { edits, refusals } = getListQueue(queryClient);
  updateListQueue(queryClient, {
    edits: edits.filter((edit) => !settledIds.has(edit.id)),
    refusals: [...refusals, ...newRefusals],
  });
}

/** The edits that a validation error names. They can never succeed, and would block the rest of the queue. */
function findInvalidEdits(batch: PendingEdit[], error: unknown): PendingEdit[] {
  const fields = isApiError(error) ? (error.problem.errors ?? []).map(({ field }) => field) : [];
  return batch.filter((_edit, index) => fields.some((field) => field.startsWith(`edits.${index}.`)));
}

async function sendEditBatch(queryClient: QueryClient, signal: AbortSignal): Promise<null> {
  const batch = getListQueue(queryClient).edits.slice(0, MAX_BATCH_SIZE);
  try {
    const result = await api.post('/list', { body: { edits: batch.map(createEditRequest) }, signal });
    // A read that started before the edits would overwrite them.
    await queryClient.cancelQueries({ queryKey: listKey });
    if (signal.aborted) return null;
    void setPersistedQueryData<ListItem[]>(queryClient, listKey, () => result.items);
    const refusals = result.refusals.flatMap(({ editId, code }) =>
      batch.filter((edit) => edit.id === editId).map((edit) => ({ name: edit.item.name, code })),
    );
    settleEdits(queryClient, batch, refusals);
  } catch (error) {
    const invalidEdits = findInvalidEdits(batch, error);
    if (invalidEdits.length === 0) throw error;
    const refusals = invalidEdits.map(({ item }) => ({
      name: item.name,
      code: 'list_edit_invalid' as const,
    }));
    settleEdits(queryClient, invalidEdits, refusals);
  }
  return null;
}

/**
 * Sending is idempotent, so it runs as a query keyed by the oldest edit. That gives one request at a time,
 * a retry on reconnection, and cancellation on sign-out.
 */
function createSyncOptions(queryClient: QueryClient, oldestEdit: PendingEdit | undefined) {
  return queryOptions({
    queryKey: ['listSync', oldestEdit?.id],
    queryFn: oldestEdit ? ({ signal }) => sendEditBatch(queryClient, signal) : skipToken,
    staleTime: 0,
    gcTime: 0,
  });
}

/** Resolves when the server has every edit, and rejects if it cannot be reached. */
export async function flushListEdits(queryClient: QueryClient): Promise<void> {
  const [oldestEdit] = getListQueue(queryClient).edits;
  if (!oldestEdit) return;
  await queryClient.fetchQuery(createSyncOptions(queryClient, oldestEdit));
  await flushListEdits(queryClient);
}

/** Sends pending edits whenever there is a connection. Mounted once for the session. */
export function useListSync(): void {
  const [oldestEdit] = useListQueue().edits;
  useQuery({
    ...createSyncOptions(useQueryClient(), oldestEdit),
    enabled: useIsOnline() && oldestEdit !== undefined,
    refetchInterval: RETRY_INTERVAL_MS,
  });
}
