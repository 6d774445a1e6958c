import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import type { NearbyStore } from '../../services/stores';
import { spacing } from '../../themes';
import { joinDetails } from '../../utils/details';
import { formatDistance } from '../../utils/distance';
import { formatNumber } from '../../utils/numbers';
import { AppText, Artwork, Badge } from '../ui';
import { OpenStatus } from './OpenStatus';

/** The content of a store's row and of its preview. */
export function StoreSummaryView({ store }: { store: NearbyStore }) {
  const { t } = useTranslation(['nearby', 'common']);
  const isNarrow = useIsNarrowWidth();
  const offerCountText = t('offerCount', { count: store.liveCampaignCount });
  return (
    <View style={styles.summary}>
      <Artwork category={store.category} imageUrl={store.logoUrl} height={isNarrow ? 48 : 60} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="heading" numberOfLines={2} style={styles.text}>
            {store.brandName}
          </AppText>
          <AppText variant="heading" size={19} color="primary">
            {formatDistance(store.distanceMeters)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText size={13} color="textMuted" numberOfLines={2} style={styles.text}>
            {joinDetails([t(`common:categories.${store.category}`), store.name])}
          </AppText>
          {store.liveCampaignCount > 0 && (
            <View accessible role="img" aria-label={offerCountText}>
              <Badge
                icon="lightning-bolt"
                label={isNarrow ? formatNumber(store.liveCampaignCount) : offerCountText}
              />
            </View>
          )}
        </View>
        <OpenStatus store={store} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: 2 },
});
