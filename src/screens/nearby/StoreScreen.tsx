import { useTranslation } from 'react-i18next';
import { OfferCard } from '../../components/feed/OfferCard';
import { OfferCardSkeleton } from '../../components/feed/OfferCardSkeleton';
import { StoreActions } from '../../components/nearby/StoreActions';
import { StoreHero } from '../../components/nearby/StoreHero';
import { WeeklyHours } from '../../components/nearby/WeeklyHours';
import {
  EmptyState,
  InfoLine,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SectionBoundary,
  SectionLabel,
  Skeleton,
  SkeletonRows,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { isApiError } from '../../services/api';
import { useStore, useStoreOffers } from '../../services/stores';

export function StoreScreen({ route, navigation }: ScreenProps<'Store'>) {
  const { t } = useTranslation(['nearby', 'common']);
  const storeQuery = useStore(route.params.storeId);
  const offers = useStoreOffers(route.params.storeId);
  const header = <ScreenHeader title={t('store.title')} onBack={navigation.goBack} />;

  if (isApiError(storeQuery.error, 'not_found')) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="store-off"
          title={t('store.removed')}
          action={{ label: t('common:back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const skeleton = (
    <>
      <Skeleton kind="cut" height={230} />
      <SkeletonRows count={3} height={90} />
    </>
  );
  return (
    <Screen layout="list" header={header}>
      <QueryBoundary query={storeQuery} skeleton={skeleton}>
        {(store) => (
          <PagedList
            query={{ refetch: () => Promise.all([storeQuery.refetch(), offers.refetch()]) }}
            items={offers.data ?? []}
            getKey={(card) => card.id}
            header={
              <>
                <StoreHero store={store} />
                <StoreActions store={store} destination="Catalogue" />
                <WeeklyHours store={store} />
                <SectionLabel title={t('store.offers')} />
              </>
            }
            empty={
              <SectionBoundary query={offers} skeleton={<OfferCardSkeleton />}>
                {() => <InfoLine icon="lightning-bolt-outline" text={t('store.noOffers')} />}
              </SectionBoundary>
            }
            renderItem={({ brand, ...card }) => (
              <OfferCard
                {...card}
                brandName={brand.name}
                logoUrl={brand.logoUrl}
                category={brand.category}
                onPress={() => navigation.navigate('Offer', { campaignId: card.id })}
              />
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
