import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BuyerItemRow } from '../../components/catalogue/BuyerItemRow';
import { ItemBrowser } from '../../components/catalogue/ItemBrowser';
import { ItemDialog } from '../../components/catalogue/ItemDialog';
import { BrandLogo, EmptyState, IconButton, ListRow, Screen, ScreenHeader } from '../../components/ui';
import { useAppMode } from '../../context/AppModeContext';
import type { ScreenProps } from '../../navigation/types';
import { useCatalogue, type CatalogueItem } from '../../services/catalogue';
import { joinDetails } from '../../utils/details';

export function CatalogueScreen({ route, navigation }: ScreenProps<'Catalogue'>) {
  const { storeId } = route.params;
  const { t } = useTranslation('catalogue');
  const { mode } = useAppMode();
  const store = useCatalogue(storeId).data?.store;
  const [openItem, setOpenItem] = useState<CatalogueItem | null>(null);

  function openStore() {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === 'Store') navigation.goBack();
    else navigation.navigate('Store', { storeId });
  }

  const listButton = mode === 'buyer' && (
    <IconButton
      icon="format-list-checks"
      label={t('buyer.openList')}
      onPress={() => navigation.popTo('BuyerTabs', { screen: 'List' })}
    />
  );

  return (
    <Screen
      layout="list"
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} trailing={listButton} />}
    >
      <ItemBrowser
        storeId={storeId}
        renderHeader={({ store: { brandName, logoUrl, name }, itemCount }) => (
          <ListRow
            accent="primary"
            leading={<BrandLogo name={brandName} logoUrl={logoUrl} />}
            title={brandName}
            subtitle={joinDetails([t('itemCount', { count: itemCount }), name])}
            onPress={openStore}
          />
        )}
        renderItem={(item, catalogue) => (
          <BuyerItemRow item={item} store={catalogue.store} onPress={() => setOpenItem(item)} />
        )}
        empty={
          <EmptyState
            icon="book-open-blank-variant"
            title={t('buyer.emptyTitle')}
            message={t('buyer.emptyMessage')}
            action={{ label: t('buyer.openStore'), icon: 'storefront', onPress: openStore }}
          />
        }
      />
      {openItem && store && <ItemDialog item={openItem} store={store} onClose={() => setOpenItem(null)} />}
    </Screen>
  );
}
