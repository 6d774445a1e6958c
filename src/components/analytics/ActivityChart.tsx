import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Analytics } from '../../services/analytics';
import { spacing } from '../../themes';
import { formatDayAndMonth } from '../../utils/dates';
import { AppText, IconButton } from '../ui';
import { DayValues, RedemptionRate } from './ChartHeadline';
import { DailyBars } from './DailyBars';
import { DailyTable } from './DailyTable';
import type { SeriesPair } from './series';
import { SeriesLegend } from './SeriesLegend';

export function ActivityChart({ analytics }: { analytics: Analytics }) {
  const { t } = useTranslation('analytics');
  const [pair, setPair] = useState<SeriesPair>('coupons');
  const [selectedDay, setSelectedDay] = useState<string>();
  const [isTableVisible, setIsTableVisible] = useState(false);
  const { days, totals, redemptionRate } = analytics;
  const selectedCounts = days.find(({ day }) => day === selectedDay);
  const [firstDay, lastDay] = [days[0], days.at(-1)].map((counts) => counts && formatDayAndMonth(counts.day));
  return (
    <View style={styles.chart}>
      {selectedCounts ? <DayValues counts={selectedCounts} /> : <RedemptionRate rate={redemptionRate} />}
      <DailyBars
        days={days}
        pair={pair}
        label={`${t('chart.summary', { firstDay, lastDay })} ${t('chart.counts', totals)}`}
        selectedDay={selectedCounts?.day}
        onSelectDay={setSelectedDay}
      />
      <View aria-hidden style={styles.axis}>
        {[firstDay, t(selectedCounts ? 'chart.deselectHint' : 'chart.selectHint'), lastDay].map(
          (text, index) => (
            <AppText
              key={index}
              variant="label"
              size={12}
              color="textMuted"
              align="center"
              style={index === 1 && styles.hint}
            >
              {text}
            </AppText>
          ),
        )}
      </View>
      <View style={styles.controls}>
        <SeriesLegend value={pair} onChange={setPair} />
        <IconButton
          icon="table"
          variant={isTableVisible ? 'primary' : 'secondary'}
          label={t(isTableVisible ? 'chart.hideTable' : 'chart.showTable')}
          onPress={() => setIsTableVisible(!isTableVisible)}
        />
      </View>
      {isTableVisible && <DailyTable days={days} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  axis: { flexDirection: 'row', gap: spacing.sm },
  hint: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
