import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBrandInsights } from '../../services/analytics';
import type { Schemas } from '../../services/api';
import { spacing } from '../../themes';
import { formatAgeBand } from '../../utils/ageBands';
import { AppText, Metric, SectionBoundary, SectionLabel, Skeleton } from '../ui';
import { formatShare, ShareRow } from './BarRow';
import { InsightsNote } from './InsightsNote';
import { MISSING_VALUE } from './series';

function Segments({ segments }: { segments: Schemas['Segments'] }) {
  const { t } = useTranslation('analytics');
  return (
    <>
      <View style={styles.ageBands}>
        {segments.ageBands.map(({ ageBand, peopleCount }) => {
          const share = formatShare(peopleCount, segments.ageTotal);
          return (
            <View key={ageBand} testID={`age-band-${ageBand}`} style={styles.ageBand}>
              <Metric
                value={share ?? MISSING_VALUE}
                label={formatAgeBand(ageBand)}
                color={share ? 'primary' : 'surfaceRaised'}
              />
              {share === null && (
                // A separate text, because one in another script would change the font of the band's digits.
                <AppText variant="label" color="textMuted" style={styles.hiddenLabel}>
                  {t('insights.hidden')}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      <SectionLabel title={t('insights.areas')} />
      <View>
        {segments.areas.length === 0 && <AppText color="textMuted">{t('insights.noAreas')}</AppText>}
        {segments.areas.map(({ name, peopleCount }, index) => (
          <ShareRow
            key={index}
            label={name ?? t('insights.otherAreas')}
            peopleCount={peopleCount}
            totalCount={segments.areaTotal}
          />
        ))}
      </View>
    </>
  );
}

export function AudienceInsights() {
  const { t } = useTranslation('analytics');
  const query = useBrandInsights();
  return (
    <>
      <SectionLabel title={t('insights.age')} />
      <SectionBoundary query={query} skeleton={<Skeleton height={120} />}>
        {({ segments, ...snapshot }) => (
          <>
            {segments && <Segments segments={segments} />}
            <InsightsNote {...snapshot} />
            <AppText size={13} color="textMuted">
              {t('insights.scope')}
            </AppText>
          </>
        )}
      </SectionBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  ageBands: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  ageBand: { width: '33%' },
  // Aligns with the text of a Metric.
  hiddenLabel: { paddingStart: 15 },
});
