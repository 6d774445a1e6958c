import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BalancePanel } from '../../components/billing/BalancePanel';
import { BillingSkeleton } from '../../components/billing/BillingSkeleton';
import { ComingSoonTiles } from '../../components/billing/ComingSoonTiles';
import { InvoiceNowButton } from '../../components/billing/InvoiceNowButton';
import { InvoiceRow } from '../../components/billing/InvoiceRow';
import { PaymentMethod } from '../../components/billing/PaymentMethod';
import { StandingPanel } from '../../components/billing/StandingPanel';
import {
  AppText,
  Badge,
  Banner,
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SectionBoundary,
  SectionLabel,
  SkeletonRows,
} from '../../components/ui';
import type { RootNavigation } from '../../navigation/types';
import { useBilling, useInvoices } from '../../services/billing';

export function BillingScreen() {
  const { t } = useTranslation(['billing', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const query = useBilling();
  const invoicesQuery = useInvoices();
  const invoices = invoicesQuery.data ?? [];
  const declinedInvoice = invoices.find(({ status }) => status === 'declined');
  const openInvoice = (invoiceId: string) => navigation.navigate('Invoice', { invoiceId });

  return (
    <Screen
      layout="list"
      header={
        <ScreenHeader
          title={t('common:tabs.Billing')}
          trailing={
            query.data && <Badge label={t(`plans.${query.data.plan}`)} color="success" style={styles.plan} />
          }
        />
      }
    >
      <QueryBoundary query={query} skeleton={<BillingSkeleton />}>
        {(billing) => (
          <PagedList
            query={{
              ...invoicesQuery,
              refetch: () => Promise.all([query.refetch(), invoicesQuery.refetch()]),
            }}
            items={invoices}
            getKey={({ id }) => id}
            header={
              <>
                {declinedInvoice && (
                  <Banner
                    color="error"
                    icon="credit-card-off"
                    message={t('invoices.declined', { number: declinedInvoice.number })}
                    action={{ label: t('invoices.review'), onPress: () => openInvoice(declinedInvoice.id) }}
                  />
                )}
                <StandingPanel billing={billing} />
                {billing.balances.map((balance) => (
                  <BalancePanel key={balance.fee.currency} balance={balance} />
                ))}
                <AppText size={13} color="textMuted">
                  {t(`planDescriptions.${billing.plan}`)}
                </AppText>
                <SectionLabel title={t('payment')} />
                <PaymentMethod billing={billing} />
                <SectionLabel title={t('invoices.title')} />
                <InvoiceNowButton billing={billing} onIssued={openInvoice} />
                <SectionBoundary query={invoicesQuery} skeleton={<SkeletonRows count={2} height={68} />}>
                  {({ length }) => length === 0 && <AppText color="textMuted">{t('invoices.empty')}</AppText>}
                </SectionBoundary>
              </>
            }
            renderItem={(invoice) => <InvoiceRow invoice={invoice} onPress={() => openInvoice(invoice.id)} />}
            footer={<ComingSoonTiles />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  plan: { alignSelf: 'center', maxWidth: '48%' },
});
