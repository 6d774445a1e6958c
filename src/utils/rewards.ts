import { getLanguage, i18n } from '../i18n';
import { formatMoney, getMoneyParts, type Money } from './money';
import { formatPercent } from './numbers';
import { isolateLeftToRight } from './text';

export interface Reward {
  type: 'percent' | 'amount' | 'freeItem' | 'perk';
  percent: number | null;
  amount: Money | null;
  itemName: string | null;
  description: string | null;
  minimumSpend: Money | null;
}

const t = i18n.getFixedT(null, 'rewards');

/** A draft's reward may have no value yet. */
function formatDiscount(reward: Reward): string {
  if (reward.type === 'percent') return formatPercent(reward.percent ?? 0);
  return reward.amount ? formatMoney(reward.amount, { isCompact: true }) : '0';
}

/** Null unless the reward is an amount whose currency symbol follows the number. */
function findSuffixedAmount({ type, amount }: Reward) {
  const parts = type === 'amount' && amount ? getMoneyParts(amount, { isCompact: true }) : null;
  return parts?.isSymbolFirst ? null : parts;
}

/** The "DT" of "−10 DT"; empty for any other headline. */
export function getRewardHeadlineUnit(reward: Reward): string {
  return findSuffixedAmount(reward)?.symbol ?? '';
}

/** The large line of a card, without its unit: "−25%", "−10", "−$5", "Free", "Perk". */
export function getRewardHeadline(reward: Reward): string {
  if (reward.type === 'freeItem' || reward.type === 'perk') return t(`headline.${reward.type}`);
  const headline = `−${findSuffixedAmount(reward)?.amount ?? formatDiscount(reward)}`;
  // Without isolation, a right-to-left line moves the minus sign to the other side of the number.
  return getLanguage() === 'ar' ? isolateLeftToRight(headline) : headline;
}

/** What the reward applies to: "Any coffee", "Whole order", or the perk's description. */
export function getRewardSubject(reward: Reward): string {
  if (reward.type === 'perk') return reward.description ?? reward.itemName ?? '';
  return reward.itemName ?? (reward.type === 'freeItem' ? '' : t('wholeOrder'));
}

/** The value in words: "25% off", "Free", "Perk". */
export function getRewardValueText(reward: Reward): string {
  if (reward.type === 'freeItem' || reward.type === 'perk') return t(`headline.${reward.type}`);
  return t('discount', { value: formatDiscount(reward) });
}

/** One line for notifications and screen readers: "25% off: Any coffee". */
export function getRewardSummary(reward: Reward): string {
  const subject = getRewardSubject(reward);
  const value = getRewardValueText(reward);
  const isDiscount = reward.type === 'percent' || reward.type === 'amount';
  if (isDiscount && reward.itemName === null) return t('wholeOrderSummary', { value });
  return subject ? t('summary', { value, subject }) : value;
}

/** The conditions that the headline and the subject leave out, one per entry. */
export function getRewardTerms(reward: Reward): string[] {
  const terms: string[] = [];
  if (reward.type !== 'perk' && reward.description) terms.push(reward.description);
  if (reward.type === 'perk' && reward.description && reward.itemName)
    terms.push(t('itemOnly', { item: reward.itemName }));
  if (reward.minimumSpend)
    terms.push(t('minimumSpend', { amount: formatMoney(reward.minimumSpend, { isCompact: true }) }));
  return terms;
}
