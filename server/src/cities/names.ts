import { LOCALES, type Locale } from '../text/locales.js';
import type { GeoNamesCity } from './geonames.js';
import {
  ARABIC_NAME_PATTERN,
  CHINESE_NAME_PATTERN,
  guessArabicName,
  guessChineseName,
  guessRussianName,
  RUSSIAN_NAME_PATTERN,
} from './guess-names.js';
import modelWrittenNames from './model-written-names.json' with { type: 'json' };
import { createCitySearchKey } from './search-key.js';

type NamesByLocale = Partial<Record<Locale, string>>;

/**
 * `latin` replaces the GeoNames name in every locale without a name of its own, and `alias` is searched but never
 * shown. Null discards the guessed name of a locale.
 */
type NameCorrections = Partial<Record<Locale | 'latin' | 'alias', string | null>>;

interface CitySearchKey {
  searchKey: string;
  isAlternate: boolean;
}

const CORRECTIONS_BY_CITY: Record<string, NameCorrections> = modelWrittenNames;

/** Excludes machine transliterations, which are in lower case, airport codes and names of under four characters. */
const LATIN_NAME_PATTERN = /^(?![A-Z]+$)(?=\p{Lu})[\p{Script=Latin} .'’-]{4,}$/u;
const SEARCHED_NAME_PATTERNS = [
  LATIN_NAME_PATTERN,
  ARABIC_NAME_PATTERN,
  RUSSIAN_NAME_PATTERN,
  CHINESE_NAME_PATTERN,
];
const LEADING_ARTICLE_PATTERN = /^(?:(?:al|el|la|le|les|the|эль) |ال)/u;

/** The key of `city` in `model-written-names.json`. The id separates cities with the same name. */
export function createCorrectionKey({ country, name, id }: GeoNamesCity): string {
  return `${country} ${name} ${id}`;
}

/** Omits the locales in which the city has its GeoNames name. */
export function getNamesByLocale(city: GeoNamesCity): NamesByLocale {
  const names: NameCorrections = {
    ar: guessArabicName(city),
    ru: guessRussianName(city),
    zh: guessChineseName(city),
    ...CORRECTIONS_BY_CITY[createCorrectionKey(city)],
  };
  const namesByLocale: NamesByLocale = {};
  for (const locale of LOCALES) {
    const name = names[locale] ?? names.latin;
    if (name) namesByLocale[locale] = name;
  }
  return namesByLocale;
}

export function listSearchKeys(city: GeoNamesCity, namesByLocale: NamesByLocale): CitySearchKey[] {
  const keys = new Map<string, CitySearchKey>();

  function addName(name: string, isAlternate: boolean): void {
    const fullKey = createCitySearchKey(name);
    for (const searchKey of [fullKey, fullKey.replace(LEADING_ARTICLE_PATTERN, '')]) {
      if (!keys.has(searchKey)) keys.set(searchKey, { searchKey, isAlternate });
    }
  }

  const alias = CORRECTIONS_BY_CITY[createCorrectionKey(city)]?.alias;
  for (const name of [city.name, ...Object.values(namesByLocale), alias]) {
    if (name) addName(name, false);
  }
  for (const name of city.alternateNames) {
    if (SEARCHED_NAME_PATTERNS.some((pattern) => pattern.test(name))) addName(name, true);
  }
  return [...keys.values()];
}
