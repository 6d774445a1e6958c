import { isFuture } from 'date-fns';
import { useState } from 'react';
import { useGenerateDraft, type GeneratedDraft } from '../../services/campaigns';
import { useOwnedStores } from '../../services/partner';
import { createDraft } from '../../utils/campaigns/createDraft';
import { createFormValues } from '../../utils/campaigns/createFormValues';
import { createDefaultValues, type CampaignFormValues } from '../../utils/campaigns/formValues';
import type { Pricing } from '../../utils/campaigns/pricing';
import { useLanguage } from '../useLanguage';
import { useBuilderForm, useFormPricing } from './useBuilderForm';

export type DraftGeneration = ReturnType<typeof useDraftGeneration>;

/** The part of the form that a generated draft replaces. */
function serializeContent(values: CampaignFormValues, pricing: Pricing): string {
  const { title, body, mediaUrl, reward, config } = createDraft(values, pricing);
  return JSON.stringify([title, body, mediaUrl, reward, config]);
}

/** Fills the form from `POST /ai/draft`, after a confirmation if that would replace what the partner entered. */
export function useDraftGeneration(onGenerated: () => void) {
  const form = useBuilderForm();
  const stores = useOwnedStores();
  const pricing = useFormPricing();
  const locale = useLanguage();
  const mutation = useGenerateDraft();
  const [latest, setLatest] = useState<{ result: GeneratedDraft; values: CampaignFormValues } | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function applyDraft(result: GeneratedDraft): void {
    const values = createFormValues(result.draft, form.getValues(), pricing);
    form.reset(values);
    setLatest({ result, values });
    onGenerated();
  }

  function generateDraft(): void {
    setIsConfirming(false);
    const { format, storeIds = [], stockTotal, startAt, endAt } = createDraft(form.getValues(), pricing);
    const request = {
      format,
      locale,
      storeIds: storeIds.length > 0 ? storeIds : undefined,
      stockTotal: stockTotal || undefined,
      startAt: startAt ?? undefined,
      endAt: endAt && isFuture(endAt) ? endAt : undefined,
    };
    mutation.mutate(request, { onSuccess: applyDraft });
  }

  function requestDraft(): void {
    if (mutation.isPending) return;
    const values = form.getValues();
    const uneditedValues = { ...(latest?.values ?? createDefaultValues(stores)), format: values.format };
    if (serializeContent(values, pricing) === serializeContent(uneditedValues, pricing)) generateDraft();
    else setIsConfirming(true);
  }

  return {
    result: latest?.result,
    isPending: mutation.isPending,
    error: mutation.error,
    clearError: mutation.reset,
    isConfirming,
    requestDraft,
    generateDraft,
    cancelConfirmation: () => setIsConfirming(false),
  };
}
