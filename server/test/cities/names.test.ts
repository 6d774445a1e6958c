import { describe, expect, it } from 'vitest';
import { readGeoNamesCities } from '../../src/cities/geonames.js';
import modelWrittenNames from '../../src/cities/model-written-names.json' with { type: 'json' };
import { createCorrectionKey, getNamesByLocale } from '../../src/cities/names.js';

function guessNames(country, name, alternateNames) {
  return getNamesByLocale({
    id: 0,
    name,
    alternateNames,
    country,
    region: null,
    lat: 0,
    lng: 0,
    population: 0,
  });
}

describe('guessed Russian name', () => {
  it('is the transliteration of the GeoNames name in Russia', () => {
    expect(guessNames('RU', 'Orenburg', ['Оренбург', 'Чкалов', 'Ырымбур', 'Ырынбур']).ru).toBe('Оренбург');
  });

  it('has the soft sign that Bulgarian omits', () => {
    expect(guessNames('UA', 'Mariupol', ['Мариупол', 'Мариуполь']).ru).toBe('Мариуполь');
  });

  it('is not a Bulgarian spelling', () => {
    expect(guessNames('CA', 'Markham', ['Маркъм']).ru).toBeUndefined();
  });

  it('is not a former name', () => {
    expect(guessNames('RU', 'Tver', ['Калинин']).ru).toBeUndefined();
  });
});

describe('guessed Chinese name', () => {
  it('is converted from traditional characters', () => {
    expect(guessNames('BR', 'Maringá', ['馬林加']).zh).toBe('马林加');
  });

  it('is converted from Japanese characters in Japan', () => {
    expect(guessNames('JP', 'Hiroshima', ['広島']).zh).toBe('广岛');
  });

  it('is the mainland rendering when there is one', () => {
    expect(guessNames('AU', 'Sydney', ['雪梨市', '悉尼']).zh).toBe('悉尼');
  });

  it('matches the pinyin name in China', () => {
    expect(guessNames('CN', 'Liancheng', ['莲峰', '连城']).zh).toBe('连城');
  });

  it('is not the Japanese spelling in China', () => {
    expect(guessNames('CN', 'Dezhou', ['徳州', '德州']).zh).toBe('德州');
  });

  it('has no "city" suffix', () => {
    expect(guessNames('CN', 'Wuxi', ['无锡市']).zh).toBe('无锡');
  });
});

describe('guessed Arabic name', () => {
  it('is not an Egyptian spelling', () => {
    expect(guessNames('US', 'Erie', ['ايرى', 'إيري']).ar).toBe('إيري');
  });

  it('has no vowel marks', () => {
    expect(guessNames('TN', 'Gafsa', ['قَفْصَة']).ar).toBe('قفصة');
  });
});

describe('model-written names', () => {
  it('belong to cities of the GeoNames list', async () => {
    const unmatchedKeys = new Set(Object.keys(modelWrittenNames));
    for await (const city of readGeoNamesCities(5000)) unmatchedKeys.delete(createCorrectionKey(city));
    expect([...unmatchedKeys]).toEqual([]);
  });

  it('are in the script of their locale', () => {
    const latinPattern = /^[\p{Script=Latin}\P{L}]+$/u;
    const patternsByField = {
      ...Object.fromEntries(['latin', 'alias', 'en', 'fr', 'es', 'de'].map((field) => [field, latinPattern])),
      ar: /^[\p{Script=Arabic}\P{L}]+$/u,
      ru: /^[\p{Script=Cyrillic}\P{L}]+$/u,
      zh: /^[\p{Script=Han}-]+$/u,
    };
    const invalidNames = Object.values(modelWrittenNames)
      .flatMap((names) => Object.entries(names))
      .filter(([field, name]) => name !== null && !patternsByField[field]?.test(name));
    expect(invalidNames).toEqual([]);
  });
});
