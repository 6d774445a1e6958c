import anyAscii from 'any-ascii';
import { distance } from 'fastest-levenshtein';
import { Converter } from 'opencc-js/t2cn';
import type { GeoNamesCity } from './geonames.js';

/** The alphabets exclude the additional letters of Persian, Urdu, Ukrainian and Serbian. */
export const ARABIC_NAME_PATTERN = /^[\u0621-\u0652 ]+$/u;
export const RUSSIAN_NAME_PATTERN = /^[А-ЯЁ][А-ЯЁа-яё -]+$/u;
/** GeoNames lists the label "日本語" ("Japanese") as a name of some cities. */
export const CHINESE_NAME_PATTERN = /^(?!日本語$)\p{Script=Han}{2,}$/u;

/** Letter sequences of Bulgarian, Ukrainian and Belarusian, and the Moksha suffix "ош". */
const NON_RUSSIAN_SPELLING_PATTERN = /ъ(?![еёюя])|[сц]ьк|ньск|ць|[жч]ы|ьйо| ош$/iu;
/** Bulgarian, Macedonian and Serbian spell a name without these letters, hyphens and double consonants. */
const RUSSIAN_SPELLING_PATTERN = /ь(?!о)|льо|(^|[аиоу])э|[ё-]|([клмнпрст])\2/iu;
/** Egyptian Arabic, Persian and Uyghur use other letters for an initial hamza, yeh, a final "ng" and teh marbuta. */
const NON_STANDARD_ARABIC_SPELLING_PATTERN = /^ا(?!ل)|^آ|ى|نج$|ه$/u;
const ARABIC_DIACRITIC_PATTERN = /[\u064B-\u0652]/gu;
/** The suffixes "city" and "town". A name of two characters, such as 沙市, keeps its suffix. */
const CHINESE_SUFFIX_PATTERN = /(?<=..)[市镇]$/u;

/** A Cyrillic name with a larger `getTransliterationDistance` is usually a former name. */
const MAX_TRANSLITERATION_DISTANCE = 0.7;

const convertTraditional = Converter({ from: 't', to: 'cn' });
const convertJapanese = Converter({ from: 'jp', to: 'cn' });

function transliterateName(name: string): string {
  return anyAscii(name)
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

/** Edit distance per letter, from 0 to 1. */
function getRelativeDistance(first: string, second: string): number {
  return distance(first, second) / Math.max(first.length, second.length, 1);
}

function getTransliterationDistance(name: string, city: GeoNamesCity): number {
  return getRelativeDistance(transliterateName(name), transliterateName(city.name));
}

/** Of several spellings, the one closest to the others is usually the standard one. */
function getMeanDistance(name: string, candidates: string[]): number {
  return candidates.reduce((sum, other) => sum + getRelativeDistance(name, other), 0) / candidates.length;
}

function findLowestCostName(candidates: string[], getCost: (name: string) => number): string | undefined {
  return candidates.toSorted((first, second) => getCost(first) - getCost(second))[0];
}

export function guessRussianName(city: GeoNamesCity): string | undefined {
  const candidates = city.alternateNames.filter(
    (name) =>
      RUSSIAN_NAME_PATTERN.test(name) &&
      !NON_RUSSIAN_SPELLING_PATTERN.test(name) &&
      getTransliterationDistance(name, city) <= MAX_TRANSLITERATION_DISTANCE,
  );
  // In Russia, the GeoNames name is itself a transliteration of the Russian name.
  const spellingWeight = city.country === 'RU' ? 0.1 : 2;
  return findLowestCostName(
    candidates,
    (name) =>
      getTransliterationDistance(name, city) +
      spellingWeight * (getMeanDistance(name, candidates) - (RUSSIAN_SPELLING_PATTERN.test(name) ? 0.1 : 0)),
  );
}

export function guessArabicName(city: GeoNamesCity): string | undefined {
  const candidates = city.alternateNames
    .filter((name) => ARABIC_NAME_PATTERN.test(name))
    .map((name) => name.replace(ARABIC_DIACRITIC_PATTERN, ''));
  return findLowestCostName(
    candidates,
    (name) => getMeanDistance(name, candidates) + (NON_STANDARD_ARABIC_SPELLING_PATTERN.test(name) ? 0.5 : 0),
  );
}

export function guessChineseName(city: GeoNamesCity): string | undefined {
  const names = city.alternateNames.filter((name) => CHINESE_NAME_PATTERN.test(name));
  const convertToSimplified = city.country === 'JP' ? convertJapanese : convertTraditional;
  const candidates = names.map((name) => convertToSimplified(name).replace(CHINESE_SUFFIX_PATTERN, ''));
  if (city.country === 'CN') {
    // The GeoNames name is pinyin, which also matches the Japanese spelling of the name.
    return findLowestCostName(
      candidates,
      (name) => getTransliterationDistance(name, city) + (convertJapanese(name) === name ? 0 : 0.01),
    );
  }
  // A name that needed conversion is often a Taiwanese or Cantonese rendering.
  return findLowestCostName(
    candidates,
    (name) => getMeanDistance(name, candidates) + (names.includes(name) ? 0 : 0.5),
  );
}
