export const authErrorStatuses = {
  email_code_wrong: 422,
  email_code_expired: 422,
} as const;
