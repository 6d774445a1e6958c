import { splitFoldedWords } from '../text/search.js';
import { extractPackSize, type PackSize } from './pack-size.js';

export interface ProductName {
  /** In their original order, without connecting words and with spelling variants unified. */
  words: string[];
  /** The words spelled as one, which is the same for "Eis-Kaffee" and "Eiskaffee". */
  compound: string;
  /** True when a preposition makes the order of the words significant, as in "Arroz con leche". */
  hasPreposition: boolean;
  packSize: PackSize | null;
  /** Indexed in the database. Two names are compared only if they share at least one of these. */
  blockingKeys: [prefixKey: string, consonantKey: string];
}

// "the" is absent because it is also the folded form of the French "thé".
const PREPOSITIONS = new Set(
  'a al au aux avec con d de del des du en in mit of vom von with из с со مع'.split(' '),
);
const CONNECTING_WORDS = new Set([
  ...PREPOSITIONS,
  ...'and el et l la las le les los n und y и و'.split(' '),
]);

/** Applied in order to each folded word. */
const SPELLING_REPLACEMENTS: [RegExp, string][] = [
  [/^[بو]?ال(?=..)/u, ''],
  [/ه$/u, 'ا'],
  [/[غگ]/gu, 'ج'],
  [/پ/gu, 'ب'],
  [/ڤ/gu, 'ف'],
  [/(?<=[a-z]{3})ies?$/, 'y'],
  [/(?<=[aeo]u)x$/, ''],
  [/(?<=[a-z]{3}e[lr]?)n$/, ''],
  [/ough(?!t)/g, 'o'],
  [/(?<=[aou])e(?=.)/g, ''],
  [/gh(?=[aeiou])/g, 'g'],
  [/^c(?=e[^a]|i)/, 's'],
  [/(?<=.)v/g, 'b'],
  [/(?<=[a-z]{4})p$/, 'b'],
  [/tz/g, 'z'],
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
  const isConnecting = (word: string, index: number) =>
    CONNECTING_WORDS.has(word) && index < foldedWords.length - 1;
  const contentWords = foldedWords.filter((word, index) => !isConnecting(word, index));
  const words = contentWords.map(normalizeSpelling);
  const compound = normalizeSpelling(contentWords.join(''));
  const prefixes = words.map((word) => [...word].slice(0, 2).join(''));
  return {
    words,
    compound,
    hasPreposition: foldedWords.slice(1, -1).some((word) => PREPOSITIONS.has(word)),
    packSize,
    blockingKeys: [prefixes.sort().join(''), getDistinctConsonants(compound)],
  };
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

/** The gender ending tells Spanish and Italian nouns apart: pimienta is not pimiento. */
function hasOtherGender(first: string, second: string): boolean {
  const endings = first.slice(-1) + second.slice(-1);
  return (endings === 'ao' || endings === 'oa') && first.slice(0, -1) === second.slice(0, -1);
}

function isSameWord(first: string, second: string): boolean {
  if (first === second) return true;
  if (EXACT_WORD_PATTERN.test(first + second) || hasOtherGender(first, second)) return false;
  const hasSameConsonants = getDistinctConsonants(first) === getDistinctConsonants(second);
  const minLength = hasSameConsonants ? MIN_VOWEL_TYPO_LENGTH : MIN_CONSONANT_TYPO_LENGTH;
  return Math.max(first.length, second.length) >= minLength && isWithinOneEdit(first, second);
}

/** Chocolate milk is not milk chocolate, and "Arroz con leche" is not "Leche de arroz". */
function isOrderSignificant(first: ProductName, second: ProductName): boolean {
  const { words } = first;
  return (
    (first.hasPreposition && second.hasPreposition) ||
    (words.some((word) => MILK_WORDS.has(word)) && words.some((word) => CHOCOLATE_PATTERN.test(word)))
  );
}

function hasSameWords(firstWords: string[], secondWords: string[]): boolean {
  return firstWords.every((word, index) => isSameWord(word, secondWords[index] ?? ''));
}

/** True if the names denote one product, in any pack size. Every word needs a counterpart in the other name. */
export function isSameProduct(first: ProductName, second: ProductName): boolean {
  if (first.words.length === 0) return false;
  if (!first.blockingKeys.some((key, index) => key === second.blockingKeys[index])) return false;
  if (first.compound === second.compound) return true;
  if (first.words.length !== second.words.length) return false;
  if (hasSameWords(first.words, second.words)) return true;
  return !isOrderSignificant(first, second) && hasSameWords(first.words.toSorted(), second.words.toSorted());
}
