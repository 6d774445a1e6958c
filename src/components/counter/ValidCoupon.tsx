import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { getErrorMessage, isApiError } from '../../services/api';
import type { CounterCoupon } from '../../services/redemptions';
import { spacing } from '../../themes';
import { formatCouponCode } from '../../utils/coupons';
import { getRewardSummary } from '../../utils/rewards';
import { AppText, Badge, Banner, Button, IconButton, useAnnouncement } from '../ui';
import { RewardInstruction } from './RewardInstruction';

interface ValidCouponProps {
  coupon: CounterCoupon;
  confirmError: unknown;
  isConfirming: boolean;
  isRetrying: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ValidCoupon({
  coupon,
  confirmError,
  isConfirming,
  isRetrying,
  onConfirm,
  onCancel,
}: ValidCouponProps) {
  const { t } = useTranslation(['counter', 'common']);
  const isUnconfirmed = confirmError !== undefined && !isConfirming;
  // Two long labels would take two rows and push the terms out of view.
  const isCompact = useIsCompactHeight();
  const cancel = { label: t('common:cancel'), disabled: isConfirming, onPress: onCancel };
  useAnnouncement(`${t('validHere')}. ${getRewardSummary(coupon.reward)}`);
  return (
    <>
      <View style={styles.status}>
        <View style={styles.badge}>
          <Badge icon="check" color="success" label={t('validHere')} />
        </View>
        <AppText variant="numeral" size={28} color="textMuted">
          {formatCouponCode(coupon.code6)}
        </AppText>
      </View>
      <ScrollView contentContainerStyle={styles.reward}>
        <RewardInstruction reward={coupon.reward} />
      </ScrollView>
      {isRetrying && <Banner icon="timer-sand" message={t('retrying')} />}
      {isUnconfirmed && (
        <Banner
          message={isApiError(confirmError, 'offline') ? getErrorMessage(confirmError) : t('unconfirmed')}
        />
      )}
      <View style={styles.actions}>
        {isCompact ? (
          <IconButton icon="close" {...cancel} />
        ) : (
          <Button variant="secondary" {...cancel} style={styles.cancel} />
        )}
        <Button
          icon={isUnconfirmed ? 'refresh' : 'check-bold'}
          label={isUnconfirmed ? t('common:retry') : t('confirm')}
          isLoading={isConfirming}
          onPress={onConfirm}
          style={styles.confirm}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: { flex: 1 },
  reward: { paddingBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  cancel: { flexGrow: 1 },
  confirm: { flexGrow: 3 },
});
