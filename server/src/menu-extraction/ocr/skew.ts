import { type Box, getBoundingBox, getCenterX, getCenterY, getHeight, getWidth } from '../geometry.js';
import { computeMedian, computeSum, findMinimum } from '../statistics.js';
import type { TextRegion } from './text-regions.js';

const MAX_SKEW_DEGREES = 20;
const SKEW_STEP_DEGREES = 0.25;
const MIN_PERSPECTIVE_LINE_COUNT = 5;

/**
 * Returns the clockwise angle of the text lines. Along that angle the glyph centres fall into the fewest
 * rows, which maximizes the sum of squared row counts.
 */
export function estimateSkewDegrees(glyphs: Box[]): number {
  const rowHeight = Math.max(2, computeMedian(glyphs.map(getHeight)) / 3);
  const stepCount = MAX_SKEW_DEGREES / SKEW_STEP_DEGREES;
  const angles = Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => (index - stepCount) * SKEW_STEP_DEGREES,
  );
  angles.sort((first, second) => Math.abs(first) - Math.abs(second));
  function measureAlignment(degrees: number): number {
    const [sine, cosine] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
    const rowCounts = new Map<number, number>();
    for (const glyph of glyphs) {
      const rowIndex = Math.round((getCenterY(glyph) * cosine - getCenterX(glyph) * sine) / rowHeight);
      rowCounts.set(rowIndex, (rowCounts.get(rowIndex) ?? 0) + 1);
    }
    return [...rowCounts.values()].reduce((total, count) => total + count ** 2, 0);
  }
  const bestAngle = findMinimum(angles, (degrees) => -measureAlignment(degrees)) ?? 0;
  // With few glyphs, some angle aligns them a little better by chance.
  const minGain = 1 + 2 / Math.sqrt(glyphs.length);
  return measureAlignment(bestAngle) > measureAlignment(0) * minGain ? bestAngle : 0;
}

interface WeightedPoint {
  x: number;
  y: number;
  weight: number;
}

/** Weighted least squares. */
function fitLine(points: WeightedPoint[]) {
  const totalWeight = computeSum(points.map(({ weight }) => weight)) || 1;
  const computeMean = (getValue: (point: WeightedPoint) => number) =>
    computeSum(points.map((point) => getValue(point) * point.weight)) / totalWeight;
  const [meanX, meanY] = [computeMean(({ x }) => x), computeMean(({ y }) => y)];
  const variance = computeMean(({ x }) => (x - meanX) ** 2);
  const slope = variance > 0 ? computeMean(({ x, y }) => (x - meanX) * (y - meanY)) / variance : 0;
  return { slope, intercept: meanY - slope * meanX };
}

/** Theil–Sen estimate over the glyph bottoms, which descenders do not bias. */
function estimateBaselineSlope({ glyphs, left, right }: TextRegion): number {
  return computeMedian(
    glyphs.flatMap((first) =>
      glyphs
        .filter((second) => second.left - first.left > (right - left) / 3)
        .map((second) => (second.bottom - first.bottom) / (getCenterX(second) - getCenterX(first))),
    ),
  );
}

/**
 * In a photo taken from the side, lines converge: their slope changes from the top of the page to the
 * bottom. Returns the vertical offset of a box from where it would be in a frontal view.
 */
export function estimatePerspective(regions: TextRegion[]): (box: Box) => number {
  const longRegions = regions.filter((region) => region.glyphs.length >= 8);
  if (longRegions.length < MIN_PERSPECTIVE_LINE_COUNT) return () => 0;
  const { slope, intercept } = fitLine(
    longRegions.map((region) => ({
      x: getCenterY(region),
      y: estimateBaselineSlope(region),
      weight: getWidth(region),
    })),
  );
  const centerX = getCenterX(getBoundingBox(longRegions));
  return (box) => (intercept + slope * getCenterY(box)) * (getCenterX(box) - centerX);
}
