import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { useDraftAutosave } from '../../hooks/builder/useDraftAutosave';
import { useDraftGeneration } from '../../hooks/builder/useDraftGeneration';
import { useDraftSubmission } from '../../hooks/builder/useDraftSubmission';
import { useRevealField } from '../../hooks/builder/useRevealField';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { RootNavigation } from '../../navigation/types';
import type { Campaign } from '../../services/campaigns';
import { useIsUploadingMedia } from '../../services/media';
import { spacing } from '../../themes';
import { BUILDER_STEPS, getFieldStep, type BuilderStep } from '../../utils/campaigns/fieldProblems';
import { ConfirmDialog, Screen, ScreenHeader } from '../ui';
import { BuilderActions } from './BuilderActions';
import { BuilderAlerts } from './BuilderAlerts';
import { SaveOnLeave } from './SaveOnLeave';
import { StepBar } from './StepBar';
import { ContentStep } from './steps/ContentStep';
import { FormatStep } from './steps/FormatStep';
import { ReviewStep } from './steps/ReviewStep';
import { RewardStep } from './steps/RewardStep';

interface BuilderStepsProps {
  campaignId: string | undefined;
  onPublished: (campaign: Campaign) => void;
}

export function BuilderSteps({ campaignId, onPublished }: BuilderStepsProps) {
  const { t } = useTranslation('builder');
  const navigation = useNavigation<RootNavigation>();
  const scrollRef = useRef<ScrollView>(null);
  const [step, setStep] = useState<BuilderStep>('format');
  // Looking through the formats and closing leaves no draft behind.
  const [isStarted, setIsStarted] = useState(campaignId !== undefined);

  function showStep(nextStep: BuilderStep): void {
    Keyboard.dismiss();
    setIsStarted(true);
    setStep(nextStep);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const { revealField, contentRef, scrollToRevealedInput } = useRevealField(scrollRef);
  const autosave = useDraftAutosave(campaignId, isStarted);
  const generation = useDraftGeneration(() => showStep('review'));
  const submission = useDraftSubmission({
    saveDraft: autosave.saveDraft,
    onRefused: (fieldName) => {
      showStep(getFieldStep(fieldName));
      revealField(fieldName);
    },
    onAccepted: (intent, campaign) => {
      if (intent === 'publish') onPublished(campaign);
      else navigation.navigate('MomentPreview', { campaignId: campaign.id });
    },
  });
  const pendingIntent = submission.isPending ? submission.variables : undefined;
  const isBusy = useIsUploadingMedia() || generation.isPending || submission.isPending;

  function selectStep(nextStep: BuilderStep): void {
    submission.reset();
    generation.clearError();
    showStep(nextStep);
  }

  const previousStep = BUILDER_STEPS[BUILDER_STEPS.indexOf(step) - 1];
  useHardwareBack(
    previousStep &&
      (() => {
        if (!isBusy) selectStep(previousStep);
      }),
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <ScreenHeader title={t(campaignId ? 'draftTitle' : 'title')} onClose={navigation.goBack} />
          <StepBar step={step} disabled={isBusy} onSelect={selectStep} />
        </>
      }
      footer={
        <>
          <BuilderAlerts
            submissionError={submission.error}
            generationError={generation.error}
            isSaveFailed={autosave.isFailed}
            onRetrySave={autosave.saveInBackground}
          />
          <BuilderActions
            step={step}
            generation={generation}
            isBusy={isBusy}
            isPublishing={pendingIntent === 'publish'}
            onSelectStep={selectStep}
            onPublish={() => submission.mutate('publish')}
          />
        </>
      }
    >
      <View ref={contentRef} onFocus={scrollToRevealedInput} style={styles.content}>
        {step === 'format' && <FormatStep generation={generation} />}
        {step === 'reward' && <RewardStep />}
        {step === 'content' && <ContentStep />}
        {step === 'review' && (
          <ReviewStep
            generation={generation}
            isPreviewPending={pendingIntent === 'preview'}
            onPreview={() => submission.mutate('preview')}
            onEditContent={() => selectStep('content')}
          />
        )}
      </View>
      <SaveOnLeave autosave={autosave} />
      <ConfirmDialog
        visible={generation.isConfirming}
        title={t('generation.replaceTitle')}
        message={t('generation.replaceMessage')}
        confirmLabel={t('generation.replace')}
        onConfirm={generation.generateDraft}
        onCancel={generation.cancelConfirmation}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
