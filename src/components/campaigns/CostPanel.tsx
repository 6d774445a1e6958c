import { useTranslation } from 'react-i18next';
import type { CampaignDraft } from '../../services/campaigns';
import { useOwnedStores } from '../../services/partner';
import { getPricing, multiplyMoney } from '../../utils/campaigns/pricing';
import { formatMoney } from '../../utils/money';
import { formatNumber } from '../../utils/numbers';
import { AppText, Panel } from '../ui';

/** The fees if every coupon is won and redeemed. */
export function CostPanel({ campaign: { storeIds, stockTotal } }: { campaign: CampaignDraft }) {
  const { t } = useTranslation('campaigns');
  const { redemptionFee } = getPricing(useOwnedStores(), storeIds);
  if (!redemptionFee || !stockTotal) return null;
  return (
    <Panel accent="primary">
      <AppText variant="label" size={14} color="textMuted">
        {t('cost.title')}
      </AppText>
      <AppText variant="title" size={36} color="primary" shrinksToFit>
        {formatMoney(multiplyMoney(redemptionFee, stockTotal), { isCompact: true })}
      </AppText>
      <AppText size={13} color="textMuted">
        {t('cost.explanation', { stock: formatNumber(stockTotal), fee: formatMoney(redemptionFee) })}
      </AppText>
    </Panel>
  );
}
