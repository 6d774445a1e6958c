export const listErrorStatuses = {
  list_full: 422,
} as const;
