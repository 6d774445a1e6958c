import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Billing } from '../../services/billing';
import { spacing } from '../../themes';
import { formatMoney } from '../../utils/money';
import { AppText, Metric, Numeral, Panel } from '../ui';

/** The unpaid fees in one currency. */
export function BalancePanel({ balance }: { balance: Billing['balances'][number] }) {
  const { t } = useTranslation('billing');
  // A zero "To pay" would contradict the notice about unpaid fees.
  const hasOnlyAccruedFees = balance.accrued.amountMinor > 0 && balance.billable.amountMinor === 0;
  return (
    <Panel shadow="secondary" style={styles.panel}>
      <View accessible style={styles.count}>
        <Numeral
          value={balance.billableRedemptionCount}
          size={balance.billableRedemptionCount >= 1000 ? 48 : 76}
          color="primary"
        />
        <View style={styles.column}>
          <AppText variant="heading">
            {t('balance.redemptions', { count: balance.billableRedemptionCount })}
          </AppText>
          <AppText variant="label" size={14} color="textMuted">
            {t('balance.fee', { fee: formatMoney(balance.fee) })}
          </AppText>
        </View>
      </View>
      <View style={styles.totals}>
        <Metric
          size={28}
          color="secondary"
          value={formatMoney(balance.accrued)}
          label={t('balance.accrued')}
          style={styles.column}
        />
        {!hasOnlyAccruedFees && (
          <Metric
            size={28}
            value={formatMoney(balance.billable)}
            label={t('balance.billable')}
            style={styles.column}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingBottom: spacing.screen },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  totals: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});
