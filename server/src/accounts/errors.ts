export const accountErrorStatuses = {
  unpaid_charges: 409,
} as const;
