import { useTranslation } from 'react-i18next';
import { useOwnedStores } from '../../services/partner';
import { joinDetails } from '../../utils/details';

const MAX_NAMED_STORE_COUNT = 3;

/** The names of a few stores, otherwise their number. */
export function useStoresText(storeIds: string[]): string {
  const { t } = useTranslation('campaigns');
  const stores = useOwnedStores();
  const countText = t('storeCount', { count: storeIds.length });
  if (storeIds.length > MAX_NAMED_STORE_COUNT) return countText;
  const names = stores.filter(({ id }) => storeIds.includes(id)).map(({ name }) => name);
  return joinDetails(names) || countText;
}
