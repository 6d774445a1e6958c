import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PartnerStore } from '../../services/partner';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import { AppText, Icon, SelectDialog, Touchable } from '../ui';

interface StoreSwitcherProps {
  stores: PartnerStore[];
  store: PartnerStore;
  onChange: (storeId: string) => void;
}

export function StoreSwitcher({ stores, store, onChange }: StoreSwitcherProps) {
  const { t } = useTranslation('catalogue');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('partner.store')}: ${store.name}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="storefront" size={20} color="primary" />
        <AppText variant="heading" size={20} numberOfLines={1} style={styles.name}>
          {store.name}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      <SelectDialog
        visible={isOpen}
        label={t('partner.store')}
        options={stores.map(({ id, name }) => ({ value: id, label: name }))}
        value={store.id}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
