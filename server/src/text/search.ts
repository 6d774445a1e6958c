import { normalizeIdentifier } from './normalize.js';

/** Letters that are spelling variants but have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ـ: '',
};
const REPLACED_LETTER_PATTERN = new RegExp(Object.keys(LETTER_REPLACEMENTS).join('|'), 'gu');
const WORD_PATTERN = /\p{Script=Han}+|(?:(?!\p{Script=Han})[\p{L}\p{N}])+/gu;
const HAN_PATTERN = /\p{Script=Han}/u;
/** PostgreSQL refuses a token of over 2,046 bytes, and normalization can multiply the length of a word. */
const MAX_TOKEN_LENGTH = 100;
const ARABIC_ARTICLE_PATTERN = /^ال(?=..)/u;

/** Removes differences of case, accents and Arabic spelling. Punctuation and spaces are kept. */
export function foldText(text: string): string {
  return normalizeIdentifier(text)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Splits `text` into folded words. A run of Chinese characters is one word. */
export function splitFoldedWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

function splitSearchWords(text: string): string[] {
  return splitFoldedWords(text).map((word) =>
    HAN_PATTERN.test(word) ? word : [...word].slice(0, MAX_TOKEN_LENGTH).join(''),
  );
}

/** Chinese has no word separators, so each character and its successor form a token. */
function createBigrams(word: string): string[] {
  const characters = [...word];
  return characters.map((character, index) => character + (characters[index + 1] ?? ''));
}

/** Value for a `tsvector` column that `createSearchQuery` can match. Bind it as `$1::tsvector`. */
export function createSearchVector(text: string): string {
  const tokens = splitSearchWords(text).flatMap((word) =>
    HAN_PATTERN.test(word) ? createBigrams(word) : [word, word.replace(ARABIC_ARTICLE_PATTERN, '')],
  );
  return [...new Set(tokens)].join(' ');
}

/** Prefix query that requires every word of `text`, or null without a word. Bind it as `$1::tsquery`. */
export function createSearchQuery(text: string): string | null {
  const tokens = splitSearchWords(text).flatMap((word) =>
    HAN_PATTERN.test(word) ? createBigrams(word) : [word.replace(ARABIC_ARTICLE_PATTERN, '')],
  );
  return tokens.length > 0 ? tokens.map((token) => `${token}:*`).join(' & ') : null;
}
