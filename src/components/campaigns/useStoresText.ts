import { useTranslation } from 'react-i18next';
import { useOwnedStores } from '../../services/partner';

/** The store's name for one store, otherwise the number of stores. */
export function useStoresText(storeIds: string[]): string {
  const { t } = useTranslation('campaigns');
  const stores = useOwnedStores();
  const onlyStore = storeIds.length === 1 ? stores.find(({ id }) => id === storeIds[0]) : undefined;
  return onlyStore?.name ?? t('storeCount', { count: storeIds.length });
}
