import { splitFoldedWords } from '../text/search.js';
import { extractPackSize, type PackSize } from './pack-size.js';

export interface ProductName {
  /** In their original order, without connecting words and with spelling variants unified. */
  words: string[];
  packSize: PackSize | null;
  /** Indexed in the database. Two names are compared only if they share at least one of these. */
  blockingKeys: [prefixKey: string, consonantKey: string];
}

// "the" is absent because it is also the folded form of the French "thé".
const CONNECTING_WORDS = new Set(
  'a al and au aux avec con d de del des du el et l la le les mit n of und with y и с со مع و'.split(' '),
);

/** Applied in order to each folded word. */
const SPELLING_REPLACEMENTS: [RegExp, string][] = [
  [/^[بو]?ال(?=..)/u, ''],
  [/ه$/u, 'ا'],
  [/(?<=[aou])e(?=.)/g, ''],
  [/ph/g, 'f'],
  [/[cq]/g, 'k'],
  [/[xz](?=.)/g, 's'],
  [/y/g, 'i'],
  [/о/gu, 'а'],
  [/[еэ]/gu, 'и'],
  [/([a-zа-я])\1+/gu, '$1'],
  [/(?<=[a-z]{2})s$/, ''],
];

const VOWEL_PATTERN = /[aeiouhаиуыюяьъاوي]/gu;
const EXACT_WORD_PATTERN = /[\d\p{Script=Han}]/u;
/** Shorter words that differ by one letter are usually different products: beef and beer, pasta and paste. */
const MIN_VOWEL_TYPO_LENGTH = 6;
/** A changed consonant makes another word more often than a changed vowel: cereza and cerveza. */
const MIN_CONSONANT_TYPO_LENGTH = 8;

function getDistinctConsonants(text: string): string {
  return [...new Set(text.replace(VOWEL_PATTERN, ''))].sort().join('');
}

function normalizeSpelling(word: string): string {
  return SPELLING_REPLACEMENTS.reduce((text, [pattern, letters]) => text.replace(pattern, letters), word);
}

const MILK_WORDS = new Set(['milk', 'lait', 'leche', 'حليب'].map(normalizeSpelling));
const CHOCOLATE_PATTERN = /^(khokolat|شوكولا)/u;

export function parseProductName(name: string): ProductName {
  const { packSize, remainder } = extractPackSize(name);
  const foldedWords = splitFoldedWords(remainder.replace(/['’]s\b/g, 's'));
  // A final one-letter word is a designation, as in "Menu A" or "Size L".
  const words = foldedWords
    .filter((word, index) => !CONNECTING_WORDS.has(word) || index === foldedWords.length - 1)
    .map(normalizeSpelling);
  const prefixes = words.map((word) => [...word].slice(0, 2).join(''));
  return { words, packSize, blockingKeys: [prefixes.sort().join(''), getDistinctConsonants(words.join(''))] };
}

/** The value of `catalogue_items.match_key` for an item named `name`. */
export function createMatchKey(name: string): string {
  return parseProductName(name).blockingKeys.join(' ');
}

/** True if one insertion, deletion, substitution or transposition after the first letter makes the words equal. */
function isWithinOneEdit(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const hasEqualSuffixes = (firstOffset: number, secondOffset: number) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    index > 0 &&
    (hasEqualSuffixes(1, 1) ||
      hasEqualSuffixes(1, 0) ||
      hasEqualSuffixes(0, 1) ||
      (isTransposed && hasEqualSuffixes(2, 2)))
  );
}

function isSameWord(first: string, second: string): boolean {
  if (first === second) return true;
  if (EXACT_WORD_PATTERN.test(first + second)) return false;
  const hasSameConsonants = getDistinctConsonants(first) === getDistinctConsonants(second);
  const minLength = hasSameConsonants ? MIN_VOWEL_TYPO_LENGTH : MIN_CONSONANT_TYPO_LENGTH;
  return Math.max(first.length, second.length) >= minLength && isWithinOneEdit(first, second);
}

/** Word order is ignored, except that chocolate milk is not milk chocolate. */
function getComparisonOrder({ words }: ProductName): string[] {
  const isOrderSignificant =
    words.some((word) => MILK_WORDS.has(word)) && words.some((word) => CHOCOLATE_PATTERN.test(word));
  return isOrderSignificant ? words : [...words].sort();
}

/** True if the names denote one product, in any pack size. Every word needs a counterpart in the other name. */
export function isSameProduct(first: ProductName, second: ProductName): boolean {
  if (first.words.length === 0) return false;
  if (!first.blockingKeys.some((key, index) => key === second.blockingKeys[index])) return false;
  if (first.words.join('') === second.words.join('')) return true;
  if (first.words.length !== second.words.length) return false;
  const secondWords = getComparisonOrder(second);
  return getComparisonOrder(first).every((word, index) => isSameWord(word, secondWords[index] ?? ''));
}
