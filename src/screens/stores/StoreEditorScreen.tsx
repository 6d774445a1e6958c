import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StoreForm } from '../../components/stores/StoreForm';
import { QueryBoundary, Screen, ScreenHeader, SkeletonFields } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useStore } from '../../services/stores';

function SavedStoreForm({ storeId, header }: { storeId: string; header: ReactNode }) {
  const store = useStore(storeId);
  // The form keeps its first values, so it waits for a reload of a cached store.
  const isReady = store.isFetchedAfterMount || !store.isFetching;
  if (store.data && isReady) return <StoreForm store={store.data} header={header} />;
  return (
    <Screen header={header}>
      <QueryBoundary query={{ ...store, data: undefined }} skeleton={<SkeletonFields />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

export function StoreEditorScreen({ route, navigation }: ScreenProps<'StoreEditor'>) {
  const { t } = useTranslation('stores');
  const storeId = route.params?.storeId;
  const header = (
    <ScreenHeader title={t(storeId ? 'editor.editTitle' : 'editor.addTitle')} onClose={navigation.goBack} />
  );
  return storeId ? <SavedStoreForm storeId={storeId} header={header} /> : <StoreForm header={header} />;
}
