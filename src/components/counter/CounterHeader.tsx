import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PartnerStore } from '../../services/partner';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import { AppText, Icon, IconButton, SelectDialog, Touchable } from '../ui';

export interface StoreChoice {
  store: PartnerStore;
  stores: PartnerStore[];
  onSelectStore: (storeId: string) => void;
}

export interface CounterExit {
  label: string;
  icon: 'close' | 'swap-horizontal';
  onPress: () => void;
}

interface CounterHeaderProps extends StoreChoice {
  exit: CounterExit;
  isStoreLocked: boolean;
  /** Absent while the camera is off. */
  torch?: { isOn: boolean; onToggle: () => void };
}

export function CounterHeader({
  store,
  stores,
  onSelectStore,
  exit,
  isStoreLocked,
  torch,
}: CounterHeaderProps) {
  const { t } = useTranslation('counter');
  const [isChoosing, setIsChoosing] = useState(false);
  const canChoose = stores.length > 1 && !isStoreLocked;
  const storeName = (
    <>
      <Icon name="storefront" size={18} />
      <AppText variant="label" size={15} numberOfLines={1} style={styles.storeName}>
        {store.name}
      </AppText>
    </>
  );
  return (
    <View style={styles.header}>
      <IconButton {...exit} />
      <View style={styles.center}>
        {canChoose ? (
          <Touchable
            aria-label={t('changeStore', { store: store.name })}
            onPress={() => setIsChoosing(true)}
            style={styles.store}
          >
            {storeName}
            <Icon name="chevron-down" size={20} />
          </Touchable>
        ) : (
          <View style={styles.store}>{storeName}</View>
        )}
      </View>
      <View style={styles.torch}>
        {torch && (
          <IconButton
            icon="flashlight"
            variant={torch.isOn ? 'primary' : 'secondary'}
            label={t(torch.isOn ? 'torchOff' : 'torchOn')}
            onPress={torch.onToggle}
          />
        )}
      </View>
      <SelectDialog
        visible={isChoosing}
        label={t('chooseStore')}
        options={stores.map(({ id, name, brandName }) => ({
          value: id,
          label: name,
          description: brandName,
        }))}
        value={store.id}
        onChange={onSelectStore}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  center: { flex: 1 },
  store: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  storeName: { flexShrink: 1 },
  torch: { minWidth: 48 },
});
