export const billingErrorStatuses = {
  payment_overdue: 402,
} as const;
