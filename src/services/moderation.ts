import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { api, cursorPagination, flattenPages, type Schemas } from './api';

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
    // Several lists leave out hidden brands, so all queries are refreshed.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useReportCampaign(campaignId: string) {
  return useMutation({
    mutationFn: (body: { reason: ReportReason; comment: string }) =>
      api.post('/campaigns/{campaignId}/reports', { path: { campaignId }, body }),
  });
}
