import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { useDevice } from '../../context/DeviceContext';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import type { StoreSummary } from '../../services/stores';
import { spacing } from '../../themes';
import { Button } from '../ui';

const DESTINATION_ICONS = { Store: 'storefront', Catalogue: 'book-open-variant' } as const;

/** Directions, beside the button that opens the screen `destination`. */
export function StoreActions({
  store,
  destination,
}: {
  store: StoreSummary;
  destination: 'Store' | 'Catalogue';
}) {
  const { t } = useTranslation('nearby');
  const { maps } = useDevice();
  const navigation = useNavigation();
  const showsIcons = !useIsNarrowWidth();
  const openDirections = () =>
    void maps
      .openDirections({ lat: store.lat, lng: store.lng })
      .catch(() => toast.error(t('store.noMapsApp')));
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        size="small"
        icon={showsIcons ? 'directions' : undefined}
        label={t('store.directions')}
        onPress={openDirections}
        style={styles.action}
      />
      <Button
        size="small"
        icon={showsIcons ? DESTINATION_ICONS[destination] : undefined}
        label={t(destination === 'Store' ? 'store.open' : 'store.catalogue')}
        onPress={() => navigation.navigate(destination, { storeId: store.id })}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
