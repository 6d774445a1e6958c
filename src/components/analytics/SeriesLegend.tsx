import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import { AppText, Shape, Touchable } from '../ui';
import { SERIES_COLORS, SERIES_PAIRS, type SeriesPair } from './series';

const PAIRS: SeriesPair[] = ['coupons', 'reach'];

/** The legend is also the control that switches the chart between the two pairs of series. */
export function SeriesLegend({
  value,
  onChange,
}: {
  value: SeriesPair;
  onChange: (pair: SeriesPair) => void;
}) {
  const { t } = useTranslation('analytics');
  return (
    <View role="radiogroup" aria-label={t('chart.series')} style={styles.legend}>
      {PAIRS.map((pair) => (
        <Touchable
          key={pair}
          role="radio"
          aria-label={SERIES_PAIRS[pair].map((name) => t(`series.${name}`)).join(', ')}
          aria-checked={pair === value}
          onPress={() => onChange(pair)}
          style={styles.target}
        >
          <Shape
            fill={pair === value ? 'surfaceRaised' : 'surface'}
            shadow={pair === value ? 'primary' : undefined}
            shadowOffset={2}
            edgeSize={9}
            style={styles.option}
          >
            {SERIES_PAIRS[pair].map((name) => (
              <View key={name} style={styles.entry}>
                <Shape fill={SERIES_COLORS[name]} edgeSize={2} style={styles.swatch} />
                <AppText variant="label" color={pair === value ? 'text' : 'textMuted'} style={styles.name}>
                  {t(`series.${name}`)}
                </AppText>
              </View>
            ))}
          </Shape>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  target: { flexGrow: 1, flexShrink: 1 },
  option: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 9 },
  name: { flexShrink: 1 },
});
