import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { api, cursorPagination, flattenPages, type Schemas } from './api';

export type Notice = Schemas['Notice'];

const noticesKey = ['notices'] as const;
const summaryKey = [...noticesKey, 'summary'] as const;

/** The unread count and the latest notice, polled while the app is in the foreground. */
export function useNoticeSummary(pollIntervalMs: number | false) {
  return useQuery({
    queryKey: summaryKey,
    queryFn: async ({ signal }) => {
      const { items, unreadCount } = await api.get('/notices', { query: { limit: 1 }, signal });
      return { unreadCount, latestNotice: items[0] ?? null };
    },
    refetchInterval: pollIntervalMs,
    // Also after a short absence: the user may have left to read a friend's message about a gift.
    refetchOnWindowFocus: 'always',
  });
}

export function useNotices() {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...noticesKey, 'list'],
    queryFn: ({ pageParam, signal }) => api.get('/notices', { query: { cursor: pageParam }, signal }),
    select: flattenPages,
    staleTime: 0,
    meta: { persist: true },
  });
}

export function refreshNotices(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: noticesKey });
}

/** Leaves the list as it is, so that its new notices stay highlighted while the user reads them. */
export function useMarkNoticesRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (lastNoticeId: number) => api.post('/notices/read', { body: { lastNoticeId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: summaryKey }),
  });
}
