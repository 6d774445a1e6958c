import { InvoiceScreen } from '../../screens/billing/InvoiceScreen';
import { PaymentCardScreen } from '../../screens/billing/PaymentCardScreen';
import { Stack } from '../stack';

export type BillingRoutes = {
  Invoice: { invoiceId: string };
  PaymentCard: undefined;
};

export const billingScreens = (
  <Stack.Group>
    <Stack.Screen name="Invoice" component={InvoiceScreen} />
    <Stack.Screen name="PaymentCard" component={PaymentCardScreen} />
  </Stack.Group>
);
