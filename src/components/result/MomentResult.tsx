import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../services/api';
import type { Offer } from '../../services/offers';
import type { Outcome } from '../../services/plays';
import { spacing } from '../../themes';
import { formatDateTime, formatRelativeTime } from '../../utils/dates';
import { getRewardSummary } from '../../utils/rewards';
import { CouponRow } from '../coupons/CouponRow';
import { AppText, EnterView, Icon, Panel, Screen, useAnnouncement, useTiltStyle } from '../ui';
import { Confetti } from './Confetti';
import { ResultBanner } from './ResultBanner';
import { Sunburst } from './Sunburst';

const LOSS_EXPLANATIONS = {
  draw_lost: { key: 'unlucky', icon: 'dice-multiple' },
  sold_out: { key: 'soldOut', icon: 'ticket-confirmation-outline' },
  campaign_ended: { key: 'ended', icon: 'calendar-remove' },
  deadline_passed: { key: 'timeout', icon: 'timer-alert' },
  incomplete: { key: 'incomplete', icon: 'progress-close' },
  too_few_correct: { key: 'quiz', icon: 'help-rhombus' },
  target_missed: { key: 'incomplete', icon: 'gesture-tap' },
  too_fast: { key: 'tooFast', icon: 'speedometer' },
  wrong_code: { key: 'social', icon: 'lock' },
  unsolved: { key: 'incomplete', icon: 'puzzle' },
} as const satisfies Record<Schemas['LossReason'], object>;

// The coupon enters after the banner has swept in.
const DETAILS_ENTER_INDEX = 7;

interface MomentResultProps {
  offer: Offer;
  outcome: Outcome;
  actions: ReactNode;
}

export function MomentResult({
  offer,
  outcome: { result, lossReason, coupon, nextPlayAt },
  actions,
}: MomentResultProps) {
  const { t } = useTranslation('moments');
  const tiltStyle = useTiltStyle(1.5);
  const isWon = result === 'won';
  const title = t(isWon ? 'result.won' : 'result.lost');
  const loss = LOSS_EXPLANATIONS[lossReason ?? 'deadline_passed'];
  const reward = coupon?.reward ?? offer.reward;

  useAnnouncement(`${title}. ${isWon ? getRewardSummary(reward) : t(`loss.${loss.key}.title`)}`);
  useEffect(() => {
    void notificationAsync(isWon ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning);
  }, [isWon]);

  const backdrop = (
    <>
      <Sunburst color={isWon ? 'secondary' : 'surfaceRaised'} />
      {isWon && <Confetti />}
    </>
  );
  return (
    <Screen backdrop={backdrop} footer={actions} contentStyle={styles.content}>
      <ResultBanner title={title} isWon={isWon} />
      <EnterView index={DETAILS_ENTER_INDEX} style={styles.details}>
        {isWon ? (
          <>
            <View style={[styles.coupon, tiltStyle]}>
              <CouponRow
                brandName={offer.brand.name}
                reward={reward}
                format={offer.format}
                caption={
                  coupon ? t('result.validUntil', { date: formatDateTime(coupon.expiresAt) }) : undefined
                }
              />
            </View>
            <View style={styles.confirmation}>
              <Icon name={coupon ? 'check-circle' : 'eye'} color="success" />
              <AppText size={16} color="success" style={styles.shrink}>
                {t(coupon ? 'result.addedToWallet' : 'previewBadge')}
              </AppText>
            </View>
          </>
        ) : (
          <Panel accent="outline" style={styles.loss}>
            <Icon name={loss.icon} size={40} color="primary" />
            <View style={styles.shrink}>
              <AppText variant="label" color="textMuted" numberOfLines={1}>
                {offer.brand.name}
              </AppText>
              <AppText variant="heading">{t(`loss.${loss.key}.title`)}</AppText>
              <AppText color="textMuted">{t(`loss.${loss.key}.message`)}</AppText>
            </View>
          </Panel>
        )}
        {nextPlayAt ? (
          <AppText color="textMuted" align="center">
            {t('result.nextPlay', { time: formatRelativeTime(nextPlayAt) })}
          </AppText>
        ) : null}
      </EnterView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  details: { gap: spacing.sm },
  coupon: { marginBottom: spacing.md },
  confirmation: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  loss: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.sm },
  shrink: { flexShrink: 1 },
});
