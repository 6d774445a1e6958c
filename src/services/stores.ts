import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { Position } from '../device/types';
import type { CategoryName } from '../themes';
import { getDistanceMeters } from '../utils/distance';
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

const MAP_STORE_LIMIT = 50;

export const ownedStoresKey = ['ownedStores'];
const nearbyStoresKey = ['nearbyStores'];
const storeKey = ['store'];

function toFilterQuery({ query, category, isOpenOnly }: NearbyFilter) {
  return { category, query: query || undefined, openNow: isOpenOnly ? ('true' as const) : undefined };
}

export function useNearbyStores(position: Position, nearbyFilter: NearbyFilter) {
  const { query, category, isOpenOnly } = nearbyFilter;
  const filter = { ...position, ...toFilterQuery(nearbyFilter) };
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

/** The stores nearest to the centre of a moved map, each with its distance from `origin`. Idle without a centre. */
export function useMapStores(mapCenter: Position | undefined, origin: Position, filter: NearbyFilter) {
  const query = mapCenter && { ...mapCenter, ...toFilterQuery(filter), limit: MAP_STORE_LIMIT };
  return useQuery({
    queryKey: [...nearbyStoresKey, 'map', query],
    queryFn: query ? ({ signal }) => api.get('/stores/nearby', { query, signal }) : skipToken,
    select: ({ items }) =>
      items.map((store) => ({ ...store, distanceMeters: getDistanceMeters(origin, store) })),
    placeholderData: query && keepPreviousData,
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

export function useBrandStores(brandId: string, query: string) {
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

/** Adds a store, or replaces the one with `storeId`. All saves of one form share a key, so a retry adds no second store. */
export function useSaveStore(brandId: string, storeId: string | undefined) {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(randomUUID);
  return useMutation({
    mutationFn: (body: StoreInput) =>
      storeId
        ? api.put('/stores/{storeId}', { path: { storeId }, body })
        : api.post('/brands/{brandId}/stores', { path: { brandId }, body, idempotencyKey }),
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
