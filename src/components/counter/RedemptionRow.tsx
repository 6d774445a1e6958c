import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import type { Redemption } from '../../services/redemptions';
import { spacing, type ThemeColor } from '../../themes';
import { formatCouponCode } from '../../utils/coupons';
import { formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { getRewardSummary } from '../../utils/rewards';
import { AppText, Badge, Button, Panel } from '../ui';

const UNDO_CHECK_INTERVAL_MS = 5000;

interface RedemptionRowProps {
  redemption: Redemption;
  fill?: ThemeColor;
  onUndo: (redemption: Redemption) => void;
}

function UndoButton({ redemption, onUndo }: RedemptionRowProps) {
  const { t } = useTranslation('counter');
  if (useNow(UNDO_CHECK_INTERVAL_MS) > Date.parse(redemption.undoableUntil)) return null;
  return <Button variant="ghost" size="small" label={t('undo.action')} onPress={() => onUndo(redemption)} />;
}

export function RedemptionRow({ redemption, fill, onUndo }: RedemptionRowProps) {
  const { t } = useTranslation('counter');
  const { code6, reward, redeemedAt, undoneAt } = redemption;
  return (
    <Panel accent={undoneAt ? 'outline' : 'success'} fill={fill} style={styles.row}>
      <View style={styles.details}>
        <AppText variant="label" size={14} color="textMuted">
          {joinDetails([formatTime(redeemedAt), formatCouponCode(code6)])}
        </AppText>
        <AppText variant="heading" size={21} color={undoneAt ? 'textMuted' : 'text'} numberOfLines={2}>
          {getRewardSummary(reward)}
        </AppText>
        {undoneAt !== null && (
          <Badge
            icon="undo-variant"
            color="warning"
            label={t('undo.undoneAt', { time: formatTime(undoneAt) })}
          />
        )}
      </View>
      {undoneAt === null && <UndoButton redemption={redemption} onUndo={onUndo} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md, paddingEnd: spacing.xs },
  details: { flex: 1, gap: 2 },
});
