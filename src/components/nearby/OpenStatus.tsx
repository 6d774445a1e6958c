import { useTranslation } from 'react-i18next';
import type { StoreSummary } from '../../services/stores';
import { formatInlineWeekday, formatMinuteOfDay, MINUTES_PER_DAY } from '../../utils/hours';
import { AppText } from '../ui';

interface OpenStatusProps {
  store: Pick<StoreSummary, 'isOpenNow' | 'localWeekday' | 'nextChangeWeekMinute'>;
  size?: number;
}

/** "Open until 22:00" or "Closed · opens Mon 09:00", in the store's time zone. Nothing without published hours. */
export function OpenStatus({
  store: { isOpenNow, localWeekday, nextChangeWeekMinute },
  size = 14,
}: OpenStatusProps) {
  const { t } = useTranslation('nearby');
  if (isOpenNow === null) return null;

  function getStatusText(): string {
    if (nextChangeWeekMinute === null) return t('hours.allDay');
    const weekday = Math.floor(nextChangeWeekMinute / MINUTES_PER_DAY) + 1;
    const minute = nextChangeWeekMinute % MINUTES_PER_DAY;
    // A closing time in the small hours still belongs to the evening before.
    const isTonight = isOpenNow && weekday === (localWeekday % 7) + 1 && minute <= 6 * 60;
    const time = formatMinuteOfDay(minute);
    const dayAndTime =
      weekday === localWeekday || isTonight ? time : `${formatInlineWeekday(weekday)} ${time}`;
    return t(isOpenNow ? 'hours.openUntil' : 'hours.closedUntil', { time: dayAndTime });
  }

  return (
    <AppText variant="label" size={size} color={isOpenNow ? 'success' : 'textMuted'}>
      {getStatusText()}
    </AppText>
  );
}
