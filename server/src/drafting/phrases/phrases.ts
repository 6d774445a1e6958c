import type { Format } from '../../formats/formats.js';
import type { Category } from '../../http/schemas.js';
import type { Locale } from '../../text/locales.js';
import { arabicPhrases } from './ar.js';
import { germanPhrases } from './de.js';
import { englishPhrases } from './en.js';
import { spanishPhrases } from './es.js';
import { frenchPhrases } from './fr.js';
import { russianPhrases } from './ru.js';
import { chinesePhrases } from './zh.js';

interface ChoiceQuestion {
  text: string;
  choices: string[];
}

/** The wording of drafts in one language. Names are inserted uninflected, so no phrase depends on their gender or case. */
export interface Phrases {
  /** A hook has at most 28 characters, so that a title with the longest item name fits in 80. */
  formats: Record<Format, { hooks: string[]; instructions: string }>;
  title(hook: string, reward: string): string;
  percentOffPurchase(percent: number): string;
  percentOffItem(percent: number, item: string): string;
  freeItem(item: string): string;
  usualPrice(brand: string, item: string, price: string): string;
  validAt(brand: string): string;
  secretCodeHint: string;
  categoryNames: Record<Category, string>;
  quiz: {
    price(store: string, item: string): string;
    section(item: string): string;
    cheapest(store: string): string;
    opening(store: string): string;
    storeCount(brand: string): string;
    category(brand: string): string;
  };
  survey: {
    rating(brand: string): string;
    favourite: string;
    frequency: ChoiceQuestion;
    byCategory: Record<Category, ChoiceQuestion>;
  };
  explanation(figures: Record<'plays' | 'percent' | 'wins' | 'redemptions' | 'cost', string>): string;
}

export const PHRASES_BY_LOCALE: Record<Locale, Phrases> = {
  en: englishPhrases,
  fr: frenchPhrases,
  ar: arabicPhrases,
  es: spanishPhrases,
  de: germanPhrases,
  ru: russianPhrases,
  zh: chinesePhrases,
};
