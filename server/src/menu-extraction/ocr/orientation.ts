import type { Locale } from '../../text/locales.js';
import { getHeight, getWidth } from '../geometry.js';
import { computeSum } from '../statistics.js';
import { type Bitmap, rotateBitmap } from './bitmap.js';
import type { OcrEngine } from './engine.js';
import { estimateSkewDegrees } from './skew.js';
import { drawRegion, findTextRegions, type TextRegion } from './text-regions.js';

const MIN_CORRECTED_SKEW_DEGREES = 0.5;
const SAMPLE_COUNT = 6;
const SAMPLE_ASPECT_RATIO = 7;
/** Text on its side stays below this. */
const HORIZONTAL_CONFIDENCE = 0.7;
/** Upside-down Latin text can reach 0.7, so ruling it out takes more. */
const UPRIGHT_CONFIDENCE = 0.85;
/** Most photos are upright, so another orientation must read clearly better. */
const ROTATION_MARGIN = 0.1;

function rotateInks(inks: Bitmap[], degrees: number): Promise<Bitmap[]> {
  return Promise.all(inks.map((ink) => rotateBitmap(ink, degrees)));
}

async function findLevelRegions(inks: Bitmap[], language: Locale): Promise<TextRegion[]> {
  const regions = findTextRegions(inks, language);
  const skewDegrees = estimateSkewDegrees(
    regions.flatMap(({ glyphs }) => (glyphs.length >= 3 ? glyphs : [])),
  );
  if (Math.abs(skewDegrees) < MIN_CORRECTED_SKEW_DEGREES) return regions;
  return findTextRegions(await rotateInks(inks, -skewDegrees), language);
}

/** Mean OCR confidence of a few regions that have the proportions of a short phrase. */
async function measureLegibility(engine: OcrEngine, regions: TextRegion[]): Promise<number> {
  const getDeviation = (region: TextRegion) =>
    Math.abs(getWidth(region) / getHeight(region) - SAMPLE_ASPECT_RATIO);
  const samples = regions
    .filter((region) => region.glyphs.length >= 3 && getWidth(region) > 2 * getHeight(region))
    .sort((first, second) => getDeviation(first) - getDeviation(second))
    .slice(0, SAMPLE_COUNT);
  const confidences: number[] = [];
  for (const region of samples) {
    const reading = await engine.readLine(drawRegion(region), {
      language: engine.options.language,
      height: 48,
    });
    confidences.push(reading.confidence);
  }
  // Text on its side yields few samples, and one of them can read well by chance.
  return computeSum(confidences) / SAMPLE_COUNT;
}

/** Returns the text regions after correcting skew and a rotation by a multiple of 90 degrees. */
export async function findUprightRegions(engine: OcrEngine, inks: Bitmap[]): Promise<TextRegion[]> {
  let bestRegions = await findLevelRegions(inks, engine.options.language);
  let bestLegibility = await measureLegibility(engine, bestRegions);
  let bestDegrees = 0;
  for (const degrees of [90, 270, 180]) {
    const isOpposite = degrees - bestDegrees === 180;
    if (bestLegibility >= (isOpposite ? UPRIGHT_CONFIDENCE : HORIZONTAL_CONFIDENCE)) continue;
    const regions = await findLevelRegions(await rotateInks(inks, degrees), engine.options.language);
    const legibility = await measureLegibility(engine, regions);
    if (legibility > bestLegibility + ROTATION_MARGIN) {
      [bestRegions, bestLegibility, bestDegrees] = [regions, legibility, degrees];
    }
  }
  return bestRegions;
}
