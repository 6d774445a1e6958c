import { accountErrorStatuses } from '../accounts/errors.js';
import { appleErrorStatuses } from '../apple/errors.js';
import { authErrorStatuses } from '../auth/errors.js';
import { billingErrorStatuses } from '../billing/errors.js';
import { brandErrorStatuses } from '../brands/errors.js';
import { campaignErrorStatuses } from '../campaigns/errors.js';
import { catalogueErrorStatuses } from '../catalogue/errors.js';
import { couponErrorStatuses } from '../coupons/errors.js';
import { draftingErrorStatuses } from '../drafting/errors.js';
import { listErrorStatuses } from '../list/errors.js';
import { mediaErrorStatuses } from '../media/errors.js';
import { menuImportErrorStatuses } from '../menu-import/errors.js';
import { playErrorStatuses } from '../plays/errors.js';
import { redemptionErrorStatuses } from '../redemptions/errors.js';
import { staffErrorStatuses } from '../staff/errors.js';
import { storeErrorStatuses } from '../stores/errors.js';

/** The HTTP status of every error code. The app has a message for each code. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  body_too_large: 413,
  validation_failed: 422,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
  ...accountErrorStatuses,
  ...appleErrorStatuses,
  ...authErrorStatuses,
  ...billingErrorStatuses,
  ...brandErrorStatuses,
  ...campaignErrorStatuses,
  ...catalogueErrorStatuses,
  ...couponErrorStatuses,
  ...draftingErrorStatuses,
  ...listErrorStatuses,
  ...mediaErrorStatuses,
  ...menuImportErrorStatuses,
  ...playErrorStatuses,
  ...redemptionErrorStatuses,
  ...staffErrorStatuses,
  ...storeErrorStatuses,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const ERROR_CODES = Object.keys(ERROR_STATUSES) as ErrorCode[];
