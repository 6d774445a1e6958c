import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DraftGeneration } from '../../hooks/builder/useDraftGeneration';
import type { CampaignDraft } from '../../services/campaigns';
import { spacing } from '../../themes';
import { FORMAT_DEFAULTS } from '../../utils/campaigns/formats';
import { Banner, Button, InfoLine, Panel, useAnnouncement } from '../ui';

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

  const hasVideo = draft.format === 'watch' && Boolean(draft.config.videoUrl);
  const missingInputs = result.missingInputs.filter((input) => input !== 'video' || !hasVideo);
  const isForecastCurrent = (['stockTotal', 'winProbability', 'startAt', 'endAt'] as const).every(
    (name) => (draft[name] ?? null) === (result.draft[name] ?? null),
  );
  // With a task, the forecast's wins are fewer than its plays multiplied by the odds.
  const hasTask = FORMAT_DEFAULTS[draft.format].odds !== 'chosen';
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
        <InfoLine icon="auto-fix" text={isForecastCurrent ? result.explanation : t('generation.edited')} />
        {isForecastCurrent && hasTask && (
          <InfoLine icon="information" color="textMuted" text={t('generation.completionNote')} />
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
});
