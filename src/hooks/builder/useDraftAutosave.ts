import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSaveDraft, type Campaign } from '../../services/campaigns';
import { useOwnedStores } from '../../services/partner';
import { createDraft } from '../../utils/campaigns/createDraft';
import { getPricing } from '../../utils/campaigns/pricing';
import { useBuilderForm } from './useBuilderForm';

const AUTOSAVE_DELAY_MS = 1000;

export type DraftAutosave = ReturnType<typeof useDraftAutosave>;

/** While `isEnabled`, saves the form shortly after each change. `saveDraft` saves it at once. */
export function useDraftAutosave(campaignId: string | undefined, isEnabled: boolean) {
  const { getValues, subscribe } = useBuilderForm();
  const stores = useOwnedStores();
  const mutation = useSaveDraft(campaignId);
  const [isChanged, setIsChanged] = useState(campaignId === undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function takeDraft() {
    clearTimeout(timer.current);
    setIsChanged(false);
    const values = getValues();
    return createDraft(values, getPricing(stores, values.storeIds));
  }

  const saveInBackground = () => mutation.mutate(takeDraft());
  const scheduleSave = useEffectEvent(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(saveInBackground, AUTOSAVE_DELAY_MS);
  });

  useEffect(() => {
    if (!isEnabled) return;
    if (campaignId === undefined) scheduleSave();
    let previousJson = JSON.stringify(getValues());
    // The form also notifies when a field mounts or an error changes.
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        if (json === previousJson) return;
        previousJson = json;
        setIsChanged(true);
        scheduleSave();
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer.current);
    };
  }, [campaignId, isEnabled, getValues, subscribe]);

  return {
    saveDraft: (): Promise<Campaign> => mutation.mutateAsync(takeDraft()),
    hasUnsavedChanges: isEnabled && (isChanged || mutation.isPending || mutation.isError),
    saveInBackground,
    isFailed: mutation.isError,
  };
}
