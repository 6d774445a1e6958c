import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSearchArea } from '../context/SearchAreaContext';
import type { Position } from '../device/types';
import { api, type Schemas } from './api';
import { flushListEdits } from './listSync';

export type Deal = Schemas['Deal'];
export type PurchasePlan = Schemas['PurchasePlan'];

function useDealQuery<Data>(
  key: string,
  fetchDeals: (options: { query: Position | undefined; signal: AbortSignal }) => Promise<Data>,
) {
  const queryClient = useQueryClient();
  const { position, isLocating } = useSearchArea();
  return useQuery({
    queryKey: ['deals', key, position],
    queryFn: async ({ signal }) => {
      // The server compares its own copy of the list.
      await flushListEdits(queryClient);
      return fetchDeals({ query: position, signal });
    },
    enabled: !isLocating,
    // Any list edit or coupon can change the result, so it is not kept after its screen closes.
    gcTime: 0,
  });
}

export function useItemDeals(itemId: string) {
  return useDealQuery(itemId, (options) => api.get('/list/{itemId}/deals', { ...options, path: { itemId } }));
}

export function useListComparison() {
  return useDealQuery('comparison', (options) => api.get('/list/comparison', options));
}
