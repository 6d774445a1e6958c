import type { Invoice } from '../../services/billing';
import type { ThemeColor } from '../../themes';

export const INVOICE_COLORS: Record<Invoice['status'], ThemeColor> = {
  open: 'warning',
  declined: 'error',
  paid: 'success',
};
