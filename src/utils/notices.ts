import { i18n } from '../i18n';
import type { Schemas } from '../services/api';
import { formatHandle } from './coupons';

export function getNoticeTitle({ kind, senderHandle, brandName }: Schemas['Notice']): string {
  if (senderHandle) return i18n.t('notices:giftFrom', { handle: formatHandle(senderHandle) });
  return i18n.t(`notices:kinds.${kind}`, { brand: brandName });
}
