import { useTranslation } from 'react-i18next';
import { OfferCardSkeleton } from '../../components/feed/OfferCardSkeleton';
import { OfferDetails } from '../../components/feed/OfferDetails';
import { PlayButton } from '../../components/feed/PlayButton';
import { EmptyState, QueryBoundary, Screen, ScreenHeader, Skeleton, SkeletonRows } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { isApiError } from '../../services/api';
import { useOffer } from '../../services/offers';

export function OfferScreen({ route, navigation }: ScreenProps<'Offer'>) {
  const { t } = useTranslation(['feed', 'common']);
  const { campaignId } = route.params;
  const query = useOffer(campaignId);
  const header = <ScreenHeader title={t('offer.title')} onBack={navigation.goBack} />;

  if (isApiError(query.error, 'not_found')) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="calendar-remove"
          title={t('offer.unavailable')}
          message={t('offer.missingMessage')}
          action={{ label: t('common:back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const skeleton = (
    <>
      <OfferCardSkeleton />
      <Skeleton width="70%" height={30} />
      <SkeletonRows count={3} height={64} />
    </>
  );
  return (
    <Screen
      header={header}
      footer={
        query.data && (
          <PlayButton
            offer={query.data}
            label={t('offer.play')}
            onPress={() => navigation.navigate('Moment', { campaignId })}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={skeleton}>
        {(offer) => <OfferDetails offer={offer} />}
      </QueryBoundary>
    </Screen>
  );
}
