import { useInfiniteQuery, useQuery, type QueryClient } from '@tanstack/react-query';
import type { Position } from '../device/types';
import type { CategoryName } from '../themes';
import { api, cursorPagination, flattenPages, type Schemas } from './api';

export type Offer = Schemas['Offer'];

const feedKey = ['feed'];
const offersKey = ['offers'];

/** In the other formats the odds apply only once the buyer has completed the task. */
export function isDrawOnlyFormat(format: Offer['format']): boolean {
  return format === 'fortune' || format === 'reveal';
}

export function useFeed(
  position: Position | undefined,
  category: CategoryName | undefined,
  isEnabled: boolean,
) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...feedKey, category ?? 'all', { ...position }],
    queryFn: ({ pageParam, signal }) =>
      api.get('/feed', { query: { ...position, category, cursor: pageParam }, signal }),
    select: flattenPages,
    // The cards stay on screen while the feed of a new position loads.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === (category ?? 'all') ? previousData : undefined,
    enabled: isEnabled,
    meta: { persist: true },
  });
}

export function useOffer(campaignId: string) {
  return useQuery({
    queryKey: [...offersKey, campaignId],
    queryFn: ({ signal }) => api.get('/offers/{campaignId}', { path: { campaignId }, signal }),
    meta: { persist: true },
  });
}

/** Refreshes everything that shows an offer's stock or the buyer's cooldown. */
export function invalidateOffers(queryClient: QueryClient): void {
  for (const queryKey of [feedKey, offersKey]) void queryClient.invalidateQueries({ queryKey });
}
