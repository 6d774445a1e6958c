import type { CampaignDraft } from '../../services/campaigns';
import { formatMoneyInput } from '../money';
import { formatNumber } from '../numbers';
import { getDefaultTitle } from './createDraft';
import { FORMAT_DEFAULTS } from './formats';
import {
  createQuestionValues,
  MIN_CHOICE_COUNT,
  type CampaignFormValues,
  type QuestionValues,
} from './formValues';
import type { Pricing } from './pricing';

type DraftQuestion = { text: string; choices: string[]; atSec?: number } & Partial<
  Pick<QuestionValues, 'correctIndex' | 'kind'>
>;

function formatNumberInput(value: number | null | undefined): string {
  return typeof value === 'number' ? formatNumber(value, { useGrouping: false }) : '';
}

function createQuestionList(questions: DraftQuestion[] = []): QuestionValues[] {
  if (questions.length === 0) return [createQuestionValues()];
  return questions.map(({ choices, atSec, ...question }) => {
    const length = Math.max(choices.length, MIN_CHOICE_COUNT);
    return createQuestionValues({
      ...question,
      choices: Array.from({ length }, (_, index) => ({ text: choices[index] ?? '' })),
      atSec: formatNumberInput(atSec),
    });
  });
}

function createFormatValues(draft: CampaignDraft, base: CampaignFormValues): Partial<CampaignFormValues> {
  switch (draft.format) {
    case 'fortune':
    case 'reveal':
    case 'puzzle':
      return {};
    case 'tap':
      return { tap: { tapTarget: formatNumberInput(draft.config.tapTarget) } };
    case 'watch': {
      const videoUrl = draft.config.videoUrl ?? base.watch.videoUrl;
      return { watch: { videoUrl, checkpoints: createQuestionList(draft.config.checkpoints) } };
    }
    case 'quiz':
      return { quiz: { questions: createQuestionList(draft.config.questions) } };
    case 'survey':
      return { survey: { questions: createQuestionList(draft.config.questions) } };
    case 'social': {
      const { secretCode = '', hint = '', linkUrl } = draft.config;
      return { social: { secretCode, hint, linkUrl: linkUrl || base.social.linkUrl } };
    }
    case 'market':
      return { market: { itemCount: formatNumberInput(draft.config.itemCount) } };
  }
}

/** Fills the form from `draft`. What only the partner can supply (video, link, permit) is kept from `base`. */
export function createFormValues(
  draft: CampaignDraft,
  base: CampaignFormValues,
  pricing: Pricing,
): CampaignFormValues {
  const { format, reward, winProbability, title = '' } = draft;
  const formatAmount = (amountMinor?: number | null) =>
    amountMinor ? formatMoneyInput(amountMinor, pricing.exponent) : '';
  const rewardValues = {
    type: reward?.type ?? base.reward.type,
    percent: formatNumberInput(reward?.percent),
    amount: formatAmount(reward?.amountMinor),
    itemName: reward?.itemName ?? '',
    description: reward?.description ?? '',
    minimumSpend: formatAmount(reward?.minimumSpendMinor),
  };
  return {
    ...base,
    ...createFormatValues(draft, base),
    format,
    // An empty field keeps the default title in step with the reward.
    title: title === getDefaultTitle({ format, reward: rewardValues }, pricing) ? '' : title,
    body: draft.body ?? '',
    mediaUrl: draft.mediaUrl ?? base.mediaUrl,
    permitNumber: draft.permitNumber ?? base.permitNumber,
    durationSec: formatNumberInput(draft.durationSec),
    startAt: draft.startAt ?? null,
    endAt: draft.endAt ?? null,
    storeIds: draft.storeIds ?? base.storeIds,
    reward: rewardValues,
    couponValidDays: formatNumberInput(draft.couponValidDays),
    stockTotal: formatNumberInput(draft.stockTotal),
    winPercent: formatNumberInput(
      typeof winProbability === 'number' ? winProbability * 100 : FORMAT_DEFAULTS[format].winPercent,
    ),
  };
}
