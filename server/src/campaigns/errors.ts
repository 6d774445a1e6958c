export const campaignErrorStatuses = {
  campaign_state_conflict: 409,
  campaign_removed: 409,
} as const;
