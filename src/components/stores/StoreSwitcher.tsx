import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PartnerStore } from '../../services/partner';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import { AppText, Icon, SelectDialog, Touchable } from '../ui';

export interface StoreChoice {
  store: PartnerStore;
  stores: PartnerStore[];
  onSelectStore: (storeId: string) => void;
}

interface StoreSwitcherProps extends StoreChoice {
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The name of the current store, which opens the list of the others when there are any. */
export function StoreSwitcher({ store, stores, onSelectStore, isLocked = false, style }: StoreSwitcherProps) {
  const { t } = useTranslation('counter');
  const [isOpen, setIsOpen] = useState(false);
  const storeName = (
    <>
      <Icon name="storefront" size={20} color="primary" />
      <AppText variant="heading" size={19} numberOfLines={1} style={styles.name}>
        {store.name}
      </AppText>
    </>
  );
  if (isLocked || stores.length === 1) return <View style={[styles.row, style]}>{storeName}</View>;

  return (
    <>
      <Touchable
        aria-label={t('changeStore', { store: store.name })}
        onPress={() => setIsOpen(true)}
        style={[styles.row, style]}
      >
        {storeName}
        <Icon name="chevron-down" size={20} />
      </Touchable>
      <SelectDialog
        visible={isOpen}
        label={t('chooseStore')}
        options={stores.map(({ id, name, brandName }) => ({
          value: id,
          label: name,
          description: brandName,
        }))}
        value={store.id}
        onChange={onSelectStore}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
