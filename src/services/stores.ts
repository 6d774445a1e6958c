import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import type { Position } from '../device/types';
import type { CategoryName } from '../themes';
import { api, cursorPagination, flattenPages, type Schemas } from './api';
import { invalidateOffers } from './offers';
import { partnerKey } from './partner';

export type NearbyStore = Schemas['NearbyStore'];
export type OwnedStore = Schemas['OwnedStore'];
export type StoreDetail = Schemas['StoreDetail'];
export type StoreInput = Schemas['StoreInput'];
export type StoreRemoval = Schemas['StoreRemoval'];
export type StoreSummary = Omit<NearbyStore, 'distanceMeters'>;

export interface NearbyFilter {
  query: string;
  category: CategoryName | undefined;
  isOpenOnly: boolean;
}

export const EMPTY_NEARBY_FILTER: NearbyFilter = { query: '', category: undefined, isOpenOnly: false };

export const ownedStoresKey = ['ownedStores'];
const nearbyStoresKey = ['nearbyStores'];
const storeKey = ['store'];

export function useNearbyStores(position: Position, { query, category, isOpenOnly }: NearbyFilter) {
  const filter = {
    ...position,
    category,
    query: query || undefined,
    openNow: isOpenOnly ? ('true' as const) : undefined,
  };
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...nearbyStoresKey, filter],
    queryFn: ({ pageParam, signal }) =>
      api.get('/stores/nearby', { query: { ...filter, cursor: pageParam }, signal }),
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: { persist: !query && !category && !isOpenOnly },
  });
}

export function useStore(storeId: string) {
  return useQuery({
    queryKey: [...storeKey, storeId],
    queryFn: ({ signal }) => api.get('/stores/{storeId}', { path: { storeId }, signal }),
    meta: { persist: true },
  });
}

export function useStoreOffers(storeId: string) {
  return useQuery({
    queryKey: ['offers', 'store', storeId],
    queryFn: async ({ signal }) =>
      (await api.get('/stores/{storeId}/offers', { path: { storeId }, signal })).items,
    meta: { persist: true },
  });
}

export function useOwnedStores(brandId: string, query: string) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...ownedStoresKey, brandId, query],
    queryFn: ({ pageParam, signal }) =>
      api.get('/brands/{brandId}/stores', { path: { brandId }, query: { query, cursor: pageParam }, signal }),
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: { persist: !query },
  });
}

/** Resolves when the brand and the store list have reloaded, so that the screen behind a form shows the change. */
export async function refreshStores(queryClient: QueryClient): Promise<void> {
  invalidateOffers(queryClient);
  void queryClient.invalidateQueries({ queryKey: nearbyStoresKey });
  // A form takes its values from the first data that it gets, so an outdated store must not stay in the cache.
  queryClient.removeQueries({ queryKey: storeKey, type: 'inactive' });
  await Promise.all(
    [partnerKey, ownedStoresKey].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

/** Adds a store, or replaces the one with `storeId`. */
export function useSaveStore(brandId: string, storeId: string | undefined) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: StoreInput) =>
      storeId
        ? api.put('/stores/{storeId}', { path: { storeId }, body })
        : api.post('/brands/{brandId}/stores', { path: { brandId }, body }),
    onSuccess: (store) =>
      Promise.all([
        refreshStores(queryClient),
        queryClient.invalidateQueries({ queryKey: [...storeKey, store.id] }),
      ]),
  });
}

export function useStoreRemoval(storeId: string) {
  return useQuery({
    queryKey: ['storeRemoval', storeId],
    queryFn: ({ signal }) => api.get('/stores/{storeId}/removal', { path: { storeId }, signal }),
    // The owner decides on these counts, so they are never shown from the cache.
    gcTime: 0,
  });
}

export function useRemoveStore(storeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/stores/{storeId}', { path: { storeId } }),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: ['campaigns'] });
      return refreshStores(queryClient);
    },
  });
}
