import { useMutation } from '@tanstack/react-query';
import type { FieldPath } from 'react-hook-form';
import { getFieldErrorMessage, isApiError } from '../../services/api';
import { useCampaignAction, validateDraft, type Campaign } from '../../services/campaigns';
import { createDraft } from '../../utils/campaigns/createDraft';
import {
  convertFieldProblem,
  findFirstField,
  findUnparsableFields,
  type FormProblem,
} from '../../utils/campaigns/fieldProblems';
import type { CampaignFormValues } from '../../utils/campaigns/formValues';
import { useBuilderForm, useFormPricing } from './useBuilderForm';

export type SubmissionIntent = 'preview' | 'publish';

interface SubmissionOptions {
  saveDraft: () => Promise<Campaign>;
  onAccepted: (intent: SubmissionIntent, campaign: Campaign) => void;
  /** Receives the name of the first field that has an error. */
  onRefused: (fieldName: string) => void;
}

/** Saves the draft, then previews or publishes it. Broken rules become field errors; other failures are `error`. */
export function useDraftSubmission({ saveDraft, onAccepted, onRefused }: SubmissionOptions) {
  const form = useBuilderForm();
  const pricing = useFormPricing();
  const publication = useCampaignAction('publish');

  async function sendDraft(shouldPublish: boolean): Promise<Campaign> {
    const draft = await saveDraft();
    if (shouldPublish) return publication.mutateAsync(draft.id);
    await validateDraft(draft.id);
    return draft;
  }

  function showProblems(problems: FormProblem[]): void {
    for (const { field, code, limit } of problems) {
      const message = getFieldErrorMessage(code, limit);
      form.setError(field as FieldPath<CampaignFormValues>, { type: code, message });
    }
    const firstField = findFirstField(problems.map(({ field }) => field));
    if (firstField) onRefused(firstField);
  }

  return useMutation({
    mutationFn: async (intent: SubmissionIntent) => {
      form.clearErrors();
      const values = form.getValues();
      const inputProblems = findUnparsableFields(values, createDraft(values, pricing));
      try {
        const campaign = await sendDraft(intent === 'publish' && inputProblems.length === 0);
        if (inputProblems.length > 0) showProblems(inputProblems);
        else onAccepted(intent, campaign);
      } catch (error) {
        if (!isApiError(error, 'validation_failed')) throw error;
        const ruleProblems = (error.problem.errors ?? []).map((problem) =>
          convertFieldProblem(problem, values.format),
        );
        showProblems([...ruleProblems, ...inputProblems]);
      }
    },
  });
}
