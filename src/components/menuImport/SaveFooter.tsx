import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { getErrorMessage } from '../../services/api';
import { useSaveImport } from '../../services/menuImport';
import type { PartnerStore } from '../../services/partner';
import type { ReviewRow } from '../../utils/menuReview';
import { Banner, Button } from '../ui';
import { StoreChoiceDialog } from './StoreChoiceDialog';

interface SaveFooterProps {
  rows: ReviewRow[];
  /** The store for which the menu was read. */
  store: PartnerStore;
  stores: PartnerStore[];
  onSaved: () => void;
}

export function SaveFooter({ rows, store, stores, onSaved }: SaveFooterProps) {
  const { t } = useTranslation('menuImport');
  const [storeIds, setStoreIds] = useState([store.id]);
  const [isChoosingStores, setIsChoosingStores] = useState(false);
  const save = useSaveImport(store.brandId);
  const eligibleStores = stores.filter(
    ({ brandId, currency }) => brandId === store.brandId && currency === store.currency,
  );
  const singleStore = storeIds.length === 1 ? stores.find(({ id }) => id === storeIds[0]) : undefined;
  const includedRows = rows.filter((row) => row.isIncluded);

  function saveRows() {
    const items = includedRows.map(({ name, description, categoryName, price }) => ({
      name,
      description,
      categoryName,
      priceMinor: price.amountMinor,
    }));
    save.mutate(
      { storeIds, currency: store.currency, items },
      {
        onSuccess(summary) {
          toast.success(t('review.saved', summary));
          onSaved();
        },
      },
    );
  }

  return (
    <>
      {save.error && <Banner message={getErrorMessage(save.error)} />}
      {eligibleStores.length > 1 && (
        <Button
          variant="secondary"
          size="small"
          icon="store"
          label={
            singleStore
              ? t('stores.single', { name: singleStore.name })
              : t('stores.several', { storeCount: storeIds.length })
          }
          onPress={() => setIsChoosingStores(true)}
        />
      )}
      <Button
        icon="check"
        label={t('review.save', { count: includedRows.length })}
        disabled={includedRows.length === 0 || storeIds.length === 0}
        isLoading={save.isPending}
        onPress={saveRows}
      />
      {isChoosingStores && (
        <StoreChoiceDialog
          stores={eligibleStores}
          storeIds={storeIds}
          onChange={setStoreIds}
          onClose={() => setIsChoosingStores(false)}
        />
      )}
    </>
  );
}
