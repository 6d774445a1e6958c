import { useTranslation } from 'react-i18next';
import { CampaignActions } from '../../components/campaigns/CampaignActions';
import { CampaignCard } from '../../components/campaigns/CampaignCard';
import { DeleteDraftButton, EndCampaignButton } from '../../components/campaigns/CampaignRemoval';
import { CampaignRow } from '../../components/campaigns/CampaignRow';
import { CampaignSummary } from '../../components/campaigns/CampaignSummary';
import { CostPanel } from '../../components/campaigns/CostPanel';
import {
  Banner,
  Button,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SectionLabel,
  Skeleton,
  SkeletonRows,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useCampaign } from '../../services/campaigns';

function CampaignSkeleton() {
  return (
    <>
      <SkeletonRows count={1} height={120} />
      <Skeleton height={68} />
      <Skeleton height={68} />
      <Skeleton width={150} height={29} />
      <Skeleton kind="cut" height={204} />
    </>
  );
}

export function CampaignScreen({ route, navigation }: ScreenProps<'Campaign'>) {
  const { t } = useTranslation(['campaigns', 'builder']);
  const { campaignId } = route.params;
  const query = useCampaign(campaignId);
  const isDraft = query.data?.status === 'draft';
  return (
    <Screen
      header={<ScreenHeader title={t('detailTitle')} onBack={navigation.goBack} />}
      onRefresh={query.refetch}
      footer={
        isDraft && (
          <Button
            icon="pencil"
            label={t('actions.continueDraft')}
            onPress={() => navigation.navigate('CampaignBuilder', { campaignId })}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<CampaignSkeleton />}>
        {(campaign) => (
          <>
            <CampaignRow campaign={campaign} />
            {campaign.isRemoved && <Banner color="error" message={t('errors.campaign_removed')} />}
            {campaign.status === 'ended' && campaign.isReopenable && (
              <Banner color="info" icon="information" message={t('reopenHint')} />
            )}
            <CampaignActions campaign={campaign} />
            <SectionLabel
              title={t(campaign.status === 'ended' ? 'pastBuyerView' : 'builder:review.buyerView')}
            />
            <CampaignCard campaign={campaign} />
            <CampaignSummary campaign={campaign} hasEndDate={isDraft || campaign.isReopenable} />
            {campaign.status !== 'ended' && <CostPanel campaign={campaign} />}
            {isDraft && <DeleteDraftButton campaignId={campaignId} onDeleted={navigation.goBack} />}
            {!isDraft && campaign.status !== 'ended' && <EndCampaignButton campaignId={campaignId} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
