import type { Schemas } from '../../services/api';
import type { PartnerStore } from '../../services/partner';
import type { FormatName } from '../../themes';
import { FORMAT_DEFAULTS } from './formats';
import { getEndAfterDays } from './schedule';

export const MAX_TITLE_LENGTH = 80;
export const MIN_CHOICE_COUNT = 2;

/** Shared by Quiz (`correctIndex`), Survey (`kind`) and Watch (`atSec`). */
export interface QuestionValues {
  text: string;
  choices: { text: string }[];
  correctIndex: number | null;
  kind: 'choice' | 'rating';
  atSec: string;
}

export type QuestionListName = 'quiz.questions' | 'survey.questions' | 'watch.checkpoints';

/** The fields that stay editable after publishing. */
export interface CopyValues {
  title: string;
  body: string;
  mediaUrl: string | null;
  permitNumber: string;
  startAt: string | null;
  endAt: string | null;
}

/** Numbers are the text that was typed. Each format has its own settings, so a change of format loses nothing. */
export interface CampaignFormValues extends CopyValues {
  format: FormatName;
  durationSec: string;
  storeIds: string[];
  reward: {
    type: Schemas['RewardType'];
    percent: string;
    amount: string;
    itemName: string;
    description: string;
    minimumSpend: string;
  };
  couponValidDays: string;
  stockTotal: string;
  winPercent: string;
  tap: { tapTarget: string };
  watch: { videoUrl: string | null; checkpoints: QuestionValues[] };
  quiz: { questions: QuestionValues[] };
  survey: { questions: QuestionValues[] };
  social: { secretCode: string; hint: string; linkUrl: string };
  market: { itemCount: string };
}

export function createQuestionValues(overrides: Partial<QuestionValues> = {}): QuestionValues {
  const choices = Array.from({ length: MIN_CHOICE_COUNT }, () => ({ text: '' }));
  return { text: '', choices, correctIndex: null, kind: 'choice', atSec: '5', ...overrides };
}

/** A Fortune campaign that can be published unchanged, in every store that shares the first one's currency. */
export function createDefaultValues(stores: PartnerStore[]): CampaignFormValues {
  return {
    format: 'fortune',
    title: '',
    body: '',
    mediaUrl: null,
    permitNumber: '',
    durationSec: String(FORMAT_DEFAULTS.fortune.durationSec),
    startAt: null,
    endAt: getEndAfterDays(null, 14),
    storeIds: stores.filter(({ currency }) => currency === stores[0]?.currency).map(({ id }) => id),
    reward: { type: 'percent', percent: '10', amount: '', itemName: '', description: '', minimumSpend: '' },
    couponValidDays: '7',
    stockTotal: '50',
    winPercent: String(FORMAT_DEFAULTS.fortune.winPercent),
    tap: { tapTarget: '80' },
    watch: { videoUrl: null, checkpoints: [createQuestionValues()] },
    quiz: { questions: [createQuestionValues()] },
    survey: { questions: [createQuestionValues({ kind: 'rating' })] },
    social: { secretCode: '', hint: '', linkUrl: '' },
    market: { itemCount: '3' },
  };
}
