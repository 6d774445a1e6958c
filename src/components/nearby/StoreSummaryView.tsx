import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NearbyStore } from '../../services/stores';
import { spacing } from '../../themes';
import { formatDistance } from '../../utils/distance';
import { AppText, Artwork, Badge } from '../ui';
import { OpenStatus } from './OpenStatus';

/** The content of a store's row and of its preview. */
export function StoreSummaryView({ store }: { store: NearbyStore }) {
  const { t } = useTranslation(['nearby', 'common']);
  return (
    <View style={styles.summary}>
      <Artwork category={store.category} imageUrl={store.logoUrl} height={60} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="heading" numberOfLines={2} style={styles.text}>
            {store.brandName}
          </AppText>
          <AppText variant="heading" size={19} color="primary">
            {formatDistance(store.distanceMeters)}
          </AppText>
        </View>
        <AppText size={13} color="textMuted" numberOfLines={1}>
          {t(`common:categories.${store.category}`)} · {store.name}
        </AppText>
        <View style={styles.statuses}>
          <OpenStatus store={store} />
          {store.liveCampaignCount > 0 && (
            <Badge icon="lightning-bolt" label={t('offerCount', { count: store.liveCampaignCount })} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  statuses: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
