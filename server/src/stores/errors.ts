export const storeErrorStatuses = {
  store_limit_reached: 422,
  store_currency_locked: 409,
  last_store: 409,
  store_has_coupons: 409,
} as const;
