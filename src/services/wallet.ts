import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { api, cursorPagination, flattenPages, isApiError, type Schemas } from './api';
import { setPersistedQueryData } from './queryPersistence';

export type Coupon = Schemas['Coupon'];
export type CouponStatus = Coupon['status'];
export type PastCouponStatus = Exclude<CouponStatus, 'active'>;

const RELOAD_RETRY_INTERVAL_MS = 30_000;
const COUPON_POLL_INTERVAL_MS = 2000;
/** Twice the counter's undo window, which allows for a phone clock that is off. */
const POLL_AFTER_REDEMPTION_MS = 10 * 60_000;

const walletKey = ['wallet'] as const;
const activeCouponsKey = [...walletKey, 'active'] as const;
const pastCouponsKey = [...walletKey, 'past'] as const;
const getCouponKey = (couponId: string) => ['coupon', couponId] as const;

/** Loads every page before it resolves, so that a failure never replaces the stored wallet with a part of it. */
async function fetchActiveCoupons(signal: AbortSignal): Promise<Coupon[]> {
  const coupons: Coupon[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/wallet', { query: { status: 'active', cursor }, signal });
    coupons.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return coupons;
}

/** Every coupon that was active at the last fetch, soonest expiry first. Some may have expired since. */
export function useActiveCoupons() {
  return useQuery({
    queryKey: activeCouponsKey,
    queryFn: ({ signal }) => fetchActiveCoupons(signal),
    // The reload that a gift triggers may fail, and nothing else would repeat it while the app stays open.
    refetchInterval: ({ state }) => state.status === 'error' && RELOAD_RETRY_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function usePastCoupons(status: PastCouponStatus) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...pastCouponsKey, status],
    queryFn: ({ pageParam, signal }) => api.get('/wallet', { query: { status, cursor: pageParam }, signal }),
    select: flattenPages,
    meta: { persist: true },
  });
}

export function refreshWallet(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: walletKey });
}

/** Adds an active `coupon` to the stored wallet, or removes any other from it. Resolves when that is on disk. */
export async function saveCoupon(queryClient: QueryClient, coupon: Coupon): Promise<void> {
  // A response that left the server before this change would overwrite it.
  await queryClient.cancelQueries({ queryKey: activeCouponsKey });
  await setPersistedQueryData<Coupon[]>(queryClient, activeCouponsKey, (coupons) => {
    const otherCoupons = coupons?.filter(({ id }) => id !== coupon.id);
    if (coupon.status !== 'active') return otherCoupons;
    return [...(otherCoupons ?? []), coupon].sort(
      (first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt),
    );
  });
  void refreshWallet(queryClient);
}

function findActiveCoupon(queryClient: QueryClient, couponId: string): Coupon | undefined {
  return queryClient.getQueryData<Coupon[]>(activeCouponsKey)?.find(({ id }) => id === couponId);
}

function findPastCoupon(queryClient: QueryClient, couponId: string): Coupon | undefined {
  return queryClient
    .getQueriesData<InfiniteData<{ items: Coupon[]; nextCursor: string | null }>>({
      queryKey: pastCouponsKey,
    })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === couponId);
}

async function fetchCoupon(queryClient: QueryClient, couponId: string, signal: AbortSignal): Promise<Coupon> {
  const coupon = await api.get('/coupons/{couponId}', { path: { couponId }, signal });
  // An undo may give the coupon a new code.
  const activeCode = coupon.status === 'active' ? coupon.code6 : undefined;
  if (findActiveCoupon(queryClient, couponId)?.code6 !== activeCode) await saveCoupon(queryClient, coupon);
  return coupon;
}

function canChangeAtCounter({ status, redeemedAt }: Coupon): boolean {
  if (redeemedAt === null) return status === 'active';
  return Date.now() - Date.parse(redeemedAt) < POLL_AFTER_REDEMPTION_MS;
}

/** Starts from the stored wallet and, while `isPolling`, follows a redemption and its undo. */
export function useCoupon(couponId: string, { isPolling = false } = {}) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getCouponKey(couponId),
    queryFn: ({ signal }) => fetchCoupon(queryClient, couponId, signal),
    initialData: () => findActiveCoupon(queryClient, couponId) ?? findPastCoupon(queryClient, couponId),
    staleTime: 0,
    // The wallet's lists are the stored copy; a second one would outlive their updates.
    gcTime: 0,
    refetchInterval: ({ state }) =>
      isPolling && state.data && canChangeAtCounter(state.data) ? COUPON_POLL_INTERVAL_MS : false,
  });
}

export function refreshCoupon(queryClient: QueryClient, couponId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getCouponKey(couponId) });
}

/** Repeat a failed call with the same `idempotencyKey`: the server then reports a transfer that did happen. */
export function useTransferCoupon(couponId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ recipient, idempotencyKey }: { recipient: string; idempotencyKey: string }) =>
      api.post('/coupons/{couponId}/transfer', { path: { couponId }, body: { recipient }, idempotencyKey }),
    async onSuccess(coupon) {
      await queryClient.cancelQueries({ queryKey: getCouponKey(couponId) });
      queryClient.setQueryData(getCouponKey(couponId), coupon);
      await saveCoupon(queryClient, coupon);
    },
    onError(error) {
      if (isApiError(error, 'already_redeemed', 'expired', 'transferred'))
        void refreshCoupon(queryClient, couponId);
    },
  });
}
