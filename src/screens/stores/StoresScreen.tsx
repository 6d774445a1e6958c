import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnedStoreCard } from '../../components/stores/OwnedStoreCard';
import {
  AppText,
  BrandLogo,
  Button,
  IconButton,
  ListRow,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SearchField,
  SkeletonRows,
} from '../../components/ui';
import { useAppMode } from '../../context/AppModeContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useBrand, useOwnedStores } from '../../services/partner';
import { useBrandStores } from '../../services/stores';
import { joinDetails } from '../../utils/details';

const MIN_SEARCHABLE_STORE_COUNT = 8;

export function StoresScreen() {
  const { t } = useTranslation(['stores', 'common', 'ui']);
  const navigation = useNavigation();
  const { setMode } = useAppMode();
  const brand = useBrand();
  const storeCount = useOwnedStores().length;
  const [searchText, setSearchText] = useState('');
  const stores = useBrandStores(brand.id, useDebouncedValue(searchText.trim()));
  const openNewStore = () => navigation.navigate('StoreEditor');

  const header = (
    <>
      <ScreenHeader
        title={t('common:tabs.Stores')}
        trailing={<IconButton icon="plus" variant="primary" label={t('list.add')} onPress={openNewStore} />}
      />
      {(storeCount >= MIN_SEARCHABLE_STORE_COUNT || searchText !== '') && (
        <SearchField label={t('common:search')} value={searchText} onChangeText={setSearchText} />
      )}
    </>
  );
  const buyerModeButton = (
    <Button
      variant="ghost"
      size="small"
      icon="swap-horizontal"
      label={t('common:switchToBuyer')}
      onPress={() => setMode('buyer')}
    />
  );
  return (
    <Screen layout="list" header={header}>
      {/* The way back to Buyer mode must not depend on the list. */}
      {stores.isLoadingError && buyerModeButton}
      <QueryBoundary query={stores} skeleton={<SkeletonRows count={3} height={150} />}>
        {(items) => (
          <PagedList
            query={stores}
            items={items}
            getKey={(store) => store.id}
            renderItem={(store) => <OwnedStoreCard store={store} />}
            header={
              <>
                <ListRow
                  leading={<BrandLogo name={brand.name} logoUrl={brand.logoUrl} size={52} />}
                  title={brand.name}
                  subtitle={joinDetails([t(`common:categories.${brand.category}`), t('brand.edit')])}
                  onPress={() => navigation.navigate('BrandEditor')}
                />
                {buyerModeButton}
              </>
            }
            empty={<AppText color="textMuted">{t('ui:noMatches')}</AppText>}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
