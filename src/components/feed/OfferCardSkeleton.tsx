import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { Panel, Skeleton } from '../ui';

export function OfferCardSkeleton() {
  return (
    <Panel style={styles.card}>
      <Skeleton width="34%" height={20} />
      <Skeleton width="50%" height={52} />
      <Skeleton width="42%" height={18} />
      <View style={styles.brand}>
        <Skeleton width={46} height={40} />
        <Skeleton width="45%" height={20} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.screen },
});
