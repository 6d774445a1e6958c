import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useAnalytics } from '../../services/analytics';
import { spacing } from '../../themes';
import { formatNumber } from '../../utils/numbers';
import { Metric } from '../ui';
import { MISSING_VALUE } from './series';

const METRICS = [
  { name: 'playCount', labelKey: 'playsToday', color: 'primary' },
  { name: 'winCount', labelKey: 'series.winCount', color: 'secondary' },
  { name: 'redemptionCount', labelKey: 'series.redemptionCount', color: 'success' },
] as const;

export function TodayMetrics() {
  const { t } = useTranslation('analytics');
  const totals = useAnalytics(1).data?.totals;
  const size = useIsCompactHeight() ? 24 : 34;
  return (
    <View style={styles.metrics}>
      {METRICS.map(({ name, labelKey, color }) => (
        <Metric
          key={name}
          testID={`today-${name}`}
          value={totals ? formatNumber(totals[name]) : MISSING_VALUE}
          label={t(labelKey)}
          color={color}
          size={size}
          style={styles.metric}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', gap: spacing.sm },
  metric: { flexGrow: 1 },
});
