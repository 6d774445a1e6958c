import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/dates';
import { AppText } from '../ui';

/** Says why groups are hidden, and when the snapshot was computed. */
export function InsightsNote({
  minGroupSize,
  computedAt,
}: {
  minGroupSize: number;
  computedAt: string | null;
}) {
  const { t } = useTranslation('analytics');
  const refreshText = computedAt
    ? t('insights.refreshed', { time: formatDateTime(computedAt) })
    : t('insights.pending');
  return (
    <AppText size={13} color="textMuted">
      {`${t('insights.reason', { minGroupSize })}\n${refreshText}`}
    </AppText>
  );
}
