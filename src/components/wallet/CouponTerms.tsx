import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coupon } from '../../services/wallet';
import { spacing } from '../../themes';
import { formatHandle } from '../../utils/coupons';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { getRewardTerms } from '../../utils/rewards';
import { InfoLine } from '../ui';

export function CouponTerms({ coupon, isActive }: { coupon: Coupon; isActive: boolean }) {
  const { t } = useTranslation('wallet');
  const { storeNames, storeCount, senderHandle } = coupon;

  function getStoresText(): string {
    if (storeCount === 0) return t('coupon.storesClosed');
    const stores = joinDetails(storeNames);
    const unlistedCount = storeCount - storeNames.length;
    return unlistedCount > 0 ? t('coupon.moreStores', { stores, unlistedCount }) : stores;
  }

  return (
    <View style={styles.terms}>
      {isActive && (
        <InfoLine
          icon="clock-outline"
          text={t('coupon.validUntil', { time: formatDateTime(coupon.expiresAt) })}
        />
      )}
      <InfoLine icon="storefront" color={storeCount === 0 ? 'warning' : 'primary'} text={getStoresText()} />
      {getRewardTerms(coupon.reward).map((term) => (
        <InfoLine key={term} icon="file-document-outline" text={term} />
      ))}
      {coupon.reward.minimumSpend === null && (
        <InfoLine icon="file-document-outline" text={t('noMinimumSpend')} />
      )}
      {senderHandle !== null && (
        <InfoLine icon="gift-outline" text={t('giftFrom', { handle: formatHandle(senderHandle) })} />
      )}
      {coupon.isGift && isActive && <InfoLine icon="lock-outline" text={t('errors.gift_not_transferable')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.md, paddingTop: spacing.md },
});
