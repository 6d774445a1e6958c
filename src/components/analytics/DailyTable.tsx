import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import type { DailyCounts } from '../../services/analytics';
import { spacing } from '../../themes';
import { formatDate, formatDayAndMonth } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { AppText, Panel } from '../ui';
import { SERIES_NAMES } from './series';

/** The chart's values as text, newest day first. A screen reader reads each row as one sentence. */
export function DailyTable({ days }: { days: DailyCounts[] }) {
  const { t } = useTranslation('analytics');
  const isNarrow = useIsNarrowWidth();
  return (
    <Panel style={[styles.table, isNarrow && styles.fullBleed]}>
      <View aria-hidden style={styles.row}>
        <View style={styles.cell} />
        {SERIES_NAMES.map((name) => (
          <AppText
            key={name}
            variant="label"
            size={12}
            color="textMuted"
            align="end"
            shrinksToFit
            preservesCase
            style={styles.cell}
          >
            {t(`series.${name}`)}
          </AppText>
        ))}
      </View>
      <View role="list">
        {[...days].reverse().map((counts) => (
          <View
            key={counts.day}
            accessible
            role="listitem"
            aria-label={`${formatDate(counts.day)}. ${t('chart.counts', counts)}`}
            style={styles.row}
          >
            <AppText variant="label" color="textMuted" style={styles.cell}>
              {formatDayAndMonth(counts.day)}
            </AppText>
            {SERIES_NAMES.map((name) => (
              <AppText key={name} variant="numeral" size={20} align="end" style={styles.cell}>
                {formatNumber(counts[name])}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: spacing.sm },
  fullBleed: { marginHorizontal: -spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingVertical: 2 },
  cell: { flex: 1 },
});
