export const staffErrorStatuses = {
  staff_limit_reached: 422,
} as const;
