import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { getErrorMessage } from '../../services/api';
import { useIssueInvoices, type Billing } from '../../services/billing';
import { AppText, Button, FieldError } from '../ui';

/** Invoices the unpaid fees before the month ends. `onIssued` is called when that creates exactly one invoice. */
export function InvoiceNowButton({
  billing,
  onIssued,
}: {
  billing: Billing;
  onIssued: (invoiceId: string) => void;
}) {
  const { t } = useTranslation('billing');
  const issueInvoices = useIssueInvoices();
  if (billing.balances.every(({ billableRedemptionCount }) => billableRedemptionCount === 0)) return null;

  function showInvoices({ items: [invoice, ...otherInvoices] }: { items: { id: string }[] }) {
    if (!invoice) toast.info(t('invoiceNow.nothing'));
    else if (otherInvoices.length > 0) toast.success(t('invoiceNow.issued'));
    else onIssued(invoice.id);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="receipt-text-plus"
        label={t('invoiceNow.action')}
        disabled={!billing.canInvoiceNow}
        isLoading={issueInvoices.isPending}
        onPress={() => issueInvoices.mutate(undefined, { onSuccess: showInvoices })}
      />
      <FieldError message={issueInvoices.error ? getErrorMessage(issueInvoices.error) : undefined} />
      <AppText size={13} color="textMuted">
        {`${t(billing.canInvoiceNow ? 'invoiceNow.hint' : 'invoiceNow.nothing')}\n${t('invoiceNow.delay')}`}
      </AppText>
    </>
  );
}
