import { getCenterY, getHorizontalOverlap } from '../geometry.js';
import { findMinimum } from '../statistics.js';
import type { TextSpan } from '../types.js';
import { createRowIndex, isSameRow } from './lines.js';

const MAX_NEIGHBOUR_DISTANCE = 8;

interface Neighbour {
  line: TextSpan;
  /** Vertical space between the two lines, in ems of the smaller one. */
  gap: number;
}

export interface ColumnLinks {
  findAbove: (line: TextSpan) => Neighbour | undefined;
  findBelow: (line: TextSpan) => Neighbour | undefined;
  /** The previous line on the same row. */
  findBefore: (line: TextSpan) => TextSpan | undefined;
}

/** Links each line to the lines over and under it. Columns follow from these links and need no gutter detection. */
export function linkColumns(lines: TextSpan[], prices: TextSpan[]): ColumnLinks {
  const findLines = createRowIndex(lines);
  const findPrices = createRowIndex(prices);

  function findNeighbour(line: TextSpan, direction: 1 | -1): Neighbour | undefined {
    const y = getCenterY(line);
    const neighbour = findMinimum(findLines(y, line.fontSize * MAX_NEIGHBOUR_DISTANCE), (other) => {
      const distance = (getCenterY(other) - y) * direction;
      return distance > 0 && !isSameRow(line, other) && getHorizontalOverlap(line, other) > 0
        ? distance
        : Infinity;
    });
    if (!neighbour) return undefined;
    const [upper, lower] = direction === 1 ? [line, neighbour] : [neighbour, line];
    // A price between the two lines takes up space but does not separate them.
    const priceBottoms = findPrices((upper.bottom + lower.top) / 2, (lower.top - upper.bottom) / 2)
      .filter((price) => getHorizontalOverlap(price, upper) > 0)
      .map((price) => price.bottom);
    const space = lower.top - Math.max(upper.bottom, ...priceBottoms);
    return { line: neighbour, gap: space / Math.min(line.fontSize, neighbour.fontSize) };
  }

  function findBefore(line: TextSpan): TextSpan | undefined {
    return findMinimum(findLines(getCenterY(line), line.fontSize), (other) =>
      other.right <= line.left && isSameRow(line, other) ? line.left - other.right : Infinity,
    );
  }

  return {
    findBefore,
    findAbove: (line) => findNeighbour(line, -1),
    findBelow: (line) => findNeighbour(line, 1),
  };
}
