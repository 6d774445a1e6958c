import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DraftGeneration } from '../../hooks/builder/useDraftGeneration';
import type { CampaignDraft } from '../../services/campaigns';
import { spacing } from '../../themes';
import { formatMoney } from '../../utils/money';
import { formatNumber } from '../../utils/numbers';
import { Banner, Button, InfoLine, Metric, Panel, useAnnouncement } from '../ui';

interface GeneratedDraftPanelProps {
  generation: DraftGeneration;
  /** The form's current content. */
  draft: CampaignDraft;
  onEditContent: () => void;
}

/** Explains the latest generated draft. Renders nothing without one, or after a change of format. */
export function GeneratedDraftPanel({ generation, draft, onEditContent }: GeneratedDraftPanelProps) {
  const { t } = useTranslation(['builder', 'common']);
  const result = generation.result?.draft.format === draft.format ? generation.result : undefined;
  useAnnouncement(result?.explanation);
  if (!result) return null;

  const { explanation, forecast } = result;
  const hasVideo = draft.format === 'watch' && Boolean(draft.config.videoUrl);
  const missingInputs = result.missingInputs.filter((input) => input !== 'video' || !hasVideo);
  const isForecastCurrent = (['stockTotal', 'winProbability', 'startAt', 'endAt'] as const).every(
    (name) => (draft[name] ?? null) === (result.draft[name] ?? null),
  );
  return (
    <>
      {missingInputs.map((input) => (
        <Banner
          key={input}
          icon="hand-pointing-right"
          message={t(`generation.missing.${input}`)}
          action={input === 'catalogue' ? undefined : { label: t('common:edit'), onPress: onEditContent }}
        />
      ))}
      <Panel accent="secondary" style={styles.panel}>
        <InfoLine icon="auto-fix" text={isForecastCurrent ? explanation : t('generation.edited')} />
        {isForecastCurrent && (
          <View style={styles.metrics}>
            <Metric
              size={24}
              value={formatNumber(forecast.expectedWinCount)}
              label={t('generation.wins')}
              color="secondary"
              style={styles.metric}
            />
            <Metric
              size={24}
              value={formatNumber(forecast.expectedRedemptionCount)}
              label={t('generation.redemptions')}
              color="success"
              style={styles.metric}
            />
            <Metric
              size={24}
              value={formatMoney(forecast.expectedCost, { isCompact: true })}
              label={t('generation.cost')}
              style={styles.metric}
            />
          </View>
        )}
        <Button
          variant="secondary"
          size="small"
          icon="refresh"
          label={t('generation.again')}
          isLoading={generation.isPending}
          onPress={generation.requestDraft}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  metric: { flexGrow: 1 },
});
