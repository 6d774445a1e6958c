import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { isApiError, isConnectionError } from '../../services/api';
import { isRefusal, type Redemption } from '../../services/redemptions';
import { estimateTextWidth, spacing, type IconName } from '../../themes';
import { formatCouponCode } from '../../utils/coupons';
import { formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { describeRefusal } from '../../utils/refusals';
import {
  AppText,
  Button,
  EnterView,
  Icon,
  Shape,
  useAnnouncement,
  useBottomClearance,
  useTiltStyle,
} from '../ui';
import { RewardInstruction } from './RewardInstruction';

/** The redemption and its Undo button stay on the scanner afterwards. */
const REDEEMED_DISPLAY_MS = 6000;
/** The screen's margins and the banner's padding, on both sides. */
const TITLE_INSET = 2 * (spacing.screen + spacing.xl);

interface OverlayProps {
  color: 'success' | 'error' | 'warning';
  icon: IconName;
  title: string;
  detail: string;
  storeNames?: string[];
  action?: { label: string; icon: IconName; onPress: () => void };
  onClose: () => void;
  children?: ReactNode;
}

/** Not a modal, so that the camera below keeps running and the next coupon can be scanned at once. */
function Overlay({ color, icon, title, detail, storeNames = [], action, onClose, children }: OverlayProps) {
  const { t } = useTranslation('counter');
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const padding = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomClearance() };
  const isCompact = useIsCompactHeight();
  const longestWordWidth = Math.max(...title.split(' ').map(estimateTextWidth));
  const titleSize = Math.min(56, height * 0.07, (width - TITLE_INSET) / longestWordWidth);
  const detailLines = [detail, ...storeNames];
  useAnnouncement(`${title}. ${detailLines.join('\n')}`);
  useHardwareBack(onClose);

  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, padding, { backgroundColor: colors[color] }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <EnterView style={styles.outcome}>
          <Icon name={icon} size={isCompact ? 56 : 136} color="textOnAccent" />
          <Shape
            fill="background"
            shadow="paper"
            shadowOffset={6}
            edgeSize={18}
            style={[styles.banner, useTiltStyle(-4)]}
          >
            <AppText role="heading" variant="title" size={titleSize} color={color} align="center">
              {title}
            </AppText>
          </Shape>
          <View>
            {/* One text per line, so that each store name gets the font of its own script. */}
            {detailLines.map((line, index) => (
              <AppText key={index} variant="bodyBold" size={19} color="textOnAccent" align="center">
                {line}
              </AppText>
            ))}
          </View>
        </EnterView>
        {children}
      </ScrollView>
      <View style={styles.actions}>
        {action && <Button variant="secondary" size="small" {...action} />}
        <Button variant="secondary" icon="qrcode-scan" label={t('next')} onPress={onClose} />
      </View>
    </View>
  );
}

export function RedeemedOverlay({ redemption, onClose }: { redemption: Redemption; onClose: () => void }) {
  const { t } = useTranslation('counter');
  useEffect(() => {
    const timer = setTimeout(onClose, REDEEMED_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [onClose]);
  const detail = joinDetails([formatCouponCode(redemption.code6), formatTime(redemption.redeemedAt)]);
  return (
    <Overlay color="success" icon="check-decagram" title={t('redeemed')} detail={detail} onClose={onClose}>
      <RewardInstruction reward={redemption.reward} isOnAccent />
    </Overlay>
  );
}

interface FailureOverlayProps {
  error: unknown;
  onRetry: () => void;
  /** Present when the code was typed. */
  onCorrect?: () => void;
  onClose: () => void;
}

/** Red is the server's refusal. Amber means that the coupon could not be checked and may well be valid. */
export function FailureOverlay({ error, onRetry, onCorrect, onClose }: FailureOverlayProps) {
  const { t } = useTranslation(['counter', 'common']);
  const props = { ...describeRefusal(error), onClose };
  if (!isRefusal(error)) {
    const action = { label: t('common:retry'), icon: 'refresh', onPress: onRetry } as const;
    const icon = isConnectionError(error) ? 'wifi-off' : 'alert-rhombus';
    return <Overlay {...props} color="warning" icon={icon} action={action} />;
  }
  const canCorrect = onCorrect && isApiError(error, 'coupon_not_found');
  const action = canCorrect
    ? ({ label: t('correctCode'), icon: 'dialpad', onPress: onCorrect } as const)
    : undefined;
  return <Overlay {...props} color="error" icon="close-octagon" action={action} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.screen },
  outcome: { alignItems: 'center', gap: spacing.screen },
  banner: {
    alignSelf: 'stretch',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    marginBottom: spacing.xs,
  },
  actions: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, gap: spacing.md },
});
