import {
  getBoundingBox,
  getHeight,
  getHorizontalOverlap,
  getVerticalOverlap,
  getWidth,
} from '../geometry.js';
import type { Component } from './ink.js';

const MIN_STROKE_WIDTH = 16;
const MAX_STROKE_WIDTH = 90;

/** Joins the horizontal strokes of characters such as 三 and 豆, which are too flat to be glyphs themselves. */
export function mergeStackedStrokes(components: Component[]): Component[] {
  const remaining = new Set(components);
  const wideComponents = components.filter((component) => getWidth(component) >= MIN_STROKE_WIDTH);
  for (const stroke of wideComponents.filter((component) => getWidth(component) > getHeight(component) * 2)) {
    const target = wideComponents.find((other) => {
      const width = Math.max(getWidth(stroke), getWidth(other));
      if (other === stroke || getHorizontalOverlap(stroke, other) < width * 0.6 || !remaining.has(other))
        return false;
      const isNear = -getVerticalOverlap(stroke, other) < width * 0.3;
      return isNear && width < MAX_STROKE_WIDTH && getHeight(getBoundingBox([stroke, other])) < width * 1.1;
    });
    if (!target) continue;
    Object.assign(target, getBoundingBox([stroke, target]));
    target.area += stroke.area;
    target.perimeter += stroke.perimeter;
    remaining.delete(stroke);
  }
  return [...remaining];
}
