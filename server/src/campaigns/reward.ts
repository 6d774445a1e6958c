import { z } from 'zod';
import type { FieldError } from '../http/problem-schema.js';
import { allowNull, AmountMinorSchema, createTextSchema, MoneySchema } from '../http/schemas.js';
import { findRangeViolations, findRequiredViolations } from '../http/violations.js';
import { createMoney, type Currency } from '../money/currencies.js';

const RewardTypeSchema = z.enum(['percent', 'amount', 'freeItem', 'perk']).meta({ id: 'RewardType' });

/** The reward as the partner enters it. Amounts are in the currency of the campaign's stores. */
export const RewardInputSchema = z
  .object({
    type: RewardTypeSchema,
    percent: z.number().nullable().default(null),
    amountMinor: AmountMinorSchema.nullable().default(null),
    itemName: createTextSchema(120).nullable().default(null),
    description: createTextSchema(120).nullable().default(null),
    minimumSpendMinor: AmountMinorSchema.nullable().default(null),
  })
  .meta({ id: 'RewardInput' });

export type RewardInput = z.output<typeof RewardInputSchema>;

export const RewardSchema = z
  .object({
    type: RewardTypeSchema,
    percent: z.number().nullable(),
    amount: allowNull(MoneySchema),
    itemName: z.string().nullable(),
    description: z.string().nullable(),
    minimumSpend: allowNull(MoneySchema),
  })
  .meta({ id: 'Reward' });

export type Reward = z.output<typeof RewardSchema>;

/** Keeps only the fields of the reward's type: a draft can hold values from a type that was chosen earlier. */
export function createReward(input: RewardInput, currency: Currency): Reward {
  return {
    type: input.type,
    percent: input.type === 'percent' ? input.percent : null,
    amount: input.type === 'amount' && input.amountMinor ? createMoney(input.amountMinor, currency) : null,
    itemName: input.itemName || null,
    description: input.type === 'perk' ? input.description : null,
    minimumSpend: input.minimumSpendMinor ? createMoney(input.minimumSpendMinor, currency) : null,
  };
}

function findPercentViolations(percent: number | null): FieldError[] {
  if (percent !== null && Number(percent.toFixed(1)) !== percent) {
    return [{ field: 'reward.percent', code: 'too_many_decimals', limit: 1 }];
  }
  return findRangeViolations('reward.percent', percent, 0.1, 100);
}

export function findRewardViolations(reward: RewardInput | null): FieldError[] {
  if (!reward) return [{ field: 'reward', code: 'required' }];
  switch (reward.type) {
    case 'percent':
      return findPercentViolations(reward.percent);
    case 'amount':
      return findRequiredViolations('reward.amountMinor', reward.amountMinor);
    case 'freeItem':
      return findRequiredViolations('reward.itemName', reward.itemName);
    case 'perk':
      return findRequiredViolations('reward.description', reward.description);
  }
}
