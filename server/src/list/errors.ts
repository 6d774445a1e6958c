export const listErrorStatuses = {
  list_item_not_found: 404,
} as const;
