export const brandErrorStatuses = {
  brand_exists: 409,
} as const;
