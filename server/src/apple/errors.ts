export const appleErrorStatuses = {
  apple_token_invalid: 422,
} as const;
