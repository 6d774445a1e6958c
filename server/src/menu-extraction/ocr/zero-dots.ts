import { getCenterY, getHeight, getWidth } from '../geometry.js';
import type { Component } from './ink.js';

function isZeroAfter(dot: Component, digit: Component): boolean {
  const height = getHeight(digit);
  const gap = dot.left - digit.right;
  return (
    gap >= 0 &&
    gap < height * 0.7 &&
    getWidth(digit) < height &&
    Math.abs(getCenterY(dot) - getCenterY(digit)) < height * 0.17 &&
    [getWidth(dot), getHeight(dot)].every((size) => size > height * 0.14 && size < height * 0.42)
  );
}

/** The Arabic-Indic zero is a dot. Giving it the height of the digit before it keeps it in its number. */
export function enlargeZeroDots(components: Component[]): Component[] {
  const orderedComponents = components.toSorted((first, second) => first.left - second.left);
  const precedingComponents: Component[] = [];
  for (const component of orderedComponents) {
    const isSolid = component.area > getWidth(component) * getHeight(component) * 0.45;
    const digit = isSolid
      ? precedingComponents.findLast((other) => isZeroAfter(component, other))
      : undefined;
    precedingComponents.push(
      digit ? { ...component, top: digit.top, bottom: digit.bottom, isDot: true } : component,
    );
  }
  return precedingComponents;
}
