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
  const reason = t('insights.reason', { minGroupSize });
  return (
    <>
      {!computedAt && <AppText color="textMuted">{t('insights.pending')}</AppText>}
      <AppText size={13} color="textMuted">
        {computedAt ? `${reason}\n${t('insights.refreshed', { time: formatDateTime(computedAt) })}` : reason}
      </AppText>
    </>
  );
}
