import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api, type Schemas } from './api';
import { useBrand } from './partner';

export type Analytics = Schemas['Analytics'];
export type ActivityCounts = Schemas['ActivityCounts'];
export type DailyCounts = Analytics['days'][number];

/** Leaves 2 s for the request, of the 5 s within which a new event must show. */
const POLL_INTERVAL_MS = 3000;

/** Polls while the calling screen is focused. Without `campaignId` it covers the whole brand. */
export function useAnalytics(dayCount: number, campaignId?: string) {
  const { id: brandId } = useBrand();
  return useQuery({
    queryKey: ['analytics', 'activity', dayCount, campaignId],
    queryFn: ({ signal }) =>
      api.get('/brands/{brandId}/analytics', { path: { brandId }, query: { dayCount, campaignId }, signal }),
    enabled: useIsFocused(),
    staleTime: 0,
    // Polling a query that has no data would alternate its error state with its skeleton.
    refetchInterval: ({ state }) => (state.data ? POLL_INTERVAL_MS : false),
    placeholderData: keepPreviousData,
  });
}

export function useBrandInsights() {
  const { id: brandId } = useBrand();
  return useQuery({
    queryKey: ['analytics', 'insights'],
    queryFn: ({ signal }) => api.get('/brands/{brandId}/insights', { path: { brandId }, signal }),
    enabled: useIsFocused(),
  });
}

export function useSurveyResults(campaignId: string) {
  return useQuery({
    queryKey: ['analytics', 'survey', campaignId],
    queryFn: ({ signal }) =>
      api.get('/campaigns/{campaignId}/survey-results', { path: { campaignId }, signal }),
  });
}
