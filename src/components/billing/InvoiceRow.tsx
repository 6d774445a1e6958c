import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Invoice } from '../../services/billing';
import { formatMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { AppText, Badge, ListRow } from '../ui';
import { INVOICE_COLORS } from './invoiceStatus';

export function InvoiceRow({ invoice, onPress }: { invoice: Invoice; onPress: () => void }) {
  const { t } = useTranslation('billing');
  const color = INVOICE_COLORS[invoice.status];
  return (
    <ListRow
      accent={color}
      title={formatMonth(invoice.month)}
      subtitle={t('invoice.title', { number: invoice.number })}
      onPress={onPress}
      trailing={
        <View style={styles.total}>
          <AppText variant="numeral" size={26}>
            {formatMoney(invoice.total)}
          </AppText>
          <Badge label={t(`statuses.${invoice.status}`)} color={color} style={styles.status} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'flex-end', gap: 2 },
  status: { alignSelf: 'flex-end' },
});
