import { useInfiniteQuery, useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { api, cursorPagination, flattenPages, isApiError, type Schemas } from './api';
import { partnerKey } from './partner';

export type CounterCoupon = Schemas['CounterCoupon'];
export type Redemption = Schemas['Redemption'];

const getLogKey = (storeId: string) => ['redemptions', storeId] as const;

/** True for a 4xx answer. After any other failure a write may or may not have happened. */
export function isRefusal(error: unknown): boolean {
  return isApiError(error) && error.status >= 400 && error.status < 500;
}

/** A `forbidden` answer means that the owner has removed this member of staff, or the store. */
function refreshRolesIfForbidden(queryClient: QueryClient, error: unknown): void {
  if (isApiError(error, 'forbidden')) void queryClient.invalidateQueries({ queryKey: partnerKey });
}

export function useCouponLookup(storeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string) => api.post('/redemptions/lookup', { body: { storeId, code } }),
    onError: (error) => refreshRolesIfForbidden(queryClient, error),
  });
}

/** Without an answer the request is repeated once with its `idempotencyKey`, which reports the true outcome. */
export function useRedeemCoupon(storeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ code, idempotencyKey }: { code: string; idempotencyKey: string }) =>
      api.post('/redemptions', { body: { storeId, code }, idempotencyKey }),
    retry: (failureCount, error) => failureCount < 1 && !isRefusal(error) && !isApiError(error, 'offline'),
    onError: (error) => refreshRolesIfForbidden(queryClient, error),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: getLogKey(storeId) }),
  });
}

export function useUndoRedemption() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, storeId }: Redemption) =>
      api.post('/stores/{storeId}/redemptions/{redemptionId}/undo', { path: { storeId, redemptionId: id } }),
    onError: (error) => refreshRolesIfForbidden(queryClient, error),
    onSuccess: ({ storeId }) => queryClient.invalidateQueries({ queryKey: getLogKey(storeId) }),
  });
}

/** Today's redemptions by all staff of the store, newest first. */
export function useTodayRedemptions(storeId: string) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: getLogKey(storeId),
    queryFn: ({ pageParam, signal }) =>
      api.get('/stores/{storeId}/redemptions', { path: { storeId }, query: { cursor: pageParam }, signal }),
    select: flattenPages,
    staleTime: 0,
  });
}
