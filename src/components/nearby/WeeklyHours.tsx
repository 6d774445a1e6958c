import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StoreDetail } from '../../services/stores';
import { spacing } from '../../themes';
import { joinDetails } from '../../utils/details';
import {
  formatInlineWeekday,
  formatMinuteOfDay,
  formatWeekday,
  groupWeekdays,
  type OpeningRange,
} from '../../utils/hours';
import { AppText, InfoLine, Panel } from '../ui';
import { OpenStatus } from './OpenStatus';

export function WeeklyHours({ store }: { store: StoreDetail }) {
  const { t } = useTranslation('nearby');
  if (store.hours.length === 0) return <InfoLine icon="clock-outline" text={t('hours.none')} />;

  function formatRange({ opensAtMinute, closesAtMinute }: OpeningRange): string {
    if (opensAtMinute === 0 && closesAtMinute === 0) return t('hours.allDay');
    return joinDetails([opensAtMinute, closesAtMinute].map(formatMinuteOfDay), ' – ');
  }

  return (
    <Panel accent={store.isOpenNow ? 'success' : 'outline'} style={styles.panel}>
      <OpenStatus store={store} size={18} />
      {groupWeekdays(store.hours).map(({ firstWeekday, lastWeekday, ranges }) => {
        const isToday = store.localWeekday >= firstWeekday && store.localWeekday <= lastWeekday;
        const textProps = isToday ? ({ variant: 'bodyBold' } as const) : { color: 'textMuted' };
        return (
          <View key={firstWeekday} accessible style={styles.row}>
            <AppText {...textProps} style={styles.days}>
              {firstWeekday === lastWeekday
                ? formatWeekday(firstWeekday, 'long')
                : `${formatInlineWeekday(firstWeekday)} – ${formatInlineWeekday(lastWeekday)}`}
            </AppText>
            <AppText {...textProps} align="end">
              {ranges.map(formatRange).join('\n') || t('hours.closed')}
            </AppText>
          </View>
        );
      })}
      {store.timeZone !== Intl.DateTimeFormat().resolvedOptions().timeZone && (
        <AppText size={12} color="textMuted">
          {t('hours.timeZone')}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  days: { flex: 1 },
});
