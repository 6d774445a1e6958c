import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Invoice } from '../../services/billing';
import { spacing } from '../../themes';
import { formatDate, formatMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatNumber } from '../../utils/numbers';
import { AppText, Badge, Metric, Panel } from '../ui';
import { INVOICE_COLORS } from './invoiceStatus';

export function InvoiceSummary({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('billing');
  return (
    <Panel shadow="secondary" style={styles.panel}>
      <View style={styles.heading}>
        <AppText variant="label" size={14} color="textMuted">
          {t('invoice.title', { number: invoice.number })}
        </AppText>
        <Badge label={t(`statuses.${invoice.status}`)} color={INVOICE_COLORS[invoice.status]} />
      </View>
      <AppText variant="title" size={24}>
        {formatMonth(invoice.month)}
      </AppText>
      <AppText variant="numeral" size={56} color="primary" shrinksToFit>
        {formatMoney(invoice.total)}
      </AppText>
      <View style={styles.facts}>
        <Metric
          size={22}
          color="secondary"
          value={formatNumber(invoice.redemptionCount)}
          label={t('invoice.redemptions')}
        />
        <Metric
          size={22}
          color="secondary"
          value={formatDate(invoice.issuedAt)}
          label={t('invoice.issuedAt')}
        />
        {invoice.paidAt && (
          <Metric size={22} color="success" value={formatDate(invoice.paidAt)} label={t('invoice.paidAt')} />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: spacing.screen, marginBottom: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
});
