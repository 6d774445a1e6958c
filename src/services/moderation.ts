import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { api, cursorPagination, flattenPages, type Schemas } from './api';
import { invalidateOffers } from './offers';

export type ReportReason = Schemas['ReportReason'];

const hiddenBrandsKey = ['hiddenBrands'] as const;

export function useHiddenBrands() {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: hiddenBrandsKey,
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/hidden-brands', { query: { cursor: pageParam }, signal }),
    select: flattenPages,
  });
}

export function useSetBrandHidden() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ brandId, isHidden }: { brandId: string; isHidden: boolean }) => {
      const request = { path: { brandId } };
      return isHidden
        ? api.put('/me/hidden-brands/{brandId}', request)
        : api.delete('/me/hidden-brands/{brandId}', request);
    },
    onSuccess: () => {
      invalidateOffers(queryClient);
      void queryClient.invalidateQueries({ queryKey: hiddenBrandsKey });
    },
  });
}

export function useReportCampaign(campaignId: string) {
  return useMutation({
    mutationFn: (body: { reason: ReportReason; comment: string }) =>
      api.post('/campaigns/{campaignId}/reports', { path: { campaignId }, body }),
  });
}
