import { getHeight, getWidth } from '../geometry.js';
import { findMinimum } from '../statistics.js';
import type { OcrEngine, Reading } from './engine.js';
import { drawRegion, type TextRegion } from './text-regions.js';

const LINE_HEIGHT = 56;
const RETRY_LINE_HEIGHT = 44;
const ACCEPTED_CONFIDENCE = 0.88;
/** A region up to this many times as wide as it is high may be a price. */
const MAX_PRICE_ASPECT_RATIO = 5;
const NUMBER_PATTERN = /^[$€£¥]?\s?\d[\d.,/ ]*[$€£]?$/;

/** Reads a region, and tries other settings only while the result is uncertain. */
export async function readRegion(engine: OcrEngine, region: TextRegion): Promise<Reading> {
  const { language } = engine.options;
  const bitmap = drawRegion(region);
  const firstReading = await engine.readLine(bitmap, { language, height: LINE_HEIGHT });
  if (firstReading.confidence >= ACCEPTED_CONFIDENCE) return firstReading;

  const rawReading = await engine.readLine(bitmap, { language, height: RETRY_LINE_HEIGHT, isRaw: true });
  const readings = [firstReading, rawReading];
  const mayBePrice = getWidth(region) < getHeight(region) * MAX_PRICE_ASPECT_RATIO;
  if (mayBePrice && language !== 'en' && readings.some(({ text }) => /\d/.test(text))) {
    // The English model reads ASCII digits better than the models of other scripts do.
    const englishReading = await engine.readLine(bitmap, { language: 'en', height: LINE_HEIGHT });
    if (NUMBER_PATTERN.test(englishReading.text)) readings.push(englishReading);
  }
  return findMinimum(readings, (reading) => -reading.confidence) ?? firstReading;
}
