import type { Schemas } from '../../services/api';
import type { PartnerStore } from '../../services/partner';
import type { Money } from '../money';
import type { Reward } from '../rewards';

export interface Pricing {
  currency: string;
  exponent: number;
  redemptionFee: Money | null;
}

/** For a brand with no open store, whose drafts cannot be published. */
const NO_PRICING: Pricing = { currency: '', exponent: 2, redemptionFee: null };

/** A campaign's amounts are in the currency of its first store. */
export function getPricing(stores: PartnerStore[], storeIds: string[] = []): Pricing {
  return stores.find(({ id }) => id === storeIds[0]) ?? stores[0] ?? NO_PRICING;
}

export function multiplyMoney(money: Money, factor: number): Money {
  return { ...money, amountMinor: money.amountMinor * factor };
}

/** The reward as buyers see it. */
export function createReward(
  input: Schemas['RewardInput'] | null | undefined,
  { currency, exponent }: Pricing,
): Reward {
  const createMoney = (amountMinor?: number | null) =>
    amountMinor ? { amountMinor, currency, exponent } : null;
  return {
    type: input?.type ?? 'percent',
    percent: input?.percent ?? null,
    amount: createMoney(input?.amountMinor),
    itemName: input?.itemName || null,
    description: input?.type === 'perk' ? input.description || null : null,
    minimumSpend: createMoney(input?.minimumSpendMinor),
  };
}
