import { useTranslation } from 'react-i18next';
import { CampaignBuilder } from '../../components/builder/CampaignBuilder';
import { CampaignBoundary } from '../../components/campaigns/CampaignBoundary';
import type { ScreenProps } from '../../navigation/types';

export function CampaignBuilderScreen({ route }: ScreenProps<'CampaignBuilder'>) {
  const { t } = useTranslation('builder');
  const campaignId = route.params?.campaignId;
  if (!campaignId) return <CampaignBuilder />;
  return (
    <CampaignBoundary campaignId={campaignId} title={t('draftTitle')}>
      {(draft) => <CampaignBuilder draft={draft} />}
    </CampaignBoundary>
  );
}
