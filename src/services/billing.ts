import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, cursorPagination, flattenPages, type Schemas } from './api';

export type Billing = Schemas['Billing'];
export type Invoice = Schemas['Invoice'];
export type InvoiceDetail = Schemas['InvoiceDetail'];

/** Charges become invoiceable, and the operator records payments, without any action in the app. */
const POLL_INTERVAL_MS = 30_000;

const billingKey = ['billing'] as const;

export function useBilling() {
  return useQuery({
    queryKey: [...billingKey, 'summary'],
    queryFn: ({ signal }) => api.get('/billing', { signal }),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data ? POLL_INTERVAL_MS : false),
  });
}

export function useInvoices() {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...billingKey, 'invoices'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/billing/invoices', { query: { cursor: pageParam }, signal }),
    select: flattenPages,
    enabled: useIsFocused(),
    staleTime: 0,
  });
}

export function useInvoice(invoiceId: string) {
  return useQuery({
    queryKey: [...billingKey, 'invoice', invoiceId],
    queryFn: ({ signal }) => api.get('/billing/invoices/{invoiceId}', { path: { invoiceId }, signal }),
    staleTime: 0,
  });
}

/** Invalidates after a failure too, because a declined payment changes the status of its invoice. */
function useBillingMutation<Result, Variables = void>(mutationFn: (variables: Variables) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: billingKey }),
  });
}

/** The mutation's variable is the processor's token, so no card number enters the mutation cache. */
export function useSaveCard() {
  return useBillingMutation((token: string) => api.post('/billing/card', { body: { token } }));
}

export function useIssueInvoices() {
  return useBillingMutation(() => api.post('/billing/invoices'));
}

export function usePayInvoice(invoiceId: string) {
  return useBillingMutation(() => api.post('/billing/invoices/{invoiceId}/pay', { path: { invoiceId } }));
}
