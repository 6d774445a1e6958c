import { randomInt } from 'node:crypto';

export interface RandomSource {
  /** Returns a uniformly distributed integer in [0, `exclusiveMaximum`). */
  nextInteger(exclusiveMaximum: number): number;
}

export const cryptographicRandomSource: RandomSource = {
  nextInteger: (exclusiveMaximum) => randomInt(exclusiveMaximum),
};

const FRACTION_RESOLUTION = 2 ** 32;

/** Returns a uniformly distributed number in [0, 1). */
export function drawFraction(random: RandomSource): number {
  return random.nextInteger(FRACTION_RESOLUTION) / FRACTION_RESOLUTION;
}

export function drawSixDigitCode(random: RandomSource): string {
  return String(random.nextInteger(1_000_000)).padStart(6, '0');
}

export function shuffleItems<Item>(random: RandomSource, items: readonly Item[]): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) shuffledItems.splice(random.nextInteger(shuffledItems.length + 1), 0, item);
  return shuffledItems;
}
