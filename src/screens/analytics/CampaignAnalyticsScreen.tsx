import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityReport, ActivitySkeleton } from '../../components/analytics/ActivityReport';
import { CampaignLink } from '../../components/analytics/CampaignLink';
import { LiveBadge } from '../../components/analytics/LiveBadge';
import { DEFAULT_DAY_COUNT, PeriodChips } from '../../components/analytics/PeriodChips';
import { SurveyResults } from '../../components/analytics/SurveyResults';
import {
  AppText,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SectionBoundary,
  SkeletonRows,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useAnalytics } from '../../services/analytics';
import { useCampaign } from '../../services/campaigns';

export function CampaignAnalyticsScreen({ route, navigation }: ScreenProps<'CampaignAnalytics'>) {
  const { t } = useTranslation(['analytics', 'common']);
  const { campaignId } = route.params;
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useAnalytics(dayCount, campaignId);
  const campaignQuery = useCampaign(campaignId);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common:tabs.Analytics')}
          onBack={navigation.goBack}
          trailing={<LiveBadge query={query} />}
        />
      }
      onRefresh={() => Promise.all([query.refetch(), campaignQuery.refetch()])}
    >
      <SectionBoundary query={campaignQuery} skeleton={<SkeletonRows count={1} height={64} />}>
        {(campaign) => <CampaignLink campaign={campaign} />}
      </SectionBoundary>
      <PeriodChips value={dayCount} onChange={setDayCount} />
      <QueryBoundary query={query} skeleton={<ActivitySkeleton />}>
        {(analytics) => (
          <>
            <ActivityReport analytics={analytics} />
            {campaignQuery.data?.format === 'survey' && <SurveyResults campaignId={campaignId} />}
            <AppText size={13} color="textMuted">
              {t('insights.brandOnly')}
            </AppText>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
