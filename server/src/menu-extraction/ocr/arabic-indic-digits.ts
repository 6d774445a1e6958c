/** Tesseract's Arabic model misreads most Arabic-Indic digits, so they are matched against reference shapes. */
import { getCenterY, getHeight, getWidth } from '../geometry.js';
import { findMinimum } from '../statistics.js';
import digitShapes from './digit-shapes.json' with { type: 'json' };
import type { Reading } from './engine.js';
import { compareShapes, measureShape } from './glyph-shape.js';
import type { Component } from './ink.js';
import type { TextRegion } from './text-regions.js';

const MIN_SIMILARITY = 0.8;
const MAX_DIGIT_COUNT = 7;
/** Only ١ is narrower than this, relative to its height. */
const MAX_ONE_ASPECT_RATIO = 0.4;

const REFERENCES = Object.entries(digitShapes).flatMap(([digit, shapes]) =>
  shapes.map((shape) => ({ digit, shape: [...shape].map(Number) })),
);

function matchDigit(word: TextRegion, glyph: Component): Reading {
  const aspectRatio = getWidth(glyph) / getHeight(glyph);
  const shape = measureShape(word.ink, glyph);
  const matches = REFERENCES.filter(
    ({ digit }) => aspectRatio < 1.2 && (digit === '1') === aspectRatio < MAX_ONE_ASPECT_RATIO,
  ).map((reference) => ({ text: reference.digit, confidence: compareShapes(shape, reference.shape) }));
  return findMinimum(matches, (match) => -match.confidence) ?? { text: '', confidence: 0 };
}

function readCharacter(word: TextRegion, component: Component): Reading {
  if (component.isDot) return { text: '0', confidence: 1 };
  if (getHeight(component) > getHeight(word) * 0.55) return matchDigit(word, component);
  const isAtBaseline = getCenterY(component) > word.top + getHeight(word) * 0.7;
  return { text: ',', confidence: isAtBaseline ? 1 : 0 };
}

/** Reads `word` as a number in Arabic-Indic digits and returns it in ASCII digits, or null if it is none. */
export function readArabicIndicNumber(word: TextRegion): Reading | null {
  const components = [...word.glyphs, ...word.marks].sort((first, second) => first.left - second.left);
  if (components.length > MAX_DIGIT_COUNT) return null;
  const characters = components.map((component) => readCharacter(word, component));
  const text = characters.map((character) => character.text).join('');
  const similarity = Math.min(...characters.map((character) => character.confidence));
  // The square maps the weaker matches below the confidence at which a row is marked as doubtful.
  return similarity >= MIN_SIMILARITY && /^\d+(,\d+)?$/.test(text)
    ? { text, confidence: similarity ** 2 }
    : null;
}

/** ١, ٥, ٦ and ٩ resemble 1, 0, 7 and 9, so only the other digits show which system a page uses. */
export function usesArabicIndicDigits(words: TextRegion[]): boolean {
  const numbers = words.map(readArabicIndicNumber);
  return (
    numbers.filter((number) => number && number.confidence > 0.8 && /[23478]/.test(number.text)).length >= 2
  );
}
