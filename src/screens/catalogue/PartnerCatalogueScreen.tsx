import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AvailabilitySwitch } from '../../components/catalogue/AvailabilitySwitch';
import { CatalogueTools } from '../../components/catalogue/CatalogueTools';
import { ItemBrowser } from '../../components/catalogue/ItemBrowser';
import { ItemRow } from '../../components/catalogue/ItemRow';
import { StoreSwitcher } from '../../components/stores/StoreSwitcher';
import { Button, EmptyState, IconButton, Screen, ScreenHeader } from '../../components/ui';
import { useStoredState } from '../../hooks/useStoredState';
import type { RootNavigation } from '../../navigation/types';
import { useOwnedStores } from '../../services/partner';
import { spacing } from '../../themes';

export function PartnerCatalogueScreen() {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation<RootNavigation>();
  const stores = useOwnedStores();
  const [selectedStoreId, selectStore] = useStoredState<string | null>('account:catalogueStoreId', null);
  const store = stores.find(({ id }) => id === selectedStoreId) ?? stores[0];

  if (!store) {
    return (
      <Screen header={<ScreenHeader title={t('title')} />}>
        <EmptyState
          icon="storefront"
          title={t('partner.noStoreTitle')}
          action={{
            label: t('partner.addStore'),
            icon: 'plus',
            onPress: () => navigation.navigate('StoreEditor', {}),
          }}
        />
      </Screen>
    );
  }

  const storeId = store.id;
  const addItem = {
    label: t('partner.addItem'),
    onPress: () => navigation.navigate('ItemEditor', { storeId }),
  };
  return (
    <Screen
      layout="list"
      header={
        <>
          <ScreenHeader
            title={t('title')}
            trailing={<IconButton icon="plus" variant="primary" {...addItem} />}
          />
          {stores.length > 1 && (
            <StoreSwitcher
              stores={stores}
              store={store}
              onSelectStore={selectStore}
              style={styles.switcher}
            />
          )}
        </>
      }
    >
      <ItemBrowser
        key={storeId}
        storeId={storeId}
        renderHeader={(catalogue) => <CatalogueTools catalogue={catalogue} />}
        renderItem={(item, catalogue) => (
          <ItemRow
            item={item}
            storeCategory={catalogue.store.category}
            trailing={<AvailabilitySwitch item={item} />}
            onPress={() => navigation.navigate('ItemEditor', { storeId, itemId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="book-open-blank-variant"
            title={t('partner.emptyTitle')}
            message={t('partner.emptyMessage')}
            action={{
              label: t('partner.import'),
              icon: 'file-import',
              onPress: () => navigation.navigate('MenuImport', { storeId }),
            }}
          >
            <Button variant="ghost" size="small" icon="plus" {...addItem} />
            <Button
              variant="ghost"
              size="small"
              icon="qrcode"
              label={t('tools.QrSheet')}
              onPress={() => navigation.navigate('QrSheet', { storeId })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ switcher: { alignSelf: 'flex-start', marginVertical: -spacing.sm } });
