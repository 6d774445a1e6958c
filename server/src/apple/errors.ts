export const appleErrorStatuses = {
  apple_token_invalid: 422,
  apple_unavailable: 503,
} as const;
