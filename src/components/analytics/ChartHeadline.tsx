import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import type { DailyCounts } from '../../services/analytics';
import { spacing } from '../../themes';
import { formatDate, formatDatePattern } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { formatNumber, formatPercent } from '../../utils/numbers';
import { AppText, Icon, Metric } from '../ui';
import { SERIES_COLORS, SERIES_NAMES } from './series';

export function RedemptionRate({ rate }: { rate: number | null }) {
  const { t } = useTranslation('analytics');
  const size = useIsNarrowWidth() ? 68 : 84;
  return (
    <View accessible style={[styles.headline, styles.rate]}>
      {rate === null ? (
        <Icon name="trophy-outline" size={size} color="primary" />
      ) : (
        <AppText variant="numeral" size={size} color="primary">
          {formatPercent(Math.round(rate * 100))}
        </AppText>
      )}
      <AppText variant="label" size={14} color="textMuted" style={styles.caption}>
        {t(rate === null ? 'rate.noWins' : 'rate.caption')}
      </AppText>
    </View>
  );
}

/** Replaces the rate while a day is selected, above the finger and at the same height. */
export function DayValues({ counts }: { counts: DailyCounts }) {
  const { t } = useTranslation('analytics');
  return (
    <View testID="day-values" style={[styles.headline, styles.day]}>
      <AppText variant="heading" size={20} color="primary">
        {joinDetails([formatDatePattern(counts.day, 'EEEE'), formatDate(counts.day)])}
      </AppText>
      <View style={styles.metrics}>
        {SERIES_NAMES.map((name) => (
          <Metric
            key={name}
            size={28}
            value={formatNumber(counts[name])}
            label={t(`series.${name}`)}
            color={SERIES_COLORS[name]}
            style={styles.metric}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: 96 },
  rate: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flexShrink: 1, maxWidth: 130, marginTop: spacing.lg },
  day: { justifyContent: 'center', gap: spacing.xs },
  metrics: { flexDirection: 'row', gap: spacing.xs },
  metric: { flexGrow: 1, paddingStart: 6 },
});
