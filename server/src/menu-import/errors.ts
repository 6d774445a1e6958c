export const menuImportErrorStatuses = {
  extraction_failed: 422,
} as const;
