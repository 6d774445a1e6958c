import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import {
  BrandLogo,
  Button,
  EmptyState,
  ListRow,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage, type Schemas } from '../../services/api';
import { useHiddenBrands, useSetBrandHidden } from '../../services/moderation';

function HiddenBrandRow({ brand }: { brand: Schemas['Brand'] }) {
  const { t } = useTranslation(['profile', 'common']);
  const setBrandHidden = useSetBrandHidden();

  function showBrand() {
    setBrandHidden.mutate(
      { brandId: brand.id, isHidden: false },
      {
        onSuccess: () => toast.success(t('hiddenBrands.shown', { brand: brand.name })),
        onError: (error) => toast.error(getErrorMessage(error)),
      },
    );
  }

  return (
    <ListRow
      title={brand.name}
      subtitle={t(`common:categories.${brand.category}`)}
      leading={<BrandLogo name={brand.name} logoUrl={brand.logoUrl} />}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('hiddenBrands.show')}
          aria-label={`${t('hiddenBrands.show')}: ${brand.name}`}
          isLoading={setBrandHidden.isPending}
          onPress={showBrand}
        />
      }
    />
  );
}

export function HiddenBrandsScreen({ navigation }: ScreenProps<'HiddenBrands'>) {
  const { t } = useTranslation('profile');
  const query = useHiddenBrands();
  return (
    <Screen
      layout="list"
      header={<ScreenHeader title={t('hiddenBrands.title')} onBack={navigation.goBack} />}
    >
      <QueryBoundary query={query} skeleton={<SkeletonRows count={4} height={68} />}>
        {(brands) => (
          <PagedList
            query={query}
            items={brands}
            getKey={(brand) => brand.id}
            renderItem={(brand) => <HiddenBrandRow brand={brand} />}
            empty={
              <EmptyState
                icon="eye-check"
                title={t('hiddenBrands.emptyTitle')}
                message={t('hiddenBrands.emptyMessage')}
                action={{
                  label: t('backToOffers'),
                  icon: 'lightning-bolt',
                  onPress: () => navigation.popTo('BuyerTabs', { screen: 'Feed' }),
                }}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
