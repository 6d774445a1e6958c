import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { Campaign } from '../../services/campaigns';
import { useOwnedStores, type PartnerStore } from '../../services/partner';
import { createFormValues } from '../../utils/campaigns/createFormValues';
import { createDefaultValues, type CampaignFormValues } from '../../utils/campaigns/formValues';
import { getPricing } from '../../utils/campaigns/pricing';
import { BuilderSteps } from './BuilderSteps';
import { PublishedView } from './PublishedView';

function createInitialValues(draft: Campaign | undefined, stores: PartnerStore[]): CampaignFormValues {
  const defaultValues = createDefaultValues(stores);
  return draft ? createFormValues(draft, defaultValues, getPricing(stores, draft.storeIds)) : defaultValues;
}

/** Builds a new campaign, or continues `draft`, which is read only on the first render. */
export function CampaignBuilder({ draft }: { draft?: Campaign }) {
  const navigation = useNavigation();
  const stores = useOwnedStores();
  const [defaultValues] = useState(() => createInitialValues(draft, stores));
  // The server checks the rules. This mode removes its error from a field as soon as the field changes.
  const form = useForm({ defaultValues, mode: 'onChange' });
  const [publishedCampaign, setPublishedCampaign] = useState<Campaign | null>(null);

  if (publishedCampaign) return <PublishedView campaign={publishedCampaign} onDone={navigation.goBack} />;
  return (
    <FormProvider {...form}>
      <BuilderSteps campaignId={draft?.id} onPublished={setPublishedCampaign} />
    </FormProvider>
  );
}
