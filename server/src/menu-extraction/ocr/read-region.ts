import { getCenterX, getHeight, getWidth } from '../geometry.js';
import { findMinimum } from '../statistics.js';
import type { OcrEngine, Reading } from './engine.js';
import { drawRegion, type TextRegion } from './text-regions.js';

const LINE_HEIGHT = 56;
const RETRY_LINE_HEIGHT = 44;
const ACCEPTED_CONFIDENCE = 0.88;
/** Long lines are mostly descriptions, where a second reading costs the most and matters the least. */
const ACCEPTED_SENTENCE_CONFIDENCE = 0.6;
const MAX_NAME_LENGTH = 30;
/** How the Russian model reads the Latin letters of a size header. */
const RUSSIAN_SIZE_LETTERS: Record<string, string> = { $: 'S', м: 'M', М: 'M' };
const NON_LATIN_LANGUAGES = ['ar', 'ru', 'zh'];
const MAX_FOREIGN_SCRIPT_CONFIDENCE = 0.8;
const MIN_LATIN_CONFIDENCE = 0.85;
/** A region up to this many times as wide as it is high may be a price. */
const MAX_PRICE_ASPECT_RATIO = 5;
const NUMBER_PATTERN = /^[$€£¥]?\s?\d[\d.,/ ]*[$€£]?$/;

export interface RegionReading {
  region: TextRegion;
  reading: Reading;
}

/** Reads a region as a whole or in parts. */
export type RegionReader = (region: TextRegion) => Promise<RegionReading[]>;

/** The English model reads ASCII digits better than the models of other scripts do. */
export async function readAsciiNumber(engine: OcrEngine, region: TextRegion): Promise<Reading | null> {
  const reading = await engine.readLine(drawRegion(region), { language: 'en', height: LINE_HEIGHT });
  return NUMBER_PATTERN.test(reading.text) ? reading : null;
}

/** Reads a region, and tries other settings only while the result is uncertain. */
async function findBestReading(engine: OcrEngine, region: TextRegion): Promise<Reading> {
  const { language } = engine.options;
  const bitmap = drawRegion(region);
  const firstReading = await engine.readLine(bitmap, { language, height: LINE_HEIGHT });
  const isSentence = firstReading.text.length > MAX_NAME_LENGTH;
  if (firstReading.confidence >= (isSentence ? ACCEPTED_SENTENCE_CONFIDENCE : ACCEPTED_CONFIDENCE))
    return firstReading;

  const rawReading = await engine.readLine(bitmap, { language, height: RETRY_LINE_HEIGHT, isRaw: true });
  const readings = [firstReading, rawReading];
  const mayBePrice = getWidth(region) < getHeight(region) * MAX_PRICE_ASPECT_RATIO;
  if (mayBePrice && language !== 'en' && readings.some(({ text }) => /\p{Nd}/u.test(text))) {
    const number = await readAsciiNumber(engine, region);
    if (number) readings.push(number);
  }
  const bestReading = findMinimum(readings, (reading) => -reading.confidence) ?? firstReading;
  if (!NON_LATIN_LANGUAGES.includes(language) || bestReading.confidence >= MAX_FOREIGN_SCRIPT_CONFIDENCE)
    return bestReading;

  // Menus in other scripts have Latin brand names, headings and sizes.
  const latinReading = await engine.readLine(bitmap, {
    language: 'en',
    height: LINE_HEIGHT,
    isRaw: region.glyphs.length === 1,
  });
  return latinReading.confidence >= MIN_LATIN_CONFIDENCE && /^\p{L}/u.test(latinReading.text)
    ? latinReading
    : bestReading;
}

/** Tesseract overlooks a small decimal point. Restores it where the image has a dot between the last digits. */
function restoreDecimalPoint(text: string, { glyphs, marks }: TextRegion): string {
  const [, digits = '', suffix = ''] = /(?<![\d.,:])(\d{2,5})( ?\p{Sc})?$/u.exec(text) ?? [];
  const lastGlyphs = glyphs.toSorted((first, second) => second.left - first.left).slice(suffix ? 1 : 0);
  for (const decimalCount of [1, 2].filter((count) => count < digits.length)) {
    const [after, before] = lastGlyphs.slice(decimalCount - 1);
    if (!after || !before) break;
    const hasDot = marks.some(
      (mark) =>
        getCenterX(mark) >= before.right - 1 &&
        getCenterX(mark) <= after.left + 1 &&
        mark.top > before.bottom - getHeight(before) * 0.3 &&
        mark.top < before.bottom,
    );
    const index = text.length - suffix.length - decimalCount;
    if (hasDot) return `${text.slice(0, index)}.${text.slice(index)}`;
  }
  return text;
}

export async function readRegion(engine: OcrEngine, region: TextRegion): Promise<Reading> {
  const { text, confidence } = await findBestReading(engine, region);
  const sizeLetter = engine.options.language === 'ru' ? RUSSIAN_SIZE_LETTERS[text] : undefined;
  return { text: sizeLetter ?? restoreDecimalPoint(text, region), confidence };
}
