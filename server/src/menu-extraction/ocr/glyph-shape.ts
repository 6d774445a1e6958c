import { getHeight, getWidth } from '../geometry.js';
import type { Bitmap } from './bitmap.js';
import type { Component } from './ink.js';

const COLUMN_COUNT = 6;
const ROW_COUNT = 8;

/** The ink density, from 0 to 9, of each cell of a grid over the glyph, row by row. */
export function measureShape(ink: Bitmap, glyph: Component): number[] {
  return Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, cellIndex) => {
    const getX = (column: number) => glyph.left + (column * getWidth(glyph)) / COLUMN_COUNT;
    const getY = (row: number) => glyph.top + (row * getHeight(glyph)) / ROW_COUNT;
    const [column, row] = [cellIndex % COLUMN_COUNT, Math.floor(cellIndex / COLUMN_COUNT)];
    let [inkCount, pixelCount] = [0, 0];
    for (let y = Math.floor(getY(row)); y < getY(row + 1); y++) {
      for (let x = Math.floor(getX(column)); x < getX(column + 1); x++) {
        pixelCount++;
        if ((ink.pixels[y * ink.width + x] ?? 0) > glyph.peakContrast / 2) inkCount++;
      }
    }
    return Math.round((9 * inkCount) / pixelCount);
  });
}

/** Cosine similarity, from 0 to 1. */
export function compareShapes(first: number[], second: number[]): number {
  const product = first.reduce((total, density, index) => total + density * (second[index] ?? 0), 0);
  return product / (Math.hypot(...first) * Math.hypot(...second) || 1);
}
