import type { CampaignDraft } from '../../services/campaigns';
import { useBrand, useOwnedStores } from '../../services/partner';
import { createReward, getPricing } from '../../utils/campaigns/pricing';
import { OfferCard } from '../feed/OfferCard';

/** The partner's campaign as the feed shows it. */
export function CampaignCard({ campaign }: { campaign: CampaignDraft & { stockLeft?: number | null } }) {
  const brand = useBrand();
  const pricing = getPricing(useOwnedStores(), campaign.storeIds);
  const stockTotal = campaign.stockTotal ?? 0;
  return (
    <OfferCard
      format={campaign.format}
      durationSec={campaign.durationSec ?? 0}
      reward={createReward(campaign.reward, pricing)}
      mediaUrl={campaign.mediaUrl}
      category={brand.category}
      brandName={brand.name}
      logoUrl={brand.logoUrl}
      stockLeft={campaign.stockLeft ?? stockTotal}
      stockTotal={stockTotal}
    />
  );
}
