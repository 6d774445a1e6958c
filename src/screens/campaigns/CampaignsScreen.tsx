import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TodayMetrics } from '../../components/analytics/TodayMetrics';
import { StandingBanner } from '../../components/billing/StandingBanner';
import { CampaignRow } from '../../components/campaigns/CampaignRow';
import {
  Button,
  ChipGroup,
  EmptyState,
  IconButton,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../components/ui';
import { useAppMode } from '../../context/AppModeContext';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { RootNavigation } from '../../navigation/types';
import { useCampaigns, type CampaignStatus } from '../../services/campaigns';

const STATUSES: CampaignStatus[] = ['live', 'scheduled', 'draft', 'paused', 'ended'];

function CampaignsHeader() {
  const { t } = useTranslation(['campaigns', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { setMode } = useAppMode();
  return (
    <ScreenHeader
      title={t('common:tabs.Campaigns')}
      trailing={
        <>
          <IconButton
            icon="account-switch"
            label={t('common:switchToBuyer')}
            onPress={() => setMode('buyer')}
          />
          <IconButton
            variant="primary"
            icon="qrcode-scan"
            label={t('scan')}
            onPress={() => navigation.navigate('Scanner')}
          />
        </>
      }
    />
  );
}

export function CampaignsScreen() {
  const { t } = useTranslation(['campaigns', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const [filter, setFilter] = useState<CampaignStatus | 'all'>('all');
  const query = useCampaigns(filter === 'all' ? undefined : filter);

  // On a short phone the summary and the button scroll with the list; fixed, they would leave room for one row.
  const isCompact = useIsCompactHeight();
  const summary = (
    <>
      <TodayMetrics />
      <StandingBanner />
    </>
  );
  const createAction = {
    icon: 'plus',
    label: t('create'),
    onPress: () => navigation.navigate('CampaignBuilder'),
  } as const;

  if (filter === 'all' && query.data?.length === 0) {
    return (
      <Screen header={<CampaignsHeader />} onRefresh={query.refetch}>
        <EmptyState
          icon="bullhorn"
          title={t('empty.title')}
          message={t('empty.message')}
          action={createAction}
        />
      </Screen>
    );
  }

  return (
    <Screen
      layout="list"
      header={<CampaignsHeader />}
      footer={!isCompact && !query.isLoadingError && <Button {...createAction} />}
    >
      {!isCompact && summary}
      <ChipGroup
        label={t('statusFilter')}
        options={[
          { value: 'all' as const, label: t('common:all') },
          ...STATUSES.map((status) => ({ value: status, label: t(`statuses.${status}`) })),
        ]}
        value={filter}
        onChange={setFilter}
      />
      <QueryBoundary query={query} skeleton={<SkeletonRows count={3} height={106} />}>
        {(campaigns) => (
          <PagedList
            key={filter}
            query={query}
            items={campaigns}
            getKey={({ id }) => id}
            renderItem={(campaign) => (
              <CampaignRow
                campaign={campaign}
                onPress={() => navigation.navigate('Campaign', { campaignId: campaign.id })}
              />
            )}
            header={
              isCompact ? (
                <>
                  {filter === 'all' && summary}
                  <Button {...createAction} />
                </>
              ) : undefined
            }
            empty={
              filter === 'all' ? undefined : (
                <EmptyState icon="bullhorn-outline" title={t(`empty.${filter}`)}>
                  <Button variant="ghost" label={t('empty.showAll')} onPress={() => setFilter('all')} />
                </EmptyState>
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
