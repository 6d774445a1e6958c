import { useFormContext, useWatch } from 'react-hook-form';
import { useOwnedStores } from '../../services/partner';
import type { CampaignFormValues } from '../../utils/campaigns/formValues';
import { getPricing, type Pricing } from '../../utils/campaigns/pricing';

export function useBuilderForm() {
  return useFormContext<CampaignFormValues>();
}

/** The currency and fee of the stores that the form has selected. */
export function useFormPricing(): Pricing {
  const storeIds = useWatch({ control: useBuilderForm().control, name: 'storeIds' });
  return getPricing(useOwnedStores(), storeIds);
}
