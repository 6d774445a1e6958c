import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coupon } from '../../services/wallet';
import { formatHandle, getCouponStatus } from '../../utils/coupons';
import { formatDate, formatRelativeTime } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { CouponRow } from '../coupons/CouponRow';
import { PagedList } from '../ui';

const EXPIRY_WARNING_MS = 24 * 60 * 60 * 1000;

function WalletRow({ coupon, now }: { coupon: Coupon; now: number }) {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { brand, expiresAt, redeemedAt, senderHandle, recipientHandle } = coupon;
  const status = getCouponStatus(coupon, now);
  const isExpiring = status === 'active' && Date.parse(expiresAt) - now < EXPIRY_WARNING_MS;

  function getCaption(): string {
    if (status === 'active') return t('row.until', { date: formatDate(expiresAt) });
    if (status === 'expired') return t('row.expired', { date: formatDate(expiresAt) });
    if (redeemedAt) return t('row.redeemed', { date: formatDate(redeemedAt) });
    return recipientHandle
      ? t('sentTo', { recipient: formatHandle(recipientHandle) })
      : t(`status.${status}`);
  }

  const giftLabel = senderHandle && t('giftFrom', { handle: formatHandle(senderHandle) });
  return (
    <CouponRow
      brandName={joinDetails([brand.name, giftLabel])}
      reward={coupon.reward}
      format={coupon.format}
      caption={getCaption()}
      badge={
        isExpiring
          ? { icon: 'clock-outline', label: t('row.expiring', { time: formatRelativeTime(expiresAt, now) }) }
          : undefined
      }
      isInactive={status !== 'active'}
      onPress={() => navigation.navigate('Coupon', { couponId: coupon.id })}
    />
  );
}

type ListProps = Pick<ComponentProps<typeof PagedList>, 'query' | 'empty' | 'footer'>;

export function CouponList({ coupons, now, ...listProps }: ListProps & { coupons: Coupon[]; now: number }) {
  return (
    <PagedList
      {...listProps}
      items={coupons}
      extraData={now}
      getKey={({ id }) => id}
      renderItem={(coupon) => <WalletRow coupon={coupon} now={now} />}
    />
  );
}
