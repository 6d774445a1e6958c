import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import type { CatalogueItem, CatalogueStore } from '../../services/catalogue';
import { MAX_LIST_QUANTITY, useCatalogueList } from '../../services/list';
import { Badge, IconButton } from '../ui';
import { ItemRow } from './ItemRow';

/** Short, because the toast covers the header's buttons. */
const TOAST_DURATION_MS = 1500;

interface BuyerItemRowProps {
  item: CatalogueItem;
  store: CatalogueStore;
  onPress: () => void;
}

export function BuyerItemRow({ item, store, onPress }: BuyerItemRowProps) {
  const { t } = useTranslation('catalogue');
  const { getQuantity, setQuantity } = useCatalogueList();
  const quantity = getQuantity(item.id);

  function addToList() {
    if (!setQuantity(item, store, quantity + 1)) return;
    void selectionAsync();
    toast.success(t('item.added', { name: item.name }), { id: 'addedToList', duration: TOAST_DURATION_MS });
  }

  return (
    <ItemRow
      item={item}
      storeCategory={store.category}
      accent={quantity > 0 ? 'success' : undefined}
      onPress={onPress}
      badge={
        <>
          {item.isSoldOut && <Badge label={t('item.soldOut')} color="error" />}
          {quantity > 0 && <Badge label={t('item.onList', { quantity })} color="success" />}
        </>
      }
      trailing={
        !item.isSoldOut && (
          <IconButton
            icon="playlist-plus"
            color="primary"
            label={t('item.addNamed', { name: item.name })}
            disabled={quantity >= MAX_LIST_QUANTITY}
            onPress={addToList}
          />
        )
      }
    />
  );
}
