export const catalogueErrorStatuses = {
  catalogue_full: 422,
  catalogue_currency_mismatch: 422,
  store_closed: 410,
} as const;
