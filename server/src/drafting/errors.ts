export const draftingErrorStatuses = {
  draft_failed: 502,
} as const;
