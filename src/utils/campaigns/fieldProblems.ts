import type { FieldProblem } from '../../services/api';
import type { CampaignDraft } from '../../services/campaigns';
import type { FormatName } from '../../themes';
import type { CampaignFormValues } from './formValues';

export const BUILDER_STEPS = ['format', 'reward', 'content', 'review'] as const;

/** A field error whose `code` may be one of the builder's own. */
export type FormProblem = Omit<FieldProblem, 'code'> & { code: string };

export type BuilderStep = (typeof BUILDER_STEPS)[number];

const REWARD_STEP_FIELD_PATTERN = /^(reward|stockTotal|couponValidDays|winPercent|startAt|endAt|storeIds)\b/;

const RENAMED_FIELDS: Record<string, string> = {
  'reward.amountMinor': 'reward.amount',
  'reward.minimumSpendMinor': 'reward.minimumSpend',
  winProbability: 'winPercent',
};

/** "Fill this in" does not describe a control that takes no text. Keys are the last segment of a field's path. */
const REQUIRED_CODES: Record<string, string> = {
  mediaUrl: 'picture_required',
  videoUrl: 'video_required',
  storeIds: 'store_required',
  correctIndex: 'correct_answer_required',
};

export function getFieldStep(fieldName: string): BuilderStep {
  return REWARD_STEP_FIELD_PATTERN.test(fieldName) ? 'reward' : 'content';
}

/** Field names by the vertical order of their controls, across the steps. */
const FIELD_ORDER_PATTERNS = [
  /^reward\b/,
  /^(stockTotal|couponValidDays|winPercent)$/,
  /^(startAt|endAt|storeIds)$/,
  /^(mediaUrl$|\w+\.)/,
  /./,
];

export function findFirstField(fieldNames: string[]): string | undefined {
  return FIELD_ORDER_PATTERNS.flatMap((pattern) => fieldNames.filter((name) => pattern.test(name)))[0];
}

function getFormFieldName(field: string, format: FormatName): string {
  return (
    RENAMED_FIELDS[field] ?? field.replace(/^config\./, `${format}.`).replace(/choices\.\d+$/, '$&.text')
  );
}

function getFormCode({ field, code, limit }: FieldProblem): string {
  if (field === 'durationSec') return 'duration_out_of_range';
  if (field === 'config.itemCount' && limit === 0) return 'catalogue_required';
  return (code === 'required' && REQUIRED_CODES[field.replace(/^.*\./, '')]) || code;
}

/** Restates a server field error in the form's field names and units. */
export function convertFieldProblem(problem: FieldProblem, format: FormatName): FormProblem {
  const { field, limit } = problem;
  const isAmount = field.endsWith('Minor') && problem.code !== 'required';
  return {
    field: getFormFieldName(field, format),
    // The limit of an amount is in minor units, which the partner never sees.
    code: isAmount ? 'invalid' : getFormCode(problem),
    limit: field === 'winProbability' && limit !== undefined ? limit * 100 : limit,
  };
}

/** Typed text that `draft` holds as null. The server would accept some of these as "not set". */
export function findUnparsableFields(values: CampaignFormValues, draft: CampaignDraft): FormProblem[] {
  const { reward } = values;
  const inputs: [field: string, text: string, value: unknown][] = [
    ['reward.percent', reward.type === 'percent' ? reward.percent : '', draft.reward?.percent],
    ['reward.amount', reward.type === 'amount' ? reward.amount : '', draft.reward?.amountMinor],
    ['reward.minimumSpend', reward.minimumSpend, draft.reward?.minimumSpendMinor],
    ['stockTotal', values.stockTotal, draft.stockTotal],
    ['couponValidDays', values.couponValidDays, draft.couponValidDays],
    ['winPercent', values.winPercent, draft.winProbability],
  ];
  return inputs
    .filter(([, text, value]) => text.trim() !== '' && value === null)
    .map(([field]) => ({ field, code: 'invalid' }));
}
