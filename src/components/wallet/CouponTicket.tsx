import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import type { Coupon, CouponStatus, PastCouponStatus } from '../../services/wallet';
import { formatStyles, spacing } from '../../themes';
import { formatCouponCode, formatHandle } from '../../utils/coupons';
import { formatDateTime, formatRecentTime } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { getRewardSubject } from '../../utils/rewards';
import { RewardValue } from '../rewards/RewardValue';
import { AppText, EnterView, Icon, Shape, useAnnouncement, useTiltStyle } from '../ui';
import { CouponQrCode } from './CouponQrCode';

const STAMP_STYLES = {
  redeemed: { icon: 'check-decagram', color: 'success' },
  expired: { icon: 'clock-alert-outline', color: 'warning' },
  'transferred-out': { icon: 'gift', color: 'primary' },
} as const;

function CouponCodes({ coupon }: { coupon: Coupon }) {
  const { t } = useTranslation('wallet');
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompactHeight();
  return (
    <View style={[styles.codes, isCompact && styles.compactCodes]}>
      <CouponQrCode
        payload={coupon.qrPayload}
        size={Math.round(Math.min(240, width * 0.62, height * 0.32))}
      />
      <Svg width="100%" height={2}>
        <Line
          x1="0"
          x2="100%"
          y1="1"
          y2="1"
          stroke={colors.textMuted}
          strokeWidth={2}
          strokeDasharray="5 4"
        />
      </Svg>
      <AppText
        variant="numeral"
        size={isCompact ? 48 : 64}
        color="textOnAccent"
        align="center"
        aria-label={[...coupon.code6].join(' ')}
        style={styles.digits}
      >
        {formatCouponCode(coupon.code6)}
      </AppText>
      <AppText size={14} color="textOnAccent" align="center">
        {t('coupon.showAtCounter')}
      </AppText>
    </View>
  );
}

function StatusStamp({ coupon, status }: { coupon: Coupon; status: PastCouponStatus }) {
  const { t } = useTranslation('wallet');
  const { icon, color } = STAMP_STYLES[status];
  const { redeemedAt, redeemedStoreName, recipientHandle } = coupon;
  const title = t(`status.${status}`);
  useAnnouncement(title);

  function getDetail(): string {
    if (status === 'expired') return formatDateTime(coupon.expiresAt);
    if (redeemedAt) return joinDetails([formatRecentTime(redeemedAt), redeemedStoreName]);
    return recipientHandle ? t('sentTo', { recipient: formatHandle(recipientHandle) }) : '';
  }

  return (
    <EnterView style={styles.stamp}>
      <Icon name={icon} size={88} color={color} />
      <Shape fill={color} shadow="background" edgeSize={14} style={[styles.stampBanner, useTiltStyle(-4)]}>
        <AppText role="heading" variant="title" size={32} color="textOnAccent" align="center" shrinksToFit>
          {title}
        </AppText>
      </Shape>
      <AppText size={16} align="center">
        {getDetail()}
      </AppText>
    </EnterView>
  );
}

/** Shows the codes only while `status` is active, so that a cashier is never handed a dead code. */
export function CouponTicket({ coupon, status }: { coupon: Coupon; status: CouponStatus }) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWidth();
  const isActive = status === 'active';
  const backgroundColor = isActive ? formatStyles[coupon.format].color : colors.surfaceRaised;
  const textColor = isActive ? 'textOnAccent' : 'text';
  return (
    <Shape kind="cut" fill={isActive ? 'paper' : 'surface'} shadow="secondary" shadowOffset={7}>
      <View style={[styles.header, { backgroundColor }]}>
        <View style={styles.subject}>
          <AppText variant="label" color={textColor}>
            {coupon.brand.name}
          </AppText>
          <AppText role="heading" variant="title" size={isNarrow ? 21 : 25} color={textColor}>
            {getRewardSubject(coupon.reward)}
          </AppText>
        </View>
        <RewardValue reward={coupon.reward} color={textColor} size={58} maxWidth={isNarrow ? 92 : 116} />
      </View>
      {isActive ? <CouponCodes coupon={coupon} /> : <StatusStamp coupon={coupon} status={status} />}
    </Shape>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  subject: { flex: 1, gap: 2 },
  codes: { alignItems: 'center', padding: spacing.screen, paddingTop: spacing.sm },
  compactCodes: { paddingTop: 0, paddingBottom: spacing.md },
  digits: { letterSpacing: 4, marginTop: spacing.sm },
  stamp: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  stampBanner: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
});
