export const billingErrorStatuses = {
  payment_overdue: 402,
  card_declined: 402,
  payment_declined: 402,
  card_required: 409,
  card_payments_disabled: 409,
  processor_unavailable: 503,
} as const;
