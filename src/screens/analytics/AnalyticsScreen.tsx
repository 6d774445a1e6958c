import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityReport, ActivitySkeleton } from '../../components/analytics/ActivityReport';
import { AudienceInsights } from '../../components/analytics/AudienceInsights';
import { CampaignLink } from '../../components/analytics/CampaignLink';
import { LiveBadge } from '../../components/analytics/LiveBadge';
import { DEFAULT_DAY_COUNT, PeriodChips } from '../../components/analytics/PeriodChips';
import {
  EmptyState,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SectionBoundary,
  SectionLabel,
  SkeletonRows,
} from '../../components/ui';
import type { RootNavigation } from '../../navigation/types';
import { useAnalytics } from '../../services/analytics';
import { useCampaigns } from '../../services/campaigns';

export function AnalyticsScreen() {
  const { t } = useTranslation(['analytics', 'campaigns', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useAnalytics(dayCount);
  const campaignsQuery = useCampaigns(undefined);
  const campaigns = campaignsQuery.data?.filter(({ status }) => status !== 'draft') ?? [];
  const title = t('common:tabs.Analytics');

  if (campaignsQuery.isSuccess && !campaignsQuery.hasNextPage && campaigns.length === 0) {
    return (
      <Screen header={<ScreenHeader title={title} />} onRefresh={campaignsQuery.refetch}>
        <EmptyState
          icon="chart-bar"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('campaigns:create'),
            icon: 'plus',
            onPress: () => navigation.navigate('CampaignBuilder'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen layout="list" header={<ScreenHeader title={title} trailing={<LiveBadge query={query} />} />}>
      <PeriodChips value={dayCount} onChange={setDayCount} />
      <QueryBoundary query={query} skeleton={<ActivitySkeleton />}>
        {(analytics) => (
          <PagedList
            query={campaignsQuery}
            items={campaigns}
            getKey={({ id }) => id}
            header={
              <>
                <ActivityReport analytics={analytics} />
                <AudienceInsights />
                <SectionLabel title={t('byCampaign')} />
                <SectionBoundary query={campaignsQuery} skeleton={<SkeletonRows count={2} height={60} />}>
                  {() => null}
                </SectionBoundary>
              </>
            }
            renderItem={(campaign) => (
              <CampaignLink
                campaign={campaign}
                onPress={() => navigation.navigate('CampaignAnalytics', { campaignId: campaign.id })}
              />
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
