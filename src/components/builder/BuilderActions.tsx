import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DraftGeneration } from '../../hooks/builder/useDraftGeneration';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import { spacing } from '../../themes';
import { BUILDER_STEPS, type BuilderStep } from '../../utils/campaigns/fieldProblems';
import { Button } from '../ui';

interface BuilderActionsProps {
  step: BuilderStep;
  generation: DraftGeneration;
  isBusy: boolean;
  isPublishing: boolean;
  onSelectStep: (step: BuilderStep) => void;
  onPublish: () => void;
}

export function BuilderActions({
  step,
  generation,
  isBusy,
  isPublishing,
  onSelectStep,
  onPublish,
}: BuilderActionsProps) {
  const { t } = useTranslation(['builder', 'common']);
  const isNarrow = useIsNarrowWidth();
  const stepIndex = BUILDER_STEPS.indexOf(step);
  const previousStep = BUILDER_STEPS[stepIndex - 1];
  const nextStep = BUILDER_STEPS[stepIndex + 1];
  // A narrow row has no room for the spinner beside two labels.
  if (isNarrow && !previousStep && generation.isPending) {
    return (
      <Button
        variant="secondary"
        label={t('generation.pending')}
        isLoading
        onPress={generation.requestDraft}
      />
    );
  }
  return (
    <View style={styles.actions}>
      {previousStep ? (
        <Button
          variant="secondary"
          label={t('common:back')}
          disabled={isBusy}
          onPress={() => onSelectStep(previousStep)}
          style={styles.button}
        />
      ) : (
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'auto-fix'}
          label={t('generation.button')}
          isLoading={generation.isPending}
          onPress={generation.requestDraft}
          style={styles.button}
        />
      )}
      {nextStep ? (
        <Button
          label={t('next')}
          disabled={isBusy}
          onPress={() => onSelectStep(nextStep)}
          style={styles.button}
        />
      ) : (
        <Button
          icon="rocket-launch"
          label={t('publish')}
          isLoading={isPublishing}
          disabled={isBusy && !isPublishing}
          onPress={onPublish}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '32%' },
});
