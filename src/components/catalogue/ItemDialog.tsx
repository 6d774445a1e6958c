import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { CatalogueItem, CatalogueStore } from '../../services/catalogue';
import { MAX_LIST_QUANTITY, useCatalogueList } from '../../services/list';
import { spacing } from '../../themes';
import { formatDate } from '../../utils/dates';
import { Price } from '../deals/Price';
import { AppText, Artwork, Badge, Button, Dialog, InfoLine, Stepper } from '../ui';

interface ItemDialogProps {
  item: CatalogueItem;
  store: CatalogueStore;
  onClose: () => void;
}

export function ItemDialog({ item, store, onClose }: ItemDialogProps) {
  const { t } = useTranslation('catalogue');
  const { getQuantity, setQuantity } = useCatalogueList();
  const photoHeight = useIsCompactHeight() ? 170 : 220;
  const quantity = getQuantity(item.id);
  const changeQuantity = (value: number) => setQuantity(item, store, value);

  const listControl =
    quantity > 0 ? (
      <View style={styles.line}>
        <AppText variant="heading" color="success" aria-live="polite" style={styles.label}>
          {t('item.onYourList')}
        </AppText>
        <Stepper label={item.name} value={quantity} max={MAX_LIST_QUANTITY} onChange={changeQuantity} />
      </View>
    ) : (
      !item.isSoldOut && (
        <Button icon="playlist-plus" label={t('item.add')} onPress={() => changeQuantity(1)} />
      )
    );

  return (
    <Dialog visible title={item.name} onClose={onClose} actions={listControl}>
      <Artwork
        category={store.category}
        imageUrl={item.imageUrl}
        width="100%"
        height={item.imageUrl ? photoHeight : 120}
      />
      <View style={styles.line}>
        <Price money={item.price} color={item.isSoldOut ? 'textMuted' : 'primary'} size={44} />
        {item.isSoldOut && <Badge label={t('item.soldOut')} color="error" />}
      </View>
      {item.description !== '' && <AppText>{item.description}</AppText>}
      <InfoLine
        icon="clock-outline"
        text={t('item.priceUpdated', { date: formatDate(item.priceUpdatedAt) })}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  label: { flex: 1 },
});
