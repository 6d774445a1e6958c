import { getBoundingBox, getCenterX, getHeight, getWidth } from '../geometry.js';
import { readArabicIndicNumber, usesArabicIndicDigits } from './arabic-indic-digits.js';
import type { OcrEngine, Reading } from './engine.js';
import type { Component } from './ink.js';
import { readAsciiNumber, readRegion, type RegionReader, type RegionReading } from './read-region.js';
import type { TextRegion } from './text-regions.js';

/** In line heights. */
const MIN_WORD_GAP = 0.2;
const MIN_NUMBER_GAP = 0.12;
const MIN_NUMBER_CONFIDENCE = 0.75;
/** Low enough to mark the row as doubtful. */
const MIXED_LINE_CONFIDENCE = 0.7;

/** Digits are narrow, unlike joined letters, and neighbouring ones are equally high. */
function areAdjacentDigits(first: Component, second: Component): boolean {
  const height = Math.max(getHeight(first), getHeight(second));
  const offset = Math.max(Math.abs(first.top - second.top), Math.abs(first.bottom - second.bottom));
  return offset < height * 0.15 && Math.max(getWidth(first), getWidth(second)) < height;
}

function mayBeNumber(word: TextRegion): boolean {
  const height = getHeight(word);
  const hasLetterDot = word.marks.some(
    (mark) => mark.bottom < word.top + height * 0.3 || mark.top > word.bottom,
  );
  return !hasLetterDot && word.glyphs.every((glyph) => getWidth(glyph) < height * 1.1);
}

/** The part of `region` from the first of `glyphs` to the last, with the marks in that range. */
function selectPart(region: TextRegion, glyphs: Component[]): TextRegion {
  const box = getBoundingBox(glyphs);
  const marks = region.marks.filter((mark) => getCenterX(mark) > box.left && getCenterX(mark) < box.right);
  return { ...box, ink: region.ink, glyphs, marks };
}

function splitWords(region: TextRegion): TextRegion[] {
  const words: Component[][] = [];
  const glyphs = region.glyphs.toSorted((first, second) => first.left - second.left);
  for (const [index, glyph] of glyphs.entries()) {
    const word = words.at(-1) ?? [];
    const [previous, next] = [word.at(-1), glyphs[index + 1]];
    const minGap = next && areAdjacentDigits(glyph, next) ? MIN_NUMBER_GAP : MIN_WORD_GAP;
    const isNear = glyph.left - getBoundingBox(word).right < getHeight(region) * minGap;
    if (previous && (isNear || areAdjacentDigits(previous, glyph))) word.push(glyph);
    else words.push([glyph]);
  }
  return words.map((word) => selectPart(region, word));
}

/** Returns a reader that reads numbers apart from words: Tesseract drops digits in a line with both directions. */
export function createArabicReader(engine: OcrEngine, regions: TextRegion[]): RegionReader {
  const hasIndicDigits = usesArabicIndicDigits(regions.flatMap(splitWords).filter(mayBeNumber));

  async function readNumber(word: TextRegion): Promise<Reading | null> {
    if (!mayBeNumber(word)) return null;
    if (hasIndicDigits) return readArabicIndicNumber(word);
    const reading = await readAsciiNumber(engine, word);
    return reading && reading.confidence >= MIN_NUMBER_CONFIDENCE ? reading : null;
  }

  async function readPhrase(region: TextRegion): Promise<RegionReading> {
    const { text, confidence } = await readRegion(engine, region);
    const mayLackDigits = /\p{Nd}/u.test(text) && (hasIndicDigits || /\p{L}/u.test(text));
    return {
      region,
      reading: { text, confidence: mayLackDigits ? Math.min(confidence, MIXED_LINE_CONFIDENCE) : confidence },
    };
  }

  return async (region) => {
    const numbers: RegionReading[] = [];
    const phrases: Component[][] = [[]];
    for (const word of splitWords(region)) {
      const reading = getHeight(word) > getHeight(region) * 0.5 ? await readNumber(word) : null;
      if (reading) {
        numbers.push({ region: word, reading });
        phrases.push([]);
      } else phrases.at(-1)?.push(...word.glyphs);
    }
    if (numbers.length === 0) return [await readPhrase(region)];
    const readings = [...numbers];
    for (const glyphs of phrases.filter((phrase) => phrase.length > 0)) {
      readings.push(await readPhrase(selectPart(region, glyphs)));
    }
    return readings;
  };
}
