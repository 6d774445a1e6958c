import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Button,
  EmptyState,
  Panel,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../components/ui';
import { CouponTerms } from '../../components/wallet/CouponTerms';
import { CouponTicket } from '../../components/wallet/CouponTicket';
import { useAppMode } from '../../context/AppModeContext';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMaximumBrightness } from '../../hooks/useMaximumBrightness';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';
import { isApiError } from '../../services/api';
import { useCoupon } from '../../services/wallet';
import { spacing } from '../../themes';
import { getCouponStatus } from '../../utils/coupons';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

const skeleton = (
  <>
    <Panel style={{ alignItems: 'center', gap: spacing.lg }}>
      <Skeleton height={56} />
      <Skeleton kind="cut" width={200} height={200} />
      <Skeleton width={200} height={56} />
    </Panel>
    <Skeleton width="60%" height={20} />
    <Skeleton width="45%" height={20} />
  </>
);

export function CouponScreen({ route, navigation }: ScreenProps<'Coupon'>) {
  const { t } = useTranslation(['wallet', 'common']);
  const { couponId } = route.params;
  const { mode } = useAppMode();
  const isCompact = useIsCompactHeight();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const query = useCoupon(couponId, { isPolling: isFocused && isOnline });
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const isMissing = isApiError(query.error, 'coupon_not_found', 'validation_failed');
  const coupon = isMissing ? undefined : query.data;
  const status = coupon && getCouponStatus(coupon, now);
  const isActive = status === 'active';
  useMaximumBrightness(isActive && isFocused);

  const offlineBadge = isActive && (
    <View>
      <Badge icon="check" color="success" label={t('coupon.worksOffline')} />
    </View>
  );
  const buttonProps = { variant: 'secondary', size: isCompact ? 'small' : undefined } as const;
  const transferButton = isActive && !coupon?.isGift && (
    <Button
      {...buttonProps}
      icon="gift-outline"
      label={t('transfer.title')}
      onPress={() => navigation.navigate('CouponTransfer', { couponId })}
    />
  );
  // A reminder opens this screen in Partner mode too, which has no feed.
  const findOffersButton = coupon && !isActive && mode === 'buyer' && (
    <Button
      {...buttonProps}
      icon="lightning-bolt"
      label={t('empty.findOffers')}
      onPress={() => navigation.popTo('BuyerTabs', { screen: 'Feed' })}
    />
  );
  const button = transferButton || findOffersButton;

  // On a short phone a footer would cover the terms, so the button replaces the badge in the header.
  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} trailing={(isCompact && button) || offlineBadge} />}
      footer={!isCompact && button}
    >
      {isMissing && (
        <EmptyState
          icon="ticket-outline"
          title={t('coupon.missingTitle')}
          message={t('coupon.missingMessage')}
          action={{ label: t('common:back'), onPress: navigation.goBack }}
        />
      )}
      {/* A stored coupon is valid as it is, so a failed poll shows no banner that would move the QR code. */}
      {coupon && status && (
        <>
          <CouponTicket coupon={coupon} status={status} />
          <CouponTerms coupon={coupon} isActive={isActive} />
        </>
      )}
      {!isMissing && !coupon && (
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => null}
        </QueryBoundary>
      )}
    </Screen>
  );
}
