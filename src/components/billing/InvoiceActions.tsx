import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { useDevice } from '../../context/DeviceContext';
import { getErrorMessage } from '../../services/api';
import { usePayInvoice, type Billing, type InvoiceDetail } from '../../services/billing';
import { useBrand } from '../../services/partner';
import { spacing } from '../../themes';
import { createInvoiceHtml } from '../../utils/invoiceHtml';
import { Banner, Button, IconButton } from '../ui';

export function InvoiceActions({ invoice, billing }: { invoice: InvoiceDetail; billing: Billing }) {
  const { t } = useTranslation('billing');
  const { documents } = useDevice();
  const brand = useBrand();
  const payInvoice = usePayInvoice(invoice.id);
  const shareInvoice = useMutation({
    mutationFn: () =>
      documents.shareHtmlAsPdf({
        html: createInvoiceHtml(invoice, billing, brand.name),
        fileName: `Perkade-${invoice.number}.pdf`,
      }),
    onError: () => toast.error(t('invoice.shareFailed')),
  });
  const shareProps = {
    icon: 'share-variant',
    label: t('invoice.share'),
    onPress: () => shareInvoice.mutate(),
  } as const;

  if (invoice.status === 'paid' || !billing.card || !billing.acceptsCards) {
    return <Button {...shareProps} isLoading={shareInvoice.isPending} />;
  }

  const isDeclined = invoice.status === 'declined';
  const errorMessage = payInvoice.error ? getErrorMessage(payInvoice.error) : t('errors.payment_declined');
  return (
    <>
      {(isDeclined || payInvoice.isError) && !payInvoice.isPending && (
        <Banner color="error" icon="credit-card-off" message={errorMessage} />
      )}
      <View style={styles.actions}>
        <IconButton {...shareProps} disabled={shareInvoice.isPending} />
        <Button
          icon="credit-card"
          label={t(isDeclined ? 'invoice.retry' : 'invoice.pay')}
          isLoading={payInvoice.isPending}
          onPress={() => payInvoice.mutate(undefined, { onSuccess: () => toast.success(t('invoice.paid')) })}
          style={styles.pay}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pay: { flex: 1 },
});
