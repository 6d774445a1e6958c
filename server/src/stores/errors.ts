export const storeErrorStatuses = {
  store_limit_reached: 422,
} as const;
