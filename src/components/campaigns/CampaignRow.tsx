import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import type { Campaign } from '../../services/campaigns';
import { formatStyles, spacing } from '../../themes';
import { joinDetails } from '../../utils/details';
import { AppText, Badge, Numeral, Panel, ProgressBar } from '../ui';
import { getStatusCaption, getWonCount, STATUS_COLORS } from './campaignStatus';

export function CampaignRow({ campaign, onPress }: { campaign: Campaign; onPress?: () => void }) {
  const { t } = useTranslation('campaigns');
  const isNarrow = useIsNarrowWidth();
  const color = STATUS_COLORS[campaign.status];
  const title = campaign.title || t('untitled');
  const statusText = t(`statuses.${campaign.status}`);
  const caption = joinDetails([
    getStatusCaption(campaign),
    t('storeCount', { count: campaign.storeIds.length }),
  ]);
  const wonCount = getWonCount(campaign);
  const stockTotal = campaign.stockTotal ?? 0;
  return (
    <Panel
      accent={color}
      onPress={onPress}
      label={[title, statusText, caption, t('wonOfTotal', { wonCount, stockTotal })].join(', ')}
      style={styles.panel}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <Badge label={statusText} icon={formatStyles[campaign.format].icon} color={color} />
          <AppText variant="heading" size={isNarrow ? 20 : 23} numberOfLines={3}>
            {title}
          </AppText>
        </View>
        <View style={styles.stock}>
          <View style={[styles.fraction, { direction: 'ltr' }]}>
            <Numeral value={wonCount} size={isNarrow || stockTotal >= 1000 ? 30 : 42} />
            <AppText variant="numeral" size={20}>{`/ ${stockTotal}`}</AppText>
          </View>
          <AppText variant="label" color="textMuted">
            {t('won')}
          </AppText>
        </View>
      </View>
      <AppText variant="label" color="textMuted" style={styles.caption}>
        {caption}
      </AppText>
      <ProgressBar value={wonCount / stockTotal} color={color} style={styles.progress} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.md, gap: 6 },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', justifyContent: 'space-between', gap: 2 },
  stock: { alignItems: 'flex-end', justifyContent: 'center' },
  fraction: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  caption: { marginTop: -spacing.xs },
  progress: { marginEnd: spacing.sm },
});
