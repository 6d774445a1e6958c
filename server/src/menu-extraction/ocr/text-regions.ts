import type { Locale } from '../../text/locales.js';
import {
  type Box,
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  getVerticalOverlap,
  getWidth,
} from '../geometry.js';
import { computeQuantile, computeSum, findMinimum } from '../statistics.js';
import type { Bitmap } from './bitmap.js';
import { mergeStackedStrokes } from './chinese-strokes.js';
import { type Component, findComponents } from './ink.js';
import { enlargeZeroDots } from './zero-dots.js';

const MIN_GLYPH_HEIGHT = 8;
const MAX_GLYPH_HEIGHT = 180;
const MAX_GLYPH_ASPECT_RATIO = 12;
const MAX_HEIGHT_RATIO = 2.4;
/** In line heights. A wider gap separates a name from its price, or two columns. */
const MAX_WORD_GAP = 0.9;
const TRAILING_GLYPH_COUNT = 4;
/** Relative to the page's text. Fainter regions are ornaments, watermarks or texture. */
const MIN_RELATIVE_CONTRAST = 0.27;

/** Adjacent glyphs on one line, which OCR reads in one call. Dot leaders and rules are left out. */
export interface TextRegion extends Box {
  ink: Bitmap;
  glyphs: Component[];
  /** Accents, dots and punctuation. */
  marks: Component[];
}

function isGlyph(component: Component): boolean {
  const [width, height] = [getWidth(component), getHeight(component)];
  const isRule = width > height * MAX_GLYPH_ASPECT_RATIO || (height > 70 && height > width * 8);
  const isDot =
    height < 14 && width < height * 1.5 && width > height * 0.7 && component.area > width * height * 0.7;
  return height >= MIN_GLYPH_HEIGHT && height <= MAX_GLYPH_HEIGHT && !isRule && !isDot;
}

/** The height of capitals and ascenders. */
export function getGlyphHeight(region: TextRegion): number {
  return computeQuantile(region.glyphs.map(getHeight), 0.8);
}

/** The cost of putting two boxes on one line; infinite when they do not belong together. */
function computeLinkCost(first: Box, second: Box): number {
  const minHeight = Math.min(getHeight(first), getHeight(second));
  const maxHeight = Math.max(getHeight(first), getHeight(second));
  const gap = -getHorizontalOverlap(first, second);
  const isLinked =
    gap < maxHeight * MAX_WORD_GAP &&
    maxHeight < minHeight * MAX_HEIGHT_RATIO &&
    getVerticalOverlap(first, second) > minHeight * 0.55;
  return isLinked ? Math.max(gap, 0) + 2 * Math.abs(getCenterY(first) - getCenterY(second)) : Infinity;
}

/** Chains glyphs from left to right. Comparing with a chain's last glyphs lets it follow a curved line. */
function chainGlyphs(glyphs: Component[]): Component[][] {
  const chains: { glyphs: Component[]; tail: Box }[] = [];
  let openChains: typeof chains = [];
  for (const glyph of glyphs.toSorted((first, second) => first.left - second.left)) {
    openChains = openChains.filter(
      ({ tail }) => glyph.left - tail.right < getHeight(tail) * MAX_HEIGHT_RATIO,
    );
    const chain = findMinimum(openChains, ({ tail }) => computeLinkCost(tail, glyph));
    if (chain) {
      chain.glyphs.push(glyph);
      chain.tail = getBoundingBox(chain.glyphs.slice(-TRAILING_GLYPH_COUNT));
    } else {
      const newChain = { glyphs: [glyph], tail: glyph };
      chains.push(newChain);
      openChains.push(newChain);
    }
  }
  return chains.map((chain) => chain.glyphs);
}

function isMarkOf(mark: Box, region: Box): boolean {
  const height = getHeight(region);
  return (
    getHeight(mark) < height * 0.62 &&
    getWidth(mark) < height * 2.5 &&
    getCenterX(mark) > region.left &&
    getCenterX(mark) < region.right + height * 0.3 &&
    getCenterY(mark) > region.top - height * 0.3 &&
    getCenterY(mark) < region.bottom + height * 0.25
  );
}

/** Joins chains that punctuation or the separate strokes of a Chinese character interrupted. */
function mergeChains(chains: Component[][], ink: Bitmap): TextRegion[] {
  const fragments = chains
    .map((glyphs): TextRegion => ({ ...getBoundingBox(glyphs), ink, glyphs, marks: [] }))
    .sort((first, second) => getWidth(second) * getHeight(second) - getWidth(first) * getHeight(first));
  const regions: TextRegion[] = [];
  for (const fragment of fragments) {
    const region = findMinimum(regions, (candidate) => computeLinkCost(candidate, fragment));
    if (region) {
      Object.assign(region, getBoundingBox([region, fragment]));
      region.glyphs.push(...fragment.glyphs);
    } else if (!regions.some((candidate) => isMarkOf(fragment, candidate))) regions.push(fragment);
  }
  if (regions.length === chains.length) return regions;
  return mergeChains(
    regions.map((region) => region.glyphs),
    ink,
  );
}

const COMPONENT_CORRECTIONS: Partial<Record<Locale, (components: Component[]) => Component[]>> = {
  ar: enlargeZeroDots,
  zh: mergeStackedStrokes,
};

function groupComponents(ink: Bitmap, language: Locale): TextRegion[] {
  const components = COMPONENT_CORRECTIONS[language]?.(findComponents(ink)) ?? findComponents(ink);
  const regions = mergeChains(chainGlyphs(components.filter(isGlyph)), ink);
  const glyphs = new Set(regions.flatMap((region) => region.glyphs));
  for (const mark of components.filter((component) => !glyphs.has(component))) {
    const owner = findMinimum(regions, (region) =>
      isMarkOf(mark, region) ? Math.abs(getCenterY(mark) - getCenterY(region)) : Infinity,
    );
    owner?.marks.push(mark);
  }
  return regions;
}

function getContrast({ glyphs }: TextRegion): number {
  return computeQuantile(
    glyphs.map((glyph) => glyph.peakContrast),
    0.5,
  );
}

function getInkAmount({ glyphs }: TextRegion): number {
  return computeSum(glyphs.map((glyph) => glyph.area * glyph.peakContrast));
}

/** The gaps between bold letters and the halo around them appear as faint text of the opposite polarity. */
function isHaloOf(region: TextRegion, other: TextRegion): boolean {
  return (
    region.ink !== other.ink &&
    getHorizontalOverlap(region, other) > getWidth(region) * 0.5 &&
    getVerticalOverlap(region, other) > getHeight(region) * 0.3 &&
    getContrast(region) < getContrast(other) &&
    getInkAmount(region) < getInkAmount(other)
  );
}

export function findTextRegions(inks: Bitmap[], language: Locale): TextRegion[] {
  const regions = inks.flatMap((ink) => groupComponents(ink, language));
  const words = regions.filter((region) => region.glyphs.length >= 4);
  const minContrast = computeQuantile(words.map(getContrast), 0.75) * MIN_RELATIVE_CONTRAST;
  return regions.filter(
    (region) => getContrast(region) >= minContrast && !regions.some((other) => isHaloOf(region, other)),
  );
}

/**
 * Draws the region black on white, without its neighbours. The space between consecutive glyphs is included,
 * because a thin decimal point can be too faint to become a component.
 */
export function drawRegion({ ink, glyphs, marks }: TextRegion): Bitmap {
  const orderedGlyphs = glyphs.toSorted((first, second) => first.left - second.left);
  const components = [
    ...marks,
    ...orderedGlyphs.map((_, index) => getBoundingBox(orderedGlyphs.slice(index, index + 2))),
  ];
  const bounds = getBoundingBox(components);
  const margin = Math.ceil(getHeight(bounds) * 0.3) + 1;
  const width = getWidth(bounds) + 2 * margin;
  const height = getHeight(bounds) + 2 * margin;
  const contrasts = new Uint8Array(width * height);
  for (const { left, top, right, bottom } of components) {
    for (let y = top - 1; y <= bottom; y++) {
      const row = ink.pixels.subarray(y * ink.width + left - 1, y * ink.width + right + 1);
      contrasts.set(row, (y - bounds.top + margin) * width + left - 1 - bounds.left + margin);
    }
  }
  const peak = contrasts.reduce((maximum, contrast) => Math.max(maximum, contrast), 1);
  const pixels = contrasts.map((contrast) => 255 * Math.max(0, Math.min(1, 1.2 - (1.5 * contrast) / peak)));
  return { pixels, width, height };
}
