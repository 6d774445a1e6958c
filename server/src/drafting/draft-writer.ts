import { createMoney } from '../money/currencies.js';
import { formatMoney } from '../money/format.js';
import { shuffleItems, type RandomSource } from '../random.js';
import type { Locale } from '../text/locales.js';
import type { BrandFacts } from './brand-facts.js';
import { PHRASES_BY_LOCALE, type Phrases } from './phrases/phrases.js';

/** What the parts of a draft are written from. */
export interface DraftWriter {
  brand: BrandFacts;
  phrases: Phrases;
  random: RandomSource;
  formatPrice(amountMinor: number): string;
  joinSentences(...sentences: string[]): string;
  /** Up to `count` random items whose values of `getKey` all differ. */
  pickDistinct<Item>(items: Item[], count: number, getKey: (item: Item) => unknown): Item[];
}

export function createDraftWriter(brand: BrandFacts, locale: Locale, random: RandomSource): DraftWriter {
  return {
    brand,
    random,
    phrases: PHRASES_BY_LOCALE[locale],
    formatPrice: (amountMinor) => formatMoney(createMoney(amountMinor, brand.firstStore.currency), locale),
    joinSentences: (...sentences) => sentences.join(locale === 'zh' ? '' : ' '),
    pickDistinct: (items, count, getKey) =>
      [...new Map(shuffleItems(random, items).map((item) => [getKey(item), item])).values()].slice(0, count),
  };
}
