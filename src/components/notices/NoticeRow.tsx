import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Notice } from '../../services/notices';
import { spacing } from '../../themes';
import { formatRecentTime } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { getNoticeTitle } from '../../utils/notices';
import { getRewardSummary } from '../../utils/rewards';
import { AppText, Badge, Icon, Panel } from '../ui';

const KIND_STYLES = {
  gift: { icon: 'gift', color: 'primary' },
  redemption: { icon: 'check-decagram', color: 'success' },
  redemption_undone: { icon: 'undo-variant', color: 'warning' },
  coupon_moved: { icon: 'store-marker', color: 'warning' },
} as const;

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }) {
  const { t } = useTranslation('notices');
  const { kind, brandName, reward, createdAt, isRead } = notice;
  const { icon, color } = KIND_STYLES[kind];
  return (
    <Panel accent={isRead ? 'surfaceRaised' : color} onPress={onPress} style={styles.panel}>
      <View style={styles.status}>
        <Icon name={icon} size={22} color={color} />
        <AppText variant="label" color="textMuted" style={styles.time}>
          {formatRecentTime(createdAt)}
        </AppText>
        {isRead ? <Icon name="chevron-right" color="textMuted" /> : <Badge label={t('new')} color={color} />}
      </View>
      <AppText variant="heading" size={21}>
        {getNoticeTitle(notice)}
      </AppText>
      <AppText size={13} color="textMuted">
        {/* The title of a gift names its sender in place of the brand. */}
        {joinDetails([kind === 'gift' && brandName, getRewardSummary(reward)])}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flex: 1 },
});
