import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Analytics } from '../../services/analytics';
import { formatNumber } from '../../utils/numbers';
import { AppText, SectionLabel, Skeleton } from '../ui';
import { ActivityChart } from './ActivityChart';
import { BarRow } from './BarRow';
import { CHART_HEIGHT } from './DailyBars';
import { SERIES_NAMES } from './series';

/** The live part of both analytics screens: the rate, the chart, the funnel and the stores. */
export function ActivityReport({ analytics }: { analytics: Analytics }) {
  const { t } = useTranslation('analytics');
  const { totals, stores } = analytics;
  const maxTotal = Math.max(...SERIES_NAMES.map((name) => totals[name]));
  return (
    <>
      <ActivityChart analytics={analytics} />
      <SectionLabel title={t('funnel')} />
      <View>
        {SERIES_NAMES.map((name) => (
          <BarRow
            key={name}
            testID={`funnel-${name}`}
            label={t(`series.${name}`)}
            fraction={totals[name] / maxTotal}
            valueText={formatNumber(totals[name])}
          />
        ))}
      </View>
      <SectionLabel title={t('stores.title')} />
      <View>
        {stores.length === 0 && <AppText color="textMuted">{t('stores.empty')}</AppText>}
        {stores.map(({ id, name, redemptionCount }) => (
          <BarRow
            key={id}
            hasLongLabel
            label={name}
            fraction={redemptionCount / totals.redemptionCount}
            valueText={formatNumber(redemptionCount)}
          />
        ))}
      </View>
    </>
  );
}

export function ActivitySkeleton() {
  return (
    <>
      <Skeleton width="55%" height={84} />
      <Skeleton height={CHART_HEIGHT} />
      <Skeleton height={44} />
      <Skeleton width={96} height={29} />
      {SERIES_NAMES.map((name) => (
        <Skeleton key={name} height={18} />
      ))}
    </>
  );
}
