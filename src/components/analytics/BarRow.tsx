import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { formatPercent } from '../../utils/numbers';
import { AppText, Icon, ProgressBar } from '../ui';

interface BarRowProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Null for a hidden group. */
  valueText: string | null;
  /** Widens the label, for names that partners and buyers wrote. */
  hasLongLabel?: boolean;
  testID?: string;
}

export function BarRow({ label, fraction, valueText, hasLongLabel = false, testID }: BarRowProps) {
  const { t } = useTranslation('analytics');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${valueText ?? t('insights.hidden')}`}
      testID={testID}
      style={styles.row}
    >
      <AppText variant="label" color="textMuted" style={hasLongLabel ? styles.longLabel : styles.label}>
        {label}
      </AppText>
      <ProgressBar value={fraction} style={styles.bar} />
      <View style={styles.value}>
        {valueText === null ? (
          <Icon name="eye-off" size={20} color="textMuted" />
        ) : (
          <AppText variant="numeral" size={25}>
            {valueText}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** "38%", or null when the server has hidden the group or its total. */
export function formatShare(peopleCount: number | null, totalCount: number | null): string | null {
  return peopleCount === null || !totalCount
    ? null
    : formatPercent(Math.round((100 * peopleCount) / totalCount));
}

export function ShareRow({
  label,
  peopleCount,
  totalCount,
}: {
  label: string;
  peopleCount: number | null;
  totalCount: number | null;
}) {
  const fraction = peopleCount && totalCount ? peopleCount / totalCount : 0;
  return (
    <BarRow hasLongLabel label={label} fraction={fraction} valueText={formatShare(peopleCount, totalCount)} />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: '25%' },
  longLabel: { width: '42%' },
  bar: { flex: 1 },
  value: { minWidth: 56, alignItems: 'flex-end' },
});
