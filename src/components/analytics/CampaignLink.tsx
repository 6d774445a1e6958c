import { useTranslation } from 'react-i18next';
import type { Campaign } from '../../services/campaigns';
import { formatStyles } from '../../themes';
import { joinDetails } from '../../utils/details';
import { getStatusCaption, STATUS_COLORS } from '../campaigns/campaignStatus';
import { ListRow } from '../ui';

/** Names a campaign without its stock, which is not polled and would contradict the live counts. */
export function CampaignLink({ campaign, onPress }: { campaign: Campaign; onPress?: () => void }) {
  const { t } = useTranslation('campaigns');
  const { icon, color } = formatStyles[campaign.format];
  return (
    <ListRow
      title={campaign.title || t('untitled')}
      subtitle={joinDetails([
        campaign.status !== 'ended' && t(`statuses.${campaign.status}`),
        getStatusCaption(campaign),
      ])}
      icon={icon}
      color={color}
      accent={STATUS_COLORS[campaign.status]}
      onPress={onPress}
    />
  );
}
