import { useTranslation } from 'react-i18next';
import { BillingSkeleton } from '../../components/billing/BillingSkeleton';
import { InvoiceActions } from '../../components/billing/InvoiceActions';
import { InvoiceLine } from '../../components/billing/InvoiceLine';
import { InvoiceSummary } from '../../components/billing/InvoiceSummary';
import { PaymentMethod } from '../../components/billing/PaymentMethod';
import {
  PagedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SectionBoundary,
  SectionLabel,
  SkeletonRows,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useBilling, useInvoice } from '../../services/billing';

export function InvoiceScreen({ route, navigation }: ScreenProps<'Invoice'>) {
  const { t } = useTranslation('billing');
  const query = useInvoice(route.params.invoiceId);
  const billingQuery = useBilling();
  return (
    <Screen
      layout="list"
      header={<ScreenHeader title={t('invoice.screenTitle')} onBack={navigation.goBack} />}
      footer={
        query.data && billingQuery.data && <InvoiceActions invoice={query.data} billing={billingQuery.data} />
      }
    >
      <QueryBoundary query={query} skeleton={<BillingSkeleton />}>
        {(invoice) => (
          <PagedList
            query={query}
            items={invoice.lines.map((line, index) => ({ line, key: String(index) }))}
            getKey={({ key }) => key}
            header={
              <>
                <InvoiceSummary invoice={invoice} />
                <SectionBoundary query={billingQuery} skeleton={<SkeletonRows count={1} height={68} />}>
                  {(billing) => invoice.status !== 'paid' && <PaymentMethod billing={billing} />}
                </SectionBoundary>
                <SectionLabel title={t('invoice.redemptions')} />
              </>
            }
            renderItem={({ line }) => <InvoiceLine line={line} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
