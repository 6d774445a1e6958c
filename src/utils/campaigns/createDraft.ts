import { i18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import type { CampaignDraft } from '../../services/campaigns';
import { parseMoneyInput } from '../money';
import { parseDecimalInput, parseIntegerInput } from '../numbers';
import { getRewardSubject, getRewardValueText } from '../rewards';
import { FORMAT_DEFAULTS } from './formats';
import { MAX_TITLE_LENGTH, type CampaignFormValues, type QuestionValues } from './formValues';
import { createReward, type Pricing } from './pricing';

/** Parses a typed percentage, with or without its sign. */
export function parsePercentInput(text: string): number | null {
  return parseDecimalInput(text.replace(/[%٪％]/, ''));
}

function createRewardInput(reward: CampaignFormValues['reward'], exponent: number): Schemas['RewardInput'] {
  const { type } = reward;
  return {
    type,
    percent: type === 'percent' ? parsePercentInput(reward.percent) : null,
    amountMinor: type === 'amount' ? parseMoneyInput(reward.amount, exponent) : null,
    itemName: reward.itemName.trim() || null,
    description: (type === 'perk' && reward.description.trim()) || null,
    minimumSpendMinor: parseMoneyInput(reward.minimumSpend, exponent),
  };
}

function createQuestion({ text, choices, kind }: QuestionValues) {
  return { text, choices: kind === 'rating' ? [] : choices.map((choice) => choice.text) };
}

function createFormatSettings(values: CampaignFormValues): Schemas['FormatSettings'] {
  const { format } = values;
  switch (format) {
    case 'fortune':
    case 'reveal':
    case 'puzzle':
      return { format, config: {} };
    case 'tap':
      return { format, config: { tapTarget: parseIntegerInput(values.tap.tapTarget) } };
    case 'watch': {
      const checkpoints = values.watch.checkpoints.map((checkpoint) => ({
        ...createQuestion(checkpoint),
        atSec: parseIntegerInput(checkpoint.atSec) ?? 0,
      }));
      return { format, config: { videoUrl: values.watch.videoUrl, checkpoints } };
    }
    case 'quiz': {
      const questions = values.quiz.questions.map((question) => ({
        ...createQuestion(question),
        correctIndex: question.correctIndex,
      }));
      return { format, config: { questions } };
    }
    case 'survey': {
      const questions = values.survey.questions.map((question) => ({
        ...createQuestion(question),
        kind: question.kind,
      }));
      return { format, config: { questions } };
    }
    case 'social':
      return { format, config: values.social };
    case 'market':
      return { format, config: { itemCount: parseIntegerInput(values.market.itemCount) } };
  }
}

function getWinProbability({ format, winPercent }: CampaignFormValues): number | null {
  if (FORMAT_DEFAULTS[format].odds === 'fixed') return 1;
  const percent = parsePercentInput(winPercent);
  // Rounding removes the binary error of the division: 0.7 / 100 is 0.006999…
  return percent === null ? null : Number((percent / 100).toFixed(8));
}

/** The title of a campaign whose title field is empty, such as "Spin to win: 25% off". */
export function getDefaultTitle(
  values: Pick<CampaignFormValues, 'format' | 'reward'>,
  pricing: Pricing,
): string {
  const reward = createReward(createRewardInput(values.reward, pricing.exponent), pricing);
  const isDiscount = reward.type === 'percent' || reward.type === 'amount';
  const prize = (!isDiscount && getRewardSubject(reward)) || getRewardValueText(reward);
  const title = i18n.t(`builder:defaultTitles.${values.format}`, { prize });
  // A surrogate pair that the cut splits cannot be stored.
  return title.slice(0, MAX_TITLE_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

/** A number that cannot be parsed becomes null; `findUnparsableFields` reports it. */
export function createDraft(values: CampaignFormValues, pricing: Pricing): CampaignDraft {
  return {
    ...createFormatSettings(values),
    title: values.title.trim() || getDefaultTitle(values, pricing),
    body: values.body,
    mediaUrl: values.mediaUrl,
    permitNumber: values.permitNumber.trim() || null,
    durationSec: parseIntegerInput(values.durationSec),
    startAt: values.startAt,
    endAt: values.endAt,
    storeIds: values.storeIds,
    reward: createRewardInput(values.reward, pricing.exponent),
    couponValidDays: parseIntegerInput(values.couponValidDays),
    stockTotal: parseIntegerInput(values.stockTotal),
    winProbability: getWinProbability(values),
  };
}
