import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { NearbyStore } from '../../services/stores';
import { categoryStyles, spacing } from '../../themes';
import { AppText, IconButton, Panel, useAnnouncement, useBottomClearance } from '../ui';
import { StoreActions } from './StoreActions';
import { StoreSummaryView } from './StoreSummaryView';

export function StorePreviewSheet({ store, onClose }: { store: NearbyStore; onClose: () => void }) {
  const { t } = useTranslation();
  const bottomInset = useBottomClearance();
  useAnnouncement(store.brandName);
  useHardwareBack(onClose);

  return (
    <BottomSheet
      detached
      enablePanDownToClose
      bottomInset={bottomInset}
      handleComponent={null}
      backgroundComponent={null}
      // By default the sheet is one accessibility element, which hides its buttons from screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      onClose={onClose}
    >
      <BottomSheetView style={styles.sheet}>
        <Panel
          testID="store-preview"
          accent={categoryStyles[store.category].color}
          fill="background"
          shadow="secondary"
          style={styles.panel}
        >
          <View style={styles.heading}>
            <AppText size={13} color="textMuted" numberOfLines={2} style={styles.address}>
              {store.address}
            </AppText>
            <IconButton icon="close" variant="ghost" label={t('close')} onPress={onClose} />
          </View>
          <StoreSummaryView store={store} />
          <StoreActions store={store} destination="Store" />
        </Panel>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  panel: { paddingTop: 0, paddingBottom: spacing.screen, gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md, marginBottom: -spacing.md },
  address: { flex: 1 },
});
