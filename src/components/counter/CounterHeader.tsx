import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { StoreSwitcher, type StoreChoice } from '../stores/StoreSwitcher';
import { IconButton } from '../ui';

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

export function CounterHeader({ exit, isStoreLocked, torch, ...storeChoice }: CounterHeaderProps) {
  const { t } = useTranslation('counter');
  return (
    <View style={styles.header}>
      <IconButton {...exit} />
      <View style={styles.center}>
        <StoreSwitcher {...storeChoice} isLocked={isStoreLocked} style={styles.store} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  center: { flex: 1 },
  store: { justifyContent: 'center' },
  torch: { minWidth: 48 },
});
