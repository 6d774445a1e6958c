export const catalogueErrorStatuses = {
  catalogue_full: 422,
} as const;
