import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilderForm, useFormPricing } from '../../../hooks/builder/useBuilderForm';
import type { DraftGeneration } from '../../../hooks/builder/useDraftGeneration';
import { createDraft } from '../../../utils/campaigns/createDraft';
import { CampaignCard } from '../../campaigns/CampaignCard';
import { CampaignSummary } from '../../campaigns/CampaignSummary';
import { CostPanel } from '../../campaigns/CostPanel';
import { Button, SectionLabel } from '../../ui';
import { GeneratedDraftPanel } from '../GeneratedDraftPanel';

interface ReviewStepProps {
  generation: DraftGeneration;
  isPreviewPending: boolean;
  onPreview: () => void;
  onEditContent: () => void;
}

export function ReviewStep({ generation, isPreviewPending, onPreview, onEditContent }: ReviewStepProps) {
  const { t } = useTranslation(['builder', 'campaigns']);
  const pricing = useFormPricing();
  const values = useWatch({ control: useBuilderForm().control, compute: (formValues) => formValues });
  const draft = createDraft(values, pricing);
  return (
    <>
      <SectionLabel title={t('review.buyerView')} />
      <CampaignCard campaign={draft} />
      <GeneratedDraftPanel generation={generation} draft={draft} onEditContent={onEditContent} />
      <Button
        variant="secondary"
        size="small"
        icon="play"
        label={t('campaigns:actions.preview')}
        isLoading={isPreviewPending}
        onPress={onPreview}
      />
      <CostPanel campaign={draft} />
      <CampaignSummary campaign={draft} />
    </>
  );
}
