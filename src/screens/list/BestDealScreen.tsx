import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DealRow } from '../../components/deals/DealRow';
import { NoDeals } from '../../components/deals/NoDeals';
import {
  AppText,
  Button,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../components/ui';
import { useApplyOffers } from '../../hooks/useApplyOffers';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import { useItemDeals, type Deal } from '../../services/deals';
import { useList } from '../../services/list';
import { joinDetails } from '../../utils/details';
import { formatDistance } from '../../utils/distance';

const getDealId = (deal: Deal) => deal.product.catalogueItemId;

function SearchSummary({ result }: { result: Schemas['ItemDeals'] }) {
  const { t } = useTranslation('deals');
  const { deals, storeCount: count, maxDistanceMeters } = result;
  const parts = [
    maxDistanceMeters === null
      ? t('storeCount', { count })
      : t('storesWithin', {
          count,
          distance: formatDistance(Math.max(1, Math.ceil(maxDistanceMeters / 1000)) * 1000),
        }),
    deals.some((deal) => deal.reward) && t('couponsApplied'),
  ];
  return (
    <AppText variant="label" color="textMuted">
      {joinDetails(parts)}
    </AppText>
  );
}

export function BestDealScreen({ route, navigation }: ScreenProps<'BestDeal'>) {
  const { t } = useTranslation('deals');
  const itemId = route.params.listItemId;
  const entry = useList().entries.find(({ id }) => id === itemId);
  const applyOffers = useApplyOffers();
  const query = useItemDeals(itemId);
  const [selectedId, setSelectedId] = useState<string>();

  const deals = query.data?.deals ?? [];
  const selectedDeal = deals.find((deal) => getDealId(deal) === selectedId) ?? deals[0];
  const hasPriceRange = deals.some((deal) => deal.savings.amountMinor > 0);

  return (
    <Screen
      layout="list"
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      footer={
        selectedDeal && (
          <Button
            label={t('buyAt', { store: selectedDeal.product.brandName })}
            onPress={() => applyOffers([{ ...selectedDeal, itemId }])}
          />
        )
      }
    >
      <View>
        <AppText role="heading" variant="title" size={32} numberOfLines={2}>
          {entry?.name}
        </AppText>
        {query.data && deals.length > 0 && <SearchSummary result={query.data} />}
      </View>
      <QueryBoundary query={query} skeleton={<SkeletonRows count={4} height={116} />}>
        {() => (
          <PagedList
            query={query}
            items={deals}
            getKey={getDealId}
            empty={<NoDeals />}
            renderItem={(deal) => (
              <DealRow
                deal={deal}
                entryName={entry?.name ?? ''}
                isBest={deal === deals[0]}
                isHighest={hasPriceRange && deal.savings.amountMinor === 0}
                isOnList={getDealId(deal) === entry?.product?.catalogueItemId}
                isSelected={deal === selectedDeal}
                onSelect={() => setSelectedId(getDealId(deal))}
              />
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
