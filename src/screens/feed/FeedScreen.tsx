import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaButton } from '../../components/feed/AreaButton';
import { OfferCard } from '../../components/feed/OfferCard';
import { OfferCardSkeleton } from '../../components/feed/OfferCardSkeleton';
import { ChipGroup, EmptyState, PagedList, QueryBoundary, Screen, ScreenHeader } from '../../components/ui';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useInterruptedPlay } from '../../hooks/useInterruptedPlay';
import type { RootNavigation } from '../../navigation/types';
import { createViewReporter } from '../../services/campaignViews';
import { useFeed } from '../../services/offers';
import { CATEGORY_NAMES, categoryStyles, spacing, type CategoryName } from '../../themes';

// A card counts as a view when half of it has been on screen for half a second.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 500 };

export function FeedScreen() {
  const { t } = useTranslation(['feed', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { position, isLocating } = useSearchArea();
  const [category, setCategory] = useState<CategoryName>();
  const [reportViews] = useState(createViewReporter);
  const feed = useFeed(position, category, !isLocating);
  useInterruptedPlay();

  const header = (
    <>
      <ScreenHeader title={t('title')} trailing={<AreaButton />} />
      <ChipGroup
        label={t('category')}
        options={[
          { value: 'all' as const, label: t('common:all') },
          ...CATEGORY_NAMES.map((value) => ({ value, label: t(`common:categories.${value}`) })),
        ]}
        value={category ?? 'all'}
        onChange={(value) => setCategory(value === 'all' ? undefined : value)}
      />
    </>
  );
  const empty = category ? (
    <EmptyState
      icon={categoryStyles[category].icon}
      title={t('emptyCategory.title')}
      message={t('emptyCategory.message')}
      action={{ label: t('emptyCategory.action'), onPress: () => setCategory(undefined) }}
    />
  ) : (
    <EmptyState
      icon="map-search"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('common:tabs.Nearby'),
        icon: 'map-marker-radius',
        onPress: () => navigation.navigate('BuyerTabs', { screen: 'Nearby' }),
      }}
    />
  );

  return (
    <Screen layout="list" header={header}>
      <QueryBoundary
        query={feed}
        skeleton={[0, 1, 2].map((index) => (
          <OfferCardSkeleton key={index} />
        ))}
      >
        {(cards) => (
          <PagedList
            key={category}
            query={feed}
            items={cards}
            getKey={(card) => card.id}
            renderItem={({ brand, ...card }) => (
              <OfferCard
                {...card}
                brandName={brand.name}
                logoUrl={brand.logoUrl}
                category={brand.category}
                onPress={() => navigation.navigate('Offer', { campaignId: card.id })}
              />
            )}
            empty={empty}
            gap={spacing.lg}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={({ viewableItems }) =>
              reportViews(viewableItems.map((token) => token.key))
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
