import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetSoldOut, type CatalogueItem } from '../../services/catalogue';
import { AppText, Toggle } from '../ui';

export function AvailabilitySwitch({ item }: { item: CatalogueItem }) {
  const { t } = useTranslation('catalogue');
  const setSoldOut = useSetSoldOut(item.storeId);
  return (
    <View style={styles.control}>
      <Toggle
        label={t('partner.availableNamed', { name: item.name })}
        isLabelHidden
        value={!item.isSoldOut}
        onChange={(isAvailable) => setSoldOut.mutate({ itemId: item.id, isSoldOut: !isAvailable })}
      />
      <AppText
        aria-hidden
        variant="label"
        size={12}
        align="center"
        color={item.isSoldOut ? 'error' : 'textMuted'}
      >
        {t(item.isSoldOut ? 'item.soldOut' : 'item.available')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { minWidth: 64, maxWidth: 84, alignItems: 'center' },
});
