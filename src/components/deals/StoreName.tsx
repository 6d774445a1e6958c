import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../utils/details';
import { formatDistance } from '../../utils/distance';
import type { ListProduct } from '../../utils/listEdits';
import { getBranchName } from '../../utils/listRows';
import { AppText } from '../ui';

interface StoreNameProps {
  store: ListProduct;
  distanceMeters: number | null;
}

/** The brand above its distance and branch. Fills the free width of a row. */
export function StoreName({ store, distanceMeters }: StoreNameProps) {
  const location = joinDetails([
    distanceMeters !== null && formatDistance(distanceMeters),
    getBranchName(store),
  ]);
  return (
    <View style={styles.name}>
      <AppText variant="heading" size={23}>
        {store.brandName}
      </AppText>
      {location !== '' && (
        <AppText variant="label" color="textMuted">
          {location}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
