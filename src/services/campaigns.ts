import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import {
  api,
  cursorPagination,
  flattenPages,
  type RequestBody,
  type ResponseBody,
  type Schemas,
} from './api';
import { invalidateOffers } from './offers';
import { useBrand } from './partner';

export type Campaign = Schemas['Campaign'];
export type CampaignDraft = Schemas['CampaignDraft'];
export type CampaignStatus = Schemas['CampaignStatus'];
export type GeneratedDraft = ResponseBody<'post', '/ai/draft'>;

/** An operator's language model can take longer than the default request timeout. */
const DRAFT_GENERATION_TIMEOUT_MS = 60_000;

/** Buyers' wins and the schedule change a campaign without any action by its owner. */
const LIST_POLL_INTERVAL_MS = 15_000;

const campaignListKey = ['campaigns', 'list'] as const;
const getCampaignKey = (campaignId: string) => ['campaigns', 'detail', campaignId] as const;

function storeCampaign(queryClient: QueryClient, campaign: Campaign): void {
  queryClient.setQueryData(getCampaignKey(campaign.id), campaign);
  void queryClient.invalidateQueries({ queryKey: campaignListKey });
}

/** The brand's campaigns, newest first. Refetches when the calling screen gains focus, and polls while it has it. */
export function useCampaigns(status: CampaignStatus | undefined) {
  const { id: brandId } = useBrand();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...campaignListKey, status],
    queryFn: ({ pageParam, signal }) =>
      api.get('/brands/{brandId}/campaigns', {
        path: { brandId },
        query: { status, cursor: pageParam },
        signal,
      }),
    select: flattenPages,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data ? LIST_POLL_INTERVAL_MS : false),
  });
}

export function useCampaign(campaignId: string) {
  return useQuery({
    queryKey: getCampaignKey(campaignId),
    queryFn: ({ signal }) => api.get('/campaigns/{campaignId}', { path: { campaignId }, signal }),
    staleTime: 0,
  });
}

/** The first save creates the draft and later ones replace it. Saves run one at a time, in order. */
export function useSaveDraft(initialCampaignId: string | undefined) {
  const queryClient = useQueryClient();
  const { id: brandId } = useBrand();
  const [idempotencyKey] = useState(randomUUID);
  const savedCampaignId = useRef(initialCampaignId);
  const lastSave = useRef<{ json: string; campaign: Campaign }>(null);
  return useMutation({
    scope: { id: idempotencyKey },
    mutationFn: async (body: CampaignDraft) => {
      const json = JSON.stringify(body);
      // After a publication whose response was lost, the server would refuse the same draft again.
      if (lastSave.current?.json === json) return lastSave.current.campaign;
      lastSave.current = null;
      const campaignId = savedCampaignId.current;
      const campaign = campaignId
        ? await api.put('/campaigns/{campaignId}', { path: { campaignId }, body })
        : await api.post('/brands/{brandId}/campaigns', { path: { brandId }, body, idempotencyKey });
      savedCampaignId.current = campaign.id;
      lastSave.current = { json, campaign };
      storeCampaign(queryClient, campaign);
      return campaign;
    },
  });
}

/** Rejects with the rules that a draft breaks, without publishing it: starting a preview checks them all. */
export async function validateDraft(campaignId: string): Promise<void> {
  await api.post('/campaigns/{campaignId}/previews', { path: { campaignId } });
}

function useCampaignMutation<Variables = void>(mutationFn: (variables: Variables) => Promise<Campaign>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (campaign) => {
      storeCampaign(queryClient, campaign);
      // The owner can switch to buyer mode and expects to see the change there.
      invalidateOffers(queryClient);
    },
  });
}

/** The mutation's variable is the campaign id. `duplicate` resolves to the new draft. */
export function useCampaignAction(action: 'publish' | 'pause' | 'resume' | 'end' | 'duplicate') {
  return useCampaignMutation((campaignId: string) =>
    api.post(`/campaigns/{campaignId}/${action}`, { path: { campaignId } }),
  );
}

export function useEditCampaign(campaignId: string) {
  return useCampaignMutation((body: Schemas['CampaignChanges']) =>
    api.patch('/campaigns/{campaignId}', { path: { campaignId }, body }),
  );
}

export function useSetStockTotal(campaignId: string) {
  return useCampaignMutation((stockTotal: number) =>
    api.put('/campaigns/{campaignId}/stock', { path: { campaignId }, body: { stockTotal } }),
  );
}

export function useDeleteDraft(campaignId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/campaigns/{campaignId}', { path: { campaignId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: campaignListKey }),
  });
}

export function useGenerateDraft() {
  const { id: brandId } = useBrand();
  return useMutation({
    mutationFn: (request: Omit<RequestBody<'post', '/ai/draft'>, 'brandId'>) =>
      api.post('/ai/draft', { body: { ...request, brandId }, timeoutMs: DRAFT_GENERATION_TIMEOUT_MS }),
  });
}
