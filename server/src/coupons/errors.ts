export const couponErrorStatuses = {
  coupon_not_found: 404,
  already_redeemed: 409,
  expired: 409,
  transferred: 409,
  gift_not_transferable: 409,
  recipient_not_found: 404,
  recipient_is_holder: 422,
  coupon_codes_exhausted: 503,
} as const;
