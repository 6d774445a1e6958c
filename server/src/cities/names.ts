import { distance } from 'fastest-levenshtein';
import { splitFoldedWords } from '../text/search.js';
import type { GeoNamesCity } from './geonames.js';
import { findTranslatedNames, type NamesByLocale } from './translated-names.js';

/** The alphabets exclude the additional letters of Persian, Urdu, Ukrainian and Serbian. */
const ARABIC_NAME_PATTERN = /^[\u0621-\u0652 ]+$/u;
const RUSSIAN_NAME_PATTERN = /^[А-ЯЁ][А-ЯЁа-яё -]+$/u;
/** GeoNames lists the label "日本語" ("Japanese") as a name of Mariupol. */
const CHINESE_NAME_PATTERN = /^(?!日本語$)\p{Script=Han}+$/u;
/** Excludes machine transliterations, which are in lower case, and airport codes. */
const LATIN_NAME_PATTERN = /^(?![A-Z]+$)(?=\p{Lu})[\p{Script=Latin} .'’-]+$/u;
const LEADING_ARTICLE_PATTERN = /^(?:(?:al|el|la|le|les|the) |ال)/u;

/** Latin alternate names come from every language: a shorter query would find London by "La", from "Lakana". */
const MIN_LATIN_ALTERNATE_QUERY_LENGTH = 4;

interface CitySearchKey {
  searchKey: string;
  minQueryLength: number;
  alternateName: string | null;
}

export function createCitySearchKey(name: string): string {
  return splitFoldedWords(name).join(' ');
}

/** Of the spellings in one alphabet, the one closest to all others is usually the standard one. */
function findMedoidName(names: string[], pattern: RegExp): string | undefined {
  const candidates = names.filter((name) => pattern.test(name));
  const sumDistances = (name: string) => candidates.reduce((sum, other) => sum + distance(name, other), 0);
  return candidates.toSorted((first, second) => sumDistances(first) - sumDistances(second))[0];
}

export function getNamesByLocale({ country, name, alternateNames }: GeoNamesCity): NamesByLocale {
  return (
    findTranslatedNames(country, name) ?? {
      ar: findMedoidName(alternateNames, ARABIC_NAME_PATTERN),
      ru: findMedoidName(alternateNames, RUSSIAN_NAME_PATTERN),
      zh: findMedoidName(alternateNames, CHINESE_NAME_PATTERN),
    }
  );
}

export function listSearchKeys(city: GeoNamesCity): CitySearchKey[] {
  const translatedNames = findTranslatedNames(city.country, city.name);
  const keys = new Map<string, CitySearchKey>();

  function addName(name: string, minQueryLength: number, alternateName: string | null): void {
    const fullKey = createCitySearchKey(name);
    for (const searchKey of [fullKey, fullKey.replace(LEADING_ARTICLE_PATTERN, '')]) {
      if (!keys.has(searchKey)) keys.set(searchKey, { searchKey, minQueryLength, alternateName });
    }
  }

  for (const name of [city.name, ...Object.values(translatedNames ?? {})]) addName(name, 1, null);
  for (const name of city.alternateNames) {
    const alternateName = translatedNames ? null : name;
    if (LATIN_NAME_PATTERN.test(name)) addName(name, MIN_LATIN_ALTERNATE_QUERY_LENGTH, alternateName);
    else if (
      [ARABIC_NAME_PATTERN, RUSSIAN_NAME_PATTERN, CHINESE_NAME_PATTERN].some((pattern) => pattern.test(name))
    ) {
      addName(name, 1, alternateName);
    }
  }
  return [...keys.values()];
}
