import { i18n } from '../i18n';
import { getErrorMessage, isApiError, type Schemas } from '../services/api';
import { formatDateTime, formatRecentTime, formatRelativeTime } from './dates';

const MAX_LISTED_STORE_COUNT = 10;

const t = i18n.getFixedT(null, 'counter');

interface RefusalDescription {
  title: string;
  detail: string;
  /** The stores that accept the coupon, listed below `detail`. */
  storeNames?: string[];
}

function truncateStoreNames(storeNames: string[]): string[] {
  if (storeNames.length <= MAX_LISTED_STORE_COUNT) return storeNames;
  return [...storeNames.slice(0, MAX_LISTED_STORE_COUNT), '…'];
}

/** Why a code was not accepted, with the time, the store or the valid stores that the server gave. */
export function describeRefusal(error: unknown): RefusalDescription {
  const problem = isApiError(error) ? (error.problem as Schemas['Problem']) : undefined;
  const { redeemedAt, storeName, expiresAt, validStoreNames = [], retryAfterSec = 0 } = problem ?? {};
  switch (problem?.code) {
    case 'already_redeemed':
      return {
        title: t('refusals.alreadyRedeemed'),
        detail: redeemedAt
          ? t('refusals.alreadyRedeemedDetail', { time: formatRecentTime(redeemedAt), store: storeName })
          : '',
      };
    case 'expired':
      return {
        title: t('refusals.expired'),
        detail: expiresAt ? t('refusals.expiredDetail', { time: formatDateTime(expiresAt) }) : '',
      };
    case 'transferred':
      return { title: t('refusals.transferred'), detail: t('refusals.transferredDetail') };
    case 'wrong_store':
      return {
        title: t('refusals.wrongStore'),
        detail:
          validStoreNames.length > 0 ? t('refusals.wrongStoreDetail') : i18n.t('wallet:coupon.storesClosed'),
        storeNames: truncateStoreNames(validStoreNames),
      };
    case 'coupon_not_found':
    case 'validation_failed':
      return { title: t('refusals.unknown'), detail: t('refusals.unknownDetail') };
    case 'typed_entry_paused':
      return {
        title: t('refusals.paused'),
        detail: t('refusals.pausedDetail', { time: formatRelativeTime(Date.now() + retryAfterSec * 1000) }),
      };
    case 'forbidden':
      return { title: t('removed.title'), detail: t('refusals.forbiddenDetail') };
    default:
      return { title: t('refusals.notChecked'), detail: getErrorMessage(error) };
  }
}
