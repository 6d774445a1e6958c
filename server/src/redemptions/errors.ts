export const redemptionErrorStatuses = {
  wrong_store: 409,
  typed_entry_paused: 429,
  undo_window_closed: 409,
} as const;
