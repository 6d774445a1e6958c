export const playErrorStatuses = {
  cooldown_active: 409,
  campaign_not_live: 409,
  wrong_code: 422,
} as const;
