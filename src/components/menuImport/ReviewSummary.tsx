import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { spacing } from '../../themes';
import { filterRows, REVIEW_FILTERS, type ReviewFilter, type ReviewRow } from '../../utils/menuReview';
import { formatNumber } from '../../utils/numbers';
import { AppText, ChipGroup, Metric } from '../ui';

const FILTER_COLORS = { all: 'success', doubtful: 'warning', existing: 'info' } as const;

interface ReviewSummaryProps {
  rows: ReviewRow[];
  filter: ReviewFilter;
  onFilterChange: (filter: ReviewFilter) => void;
}

export function ReviewSummary({ rows, filter, onFilterChange }: ReviewSummaryProps) {
  const { t } = useTranslation('menuImport');
  // On a short phone the counts would leave room for one row.
  const showsMetrics = !useIsCompactHeight();
  const groups = REVIEW_FILTERS.map((value) => ({
    value,
    label: t(`review.filters.${value}`),
    rowCount: filterRows(rows, value).length,
  }));
  const options = groups.filter((group) => group.rowCount > 0);
  return (
    <>
      {showsMetrics && (
        <View style={styles.metrics}>
          {groups.map(({ value, rowCount }) => (
            <Metric
              key={value}
              value={formatNumber(rowCount)}
              label={t(`review.metrics.${value}`)}
              color={FILTER_COLORS[value]}
              style={styles.metric}
            />
          ))}
        </View>
      )}
      <AppText color="textMuted">{t('review.hint')}</AppText>
      {options.length > 1 && (
        <ChipGroup label={t('review.filter')} options={options} value={filter} onChange={onFilterChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  metric: { flex: 1 },
});
