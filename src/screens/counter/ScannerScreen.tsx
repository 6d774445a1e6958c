import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Counter } from '../../components/counter/Counter';
import type { CounterExit } from '../../components/counter/CounterHeader';
import {
  EmptyState,
  InfoLine,
  ListRow,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../components/ui';
import { useAppMode } from '../../context/AppModeContext';
import { useStoredState } from '../../hooks/useStoredState';
import { usePartner } from '../../services/partner';

export function ScannerScreen() {
  const { t } = useTranslation(['counter', 'common']);
  const navigation = useNavigation();
  const { setMode } = useAppMode();
  const query = usePartner();
  const [storeId, setStoreId] = useStoredState<string | null>('account:counterStoreId', null);
  const stores = query.data?.stores ?? [];
  // Among several stores none is assumed, since a redemption is recorded at the store that is selected.
  const store = stores.length === 1 ? stores[0] : stores.find(({ id }) => id === storeId);

  // For staff without a brand the scanner is the whole of Partner mode.
  const exit: CounterExit =
    useRoute().name === 'PartnerTabs'
      ? { icon: 'swap-horizontal', label: t('common:switchToBuyer'), onPress: () => setMode('buyer') }
      : { icon: 'close', label: t('common:close'), onPress: navigation.goBack };

  if (store)
    return <Counter key={store.id} store={store} stores={stores} onSelectStore={setStoreId} exit={exit} />;
  return (
    <Screen layout="list" header={<ScreenHeader title={t('chooseStore')} onClose={exit.onPress} />}>
      <QueryBoundary query={query} skeleton={<SkeletonRows count={3} height={60} />}>
        {() => (
          <PagedList
            items={stores}
            header={
              stores.length > 0 ? <InfoLine icon="qrcode-scan" text={t('chooseStoreHint')} /> : undefined
            }
            getKey={({ id }) => id}
            renderItem={({ id, name, brandName }) => (
              <ListRow
                icon="storefront"
                accent="primary"
                title={name}
                subtitle={brandName}
                onPress={() => setStoreId(id)}
              />
            )}
            empty={<EmptyState icon="storefront-outline" title={t('noStore')} action={exit} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
